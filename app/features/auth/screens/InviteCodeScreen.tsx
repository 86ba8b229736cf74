import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage } from '@app/api/errors';
import { useOpenLink } from '@app/components/links';
import { useAppDispatch } from '@app/data/hooks';
import { chooseRole, useUser } from '@app/data/session';
import { i18n } from '@app/i18n';
import type { ScreenProps } from '@app/routes';
import {
  Card,
  FormCard,
  FormScreen,
  Introduction,
  Row,
  TextField,
} from '@app/ui';

const ILLUSTRATION_ICONS = [
  { icon: 'storefront-outline', color: 'green' },
  { icon: 'wrench-outline', color: 'orange' },
  { icon: 'chat-outline', color: 'blue' },
] as const;

const formSchema = z.object({
  inviteCode: z.string().trim().min(1, i18n.t('auth:inviteCode.missingCode')),
});

export function InviteCodeScreen({ route }: ScreenProps<'InviteCode'>) {
  const { t } = useTranslation('auth', { keyPrefix: 'inviteCode' });
  const dispatch = useAppDispatch();
  const openLink = useOpenLink();
  const { supportEmail } = useUser();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { inviteCode: '' },
  });

  function handleSubmit({ inviteCode }: z.output<typeof formSchema>) {
    const displayName = route.params?.displayName;
    return dispatch(chooseRole({ role: 'business', inviteCode, displayName }));
  }

  function handleNoCodePress() {
    const subject = encodeURIComponent(t('mailSubject'));
    openLink(`mailto:${supportEmail}?subject=${subject}`, supportEmail);
  }

  return (
    <FormScreen
      title={t('title')}
      form={form}
      submitLabel={t('submit')}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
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
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          enterKeyHint="done"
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
