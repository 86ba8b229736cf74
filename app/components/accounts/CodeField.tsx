import { use } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitContext, TextField } from '@app/ui';

import { codeFormSchema } from './accountFields';

interface CodeFieldProps {
  control: Control<{ code: string }>;
  /** Called at the last digit. The default submits the enclosing `FormScreen`. */
  onComplete?: () => void;
}

export function CodeField({ control, onComplete }: CodeFieldProps) {
  const { t } = useTranslation('auth', { keyPrefix: 'fields' });
  const { submitForm } = use(SubmitContext);
  const {
    field,
    formState: { isSubmitting },
  } = useController({ control, name: 'code' });
  const submitCode = onComplete ?? submitForm;

  const handleChange = (code: string) => {
    field.onChange(code);
    if (codeFormSchema.safeParse({ code }).success && !isSubmitting) {
      submitCode?.();
    }
  };

  return (
    <TextField
      control={control}
      name="code"
      label={t('code')}
      placeholder={t('codePlaceholder')}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onChangeText={handleChange}
    />
  );
}
