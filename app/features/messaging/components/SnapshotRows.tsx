import { useTranslation } from 'react-i18next';

import { formatDate } from '@app/domain/dates';
import { formatPhoneNumber } from '@app/domain/phoneNumbers';
import type { ItemSnapshot, Thread } from '@app/domain/threads';
import { usePlatformServices } from '@app/platform';
import { useSnackbar, ValueRow } from '@app/ui';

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
  const { links } = usePlatformServices();
  const showSnackbar = useSnackbar();

  const openUrl = async (url: string) => {
    if (!(await links.openUrl(url))) {
      showSnackbar(t('linkFailed'));
    }
  };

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
          onPress={() => openUrl(`tel:${sharedPhone}`)}
        />
      )}
      {sharedEmail !== null && (
        <ValueRow
          label={t('email')}
          value={sharedEmail}
          onPress={() => openUrl(getMailUrl(sharedEmail))}
        />
      )}
    </>
  );
}
