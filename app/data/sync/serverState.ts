import { commitChanges } from '@app/data/inventory/persistence';
import { selectLocalRecords } from '@app/data/inventory/selectors';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';
import { LOCAL_SYNC_FIELDS, type LocalRecord } from '@app/domain/records';

import { updateCheckpoint } from './checkpoint';

/** Queues record for a push and, if it is a photo, its file for an upload. */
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

/**
 * Stores the clock offset and epoch of a sync response. A new epoch means that
 * the server lost recent writes, so everything is pushed and pulled again.
 */
export function trackServerState(
  scope: UserScope,
  { epoch, serverTime }: { epoch: string; serverTime: string },
): AppThunk<Promise<{ hasEpochChanged: boolean }>> {
  return async (dispatch, getState) => {
    const clockOffsetMs = Date.parse(serverTime) - Date.now();
    const { checkpoint } = getState().sync;
    const hasEpochChanged =
      checkpoint.epoch !== null && checkpoint.epoch !== epoch;
    if (hasEpochChanged) {
      await dispatch(
        commitChanges(scope, state => ({
          saved: selectLocalRecords(state).map(requeueRecord),
        })),
      );
    }
    const cursor = hasEpochChanged ? 0 : checkpoint.cursor;
    await dispatch(updateCheckpoint(scope, { epoch, clockOffsetMs, cursor }));
    return { hasEpochChanged };
  };
}
