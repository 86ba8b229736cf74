import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { codeFormSchema, codeInputProps } from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { confirmEmailChange } from '@app/data/session';
import {
  ButtonRow,
  Card,
  FormCard,
  FormScreen,
  Introduction,
  TextField,
} from '@app/ui';

interface EmailCodeFormProps {
  email: string;
  onRestart: () => void;
}

export function EmailCodeForm({ email, onRestart }: EmailCodeFormProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'emailChange' });
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={({ code }) => dispatch(confirmEmailChange({ email, code }))}
      getErrorMessage={getErrorMessage}
      errorFieldName="code"
    >
      <Introduction
        icons={[{ icon: 'email-check-outline', color: 'indigo' }]}
        message={t('codeSent', { email })}
      />
      <FormCard control={form.control} fieldNames={['code']}>
        <TextField
          control={form.control}
          name="code"
          enterKeyHint="go"
          {...codeInputProps}
        />
      </FormCard>
      <Card>
        <ButtonRow label={t('restart')} onPress={onRestart} />
      </Card>
    </FormScreen>
  );
}
