import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { CodeField, codeFormSchema } from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { requestSignInCode, verifySignInCode } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import { Button, FormCard, IconTile, Section, useSnackbar } from '@app/ui';

import { AuthLayout } from '../components/AuthLayout';

export function VerifyCodeScreen({
  navigation,
  route,
}: ScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const { t } = useTranslation('auth', { keyPrefix: 'verifyCode' });
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(codeFormSchema),
    defaultValues: { code: '' },
  });

  function showError(error: unknown) {
    form.setError('code', { message: getErrorMessage(error) });
  }

  const resendMutation = useMutation({
    mutationFn: () => dispatch(requestSignInCode(email)),
    onSuccess: () => {
      form.reset();
      showSnackbar(t('resent'));
    },
    onError: showError,
  });

  const handleSubmit = form.handleSubmit(({ code }) =>
    dispatch(verifySignInCode({ email, code })).catch(showError),
  );

  return (
    <AuthLayout
      illustration={<IconTile icon="email-outline" color="blue" size={76} />}
      title={t('title')}
      message={t('message', { email })}
    >
      <FormCard
        control={form.control}
        fieldNames={['code']}
        footer={t('footer')}
      >
        <CodeField control={form.control} onComplete={handleSubmit} />
      </FormCard>
      <Section>
        <Button
          label={t('submit')}
          isBusy={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
        <Button
          variant="plain"
          size="small"
          label={t('resend')}
          isBusy={resendMutation.isPending}
          onPress={resendMutation.mutate}
        />
        <Button
          variant="plain"
          size="small"
          label={t('changeEmail')}
          onPress={navigation.goBack}
        />
      </Section>
    </AuthLayout>
  );
}
