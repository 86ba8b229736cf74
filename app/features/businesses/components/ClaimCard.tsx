import { useTranslation } from 'react-i18next';

import { buildMailUrl, useOpenLink } from '@app/components/links';
import { useUser } from '@app/data/session';
import type { Business } from '@app/domain/businesses';
import { Card, Row } from '@app/ui';

export function ClaimCard({ business: { id, name } }: { business: Business }) {
  const { t } = useTranslation('businesses', { keyPrefix: 'profile' });
  const { supportEmail } = useUser();
  const openLink = useOpenLink();

  const handlePress = () => {
    const url = buildMailUrl(supportEmail, {
      subject: t('claimSubject', { name }),
      body: t('claimBody', { name, id }),
    });
    openLink(url, supportEmail);
  };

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
