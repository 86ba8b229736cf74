import { commitChanges } from '@app/data/inventory/persistence';
import {
  selectInventoryRecords,
  selectLocalRecords,
} from '@app/data/inventory/selectors';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';
import {
  compareUpdatedAt,
  LOCAL_SYNC_FIELDS,
  type LocalRecord,
} from '@app/domain/records';

import { updateCheckpoint } from './checkpoint';
import { selectIsFirstSync } from './selectors';

/** Queues `record` for a push and, if it is a photo, its file for an upload. */
export function requeueRecord(record: LocalRecord): LocalRecord {
  return record.type === 'photo'
    ? {
        ...record,
        ...LOCAL_SYNC_FIELDS,
        uploadState: 'pending',
        uploadErrorCode: null,
        remoteKey: null,
      }
    : { ...record, ...LOCAL_SYNC_FIELDS };
}

function requeueAllRecords(scope: UserScope): AppThunk<Promise<void>> {
  return commitChanges(scope, state => ({
    saved: selectLocalRecords(state).map(requeueRecord),
  }));
}

/**
 * An edit made before the first sync is timed by the device's clock alone. With
 * a future `updatedAt`, a repeated push would overwrite other devices' edits.
 */
function clampUpdatedAt(
  scope: UserScope,
  serverTime: string,
): AppThunk<Promise<void>> {
  return commitChanges(scope, state => ({
    saved: selectInventoryRecords(state)
      .filter(record => compareUpdatedAt(record, { updatedAt: serverTime }) > 0)
      .map(record => ({ ...record, updatedAt: serverTime })),
  }));
}

/**
 * Stores the clock offset and `epoch` of a sync response. A new `epoch` means that
 * the server lost recent writes, so everything is pushed and pulled again.
 */
export function trackServerState(
  scope: UserScope,
  { epoch, serverTime }: { epoch: string; serverTime: string },
): AppThunk<Promise<{ hasEpochChanged: boolean }>> {
  return async (dispatch, getState) => {
    const clockOffsetMs = Date.parse(serverTime) - Date.now();
    const { checkpoint } = getState().sync;
    const isFirstSync = selectIsFirstSync(getState());
    const hasEpochChanged = !isFirstSync && checkpoint.epoch !== epoch;
    if (isFirstSync) {
      await dispatch(clampUpdatedAt(scope, serverTime));
    }
    if (hasEpochChanged) {
      await dispatch(requeueAllRecords(scope));
    }
    const cursor = hasEpochChanged ? 0 : checkpoint.cursor;
    await dispatch(updateCheckpoint(scope, { epoch, clockOffsetMs, cursor }));
    return { hasEpochChanged };
  };
}
