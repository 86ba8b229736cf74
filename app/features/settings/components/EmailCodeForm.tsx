import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { CodeField, codeFormSchema } from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { confirmEmailChange, requestEmailChange } from '@app/data/session';
import { ButtonRow, Card, FormCard, FormScreen, Introduction } from '@app/ui';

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
  const resendMutation = useMutation({
    mutationFn: () => dispatch(requestEmailChange(email)),
    onSuccess: () => form.reset(),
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
        <CodeField control={form.control} />
      </FormCard>
      <Card
        footer={resendMutation.isSuccess ? t('resent') : undefined}
        errors={[resendMutation.error && getErrorMessage(resendMutation.error)]}
      >
        <ButtonRow
          label={t('resend')}
          isBusy={resendMutation.isPending}
          onPress={resendMutation.mutate}
        />
        <ButtonRow label={t('restart')} onPress={onRestart} />
      </Card>
    </FormScreen>
  );
}
