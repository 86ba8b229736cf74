import { useAppSelector } from '@app/data/hooks';

import {
  selectSyncFailures,
  selectSyncStatus,
  type SyncFailure,
  type SyncStatus,
} from './selectors';

export function useSyncStatus(): SyncStatus {
  return useAppSelector(selectSyncStatus);
}

export function useSyncFailures(): SyncFailure[] {
  return useAppSelector(selectSyncFailures);
}
