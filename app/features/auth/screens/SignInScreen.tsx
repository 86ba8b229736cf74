import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { emailFormSchema, emailInputProps } from '@app/components/accounts';
import { useAppDispatch } from '@app/data/hooks';
import { requestSignInCode, useSession } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import {
  AppLogo,
  Banner,
  Button,
  FormCard,
  Section,
  Text,
  TextField,
} from '@app/ui';

import { AuthLayout } from '../components/AuthLayout';
import { BenefitList } from '../components/BenefitList';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth', { keyPrefix: 'signIn' });
  const dispatch = useAppDispatch();
  const session = useSession();
  const signOutReason = session.status === 'signedOut' && session.reason;
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const handleSubmit = form.handleSubmit(async ({ email }) => {
    try {
      await dispatch(requestSignInCode(email));
      navigation.navigate('VerifyCode', { email });
    } catch (error) {
      form.setError('email', { message: getErrorMessage(error) });
    }
  });

  return (
    <AuthLayout
      illustration={<AppLogo size={76} />}
      title={t('title')}
      titleVariant="pageTitle"
      message={t('tagline')}
    >
      {signOutReason ? (
        <Banner
          icon="information-outline"
          message={t(`signOutReason.${signOutReason}`)}
        />
      ) : (
        <BenefitList />
      )}
      <FormCard control={form.control} fieldNames={['email']}>
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          enterKeyHint="send"
          onSubmitEditing={() => handleSubmit()}
          {...emailInputProps}
        />
      </FormCard>
      <Section>
        <Button
          label={t('submit')}
          isBusy={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
        <Text variant="footnote" color="secondaryText" isCentered>
          {t('footer')}
        </Text>
      </Section>
    </AuthLayout>
  );
}
