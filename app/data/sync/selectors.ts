import { createSelector } from '@reduxjs/toolkit';

import { selectLocalRecords } from '@app/data/inventory/selectors';
import { selectUser } from '@app/data/session/slice';
import type { RootState } from '@app/data/types';
import {
  getItemId,
  type LocalRecord,
  type RecordType,
} from '@app/domain/records';

export interface SyncStatus {
  isSyncing: boolean;
  /** Why the last run failed. */
  errorCode: string | null;
  /** Null until the first sync completes. */
  lastSyncedAt: number | null;
  pendingCount: number;
  failedCount: number;
}

export interface SyncFailure {
  type: RecordType;
  id: string;
  itemId: string;
  itemName: string;
  errorCode: string;
}

/** Why the push of `record` or the upload of its file failed; null if neither did. */
export function getFailureCode(record: LocalRecord): string | null {
  return (
    record.syncErrorCode ??
    (record.type === 'photo' ? record.uploadErrorCode : null)
  );
}

/** Only an owner has an inventory. */
export function selectCanSync(state: RootState): boolean {
  return selectUser(state)?.role === 'owner';
}

/** Whether this device has yet to receive a sync response. */
export function selectIsFirstSync({ sync }: RootState): boolean {
  return sync.checkpoint.epoch === null;
}

/** Whether another device has written, nothing has been pulled yet, or the last run failed. */
export function selectNeedsPull({ sync }: RootState): boolean {
  return (
    sync.hasRemoteChanges ||
    sync.checkpoint.cursor === 0 ||
    sync.errorCode !== null
  );
}

export const selectUnsyncedRecords = createSelector(
  selectLocalRecords,
  records =>
    records.filter(
      record =>
        record.syncState !== 'synced' ||
        (record.type === 'photo' && record.uploadState !== 'uploaded'),
    ),
);

export const selectSyncFailures = createSelector(
  [selectUnsyncedRecords, (state: RootState) => state.inventory.item],
  (records, items) =>
    records.flatMap((record): SyncFailure[] => {
      const errorCode = getFailureCode(record);
      if (errorCode === null || record.type === 'tombstone') {
        return [];
      }
      const itemId = getItemId(record);
      const itemName = items[itemId]?.name ?? '';
      return [
        { type: record.type, id: record.id, itemId, itemName, errorCode },
      ];
    }),
);

export const selectSyncStatus = createSelector(
  [(state: RootState) => state.sync, selectUnsyncedRecords, selectSyncFailures],
  (sync, unsyncedRecords, failures): SyncStatus => ({
    isSyncing: sync.activeRunCount > 0,
    errorCode: sync.errorCode,
    lastSyncedAt: sync.checkpoint.lastSyncedAt,
    pendingCount: unsyncedRecords.length - failures.length,
    failedCount: failures.length,
  }),
);
