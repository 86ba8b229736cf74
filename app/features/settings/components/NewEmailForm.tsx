import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { emailFormSchema, emailInputProps } from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { requestEmailChange, useUser } from '@app/data/session';
import { FormCard, FormScreen, Introduction, TextField } from '@app/ui';

interface NewEmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function NewEmailForm({ initialEmail, onCodeSent }: NewEmailFormProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'emailChange' });
  const dispatch = useAppDispatch();
  const currentEmail = useUser().email;
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('next')}
      onSubmit={({ email }) => dispatch(requestEmailChange(email))}
      onSubmitted={() => onCodeSent(form.getValues('email').trim())}
      getErrorMessage={getErrorMessage}
      errorFieldName="email"
    >
      <Introduction
        icons={[{ icon: 'email-outline', color: 'indigo' }]}
        message={t('currentEmail', { email: currentEmail })}
      />
      <FormCard
        control={form.control}
        fieldNames={['email']}
        footer={t('footer')}
      >
        <TextField
          control={form.control}
          name="email"
          label={t('newEmail')}
          autoFocus
          enterKeyHint="go"
          {...emailInputProps}
        />
      </FormCard>
    </FormScreen>
  );
}
