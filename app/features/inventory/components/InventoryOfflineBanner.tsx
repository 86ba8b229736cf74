import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@app/components/network';
import { useSyncStatus } from '@app/data/sync';

import { formatSyncTime } from '../formatSyncTime';

export function InventoryOfflineBanner() {
  const { t } = useTranslation('inventory');
  const { lastSyncedAt } = useSyncStatus();

  return (
    <OfflineBanner
      message={
        lastSyncedAt === null
          ? undefined
          : t('list.offline', { time: formatSyncTime(lastSyncedAt) })
      }
    />
  );
}
