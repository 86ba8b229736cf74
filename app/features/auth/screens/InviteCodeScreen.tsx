import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { buildMailUrl, useOpenLink } from '@app/components/links';
import { useAppDispatch } from '@app/data/hooks';
import { chooseRole, useUser } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import {
  Card,
  FormCard,
  FormScreen,
  Introduction,
  Row,
  TextField,
} from '@app/ui';

import {
  inviteCodeFormSchema,
  type InviteCodeFormValues,
} from '../forms/inviteCodeForm';

const ILLUSTRATION_ICONS = [
  { icon: 'storefront-outline', color: 'green' },
  { icon: 'wrench-outline', color: 'orange' },
  { icon: 'chat-outline', color: 'blue' },
] as const;

export function InviteCodeScreen({ route }: ScreenProps<'InviteCode'>) {
  const { t } = useTranslation('auth', { keyPrefix: 'inviteCode' });
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const { supportEmail } = useUser();
  const form = useForm({
    resolver: zodResolver(inviteCodeFormSchema),
    defaultValues: { inviteCode: '' },
  });

  const handleSubmit = ({ inviteCode }: InviteCodeFormValues) => {
    const displayName = route.params?.displayName;
    return dispatch(chooseRole({ role: 'business', inviteCode, displayName }));
  };

  const handleNoCodePress = () => {
    const url = buildMailUrl(supportEmail, { subject: t('mailSubject') });
    openLink(url, supportEmail);
  };

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('submit')}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
      errorFieldName="inviteCode"
    >
      <Introduction icons={ILLUSTRATION_ICONS} message={t('message')} />
      <FormCard
        control={form.control}
        fieldNames={['inviteCode']}
        footer={t('footer')}
      >
        <TextField
          control={form.control}
          name="inviteCode"
          label={t('code')}
          placeholder={t('codePlaceholder')}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          enterKeyHint="go"
        />
      </FormCard>
      <Card>
        <Row
          title={t('noCode')}
          subtitle={t('noCodeDetail', { supportEmail })}
          icon="email-outline"
          onPress={handleNoCodePress}
        />
      </Card>
    </FormScreen>
  );
}
