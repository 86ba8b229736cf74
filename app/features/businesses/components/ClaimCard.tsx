import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@app/components/links';
import { useUser } from '@app/data/session';
import type { Business } from '@app/domain/businesses';
import { Card, Row } from '@app/ui';

export function ClaimCard({ business: { id, name } }: { business: Business }) {
  const { t } = useTranslation('businesses', { keyPrefix: 'profile' });
  const { supportEmail } = useUser();
  const openLink = useOpenLink();

  function handlePress() {
    const subject = encodeURIComponent(t('claimSubject', { name }));
    const body = encodeURIComponent(t('claimBody', { name, id }));
    openLink(
      `mailto:${supportEmail}?subject=${subject}&body=${body}`,
      supportEmail,
    );
  }

  return (
    <Card>
      <Row
        title={t('claim')}
        subtitle={t('claimDetail', { supportEmail })}
        icon="storefront-outline"
        iconColor="green"
        onPress={handlePress}
      />
    </Card>
  );
}
