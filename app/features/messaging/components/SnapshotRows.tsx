import { useTranslation } from 'react-i18next';

import { useOpenLink } from '@app/components/links';
import { formatDate } from '@app/domain/dates';
import { formatPhoneNumber } from '@app/domain/phoneNumbers';
import type { ItemSnapshot, Thread } from '@app/domain/threads';
import { ValueRow } from '@app/ui';

interface SnapshotRowsProps {
  thread: Thread;
  snapshot: ItemSnapshot;
}

// A ? or & in the local part would otherwise start the link's header fields.
function getMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

export function SnapshotRows({
  thread: { sharedPhone, sharedEmail },
  snapshot,
}: SnapshotRowsProps) {
  const { t } = useTranslation('messaging', { keyPrefix: 'thread' });
  const openLink = useOpenLink();

  return (
    <>
      {snapshot.purchaseDate ? (
        <ValueRow
          label={t('bought')}
          value={formatDate(snapshot.purchaseDate)}
        />
      ) : null}
      {snapshot.serialNumber ? (
        <ValueRow label={t('serialNumber')} value={snapshot.serialNumber} />
      ) : null}
      {sharedPhone !== null && (
        <ValueRow
          label={t('phone')}
          value={formatPhoneNumber(sharedPhone)}
          onPress={() => openLink(`tel:${sharedPhone}`, sharedPhone)}
        />
      )}
      {sharedEmail !== null && (
        <ValueRow
          label={t('email')}
          value={sharedEmail}
          onPress={() => openLink(getMailUrl(sharedEmail), sharedEmail)}
        />
      )}
    </>
  );
}
