import { useIsOnline } from '@app/data/hooks';
import { useSyncStatus } from '@app/data/sync';
import type { ColoredIcon } from '@app/ui';

type SyncSummary = 'synced' | 'syncing' | 'pending' | 'offline' | 'failed';

export const SYNC_SUMMARY_ICONS: Record<SyncSummary, ColoredIcon> = {
  synced: { icon: 'cloud-check-outline', color: 'accent' },
  syncing: { icon: 'cloud-sync-outline', color: 'accent' },
  pending: { icon: 'cloud-upload-outline', color: 'accent' },
  offline: { icon: 'cloud-off-outline', color: 'secondaryText' },
  failed: { icon: 'cloud-alert-outline', color: 'error' },
};

export function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const { isSyncing, errorCode, pendingCount, failedCount } = useSyncStatus();

  if (!isOnline) {
    return 'offline';
  }
  if (isSyncing) {
    return 'syncing';
  }
  if (errorCode !== null || failedCount > 0) {
    return 'failed';
  }
  return pendingCount > 0 ? 'pending' : 'synced';
}
