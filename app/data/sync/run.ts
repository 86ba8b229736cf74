import { getErrorCode } from '@app/api/errors';
import { commitChanges } from '@app/data/inventory/persistence';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import { updateCheckpoint } from './checkpoint';
import { pullServerChanges } from './pull';
import { pushLocalChanges } from './push';
import {
  getFailureCode,
  selectCanSync,
  selectIsFirstSync,
  selectNeedsPull,
  selectUnsyncedRecords,
} from './selectors';
import { requeueRecord } from './serverState';
import { syncFinished, syncStarted } from './slice';
import { uploadPendingPhotos } from './uploads';

/** `push` pulls only when needed; `retry` also requeues what the server refused. */
type SyncMode = 'push' | 'full' | 'retry';

/** Never rejects. A failure is stored as the `errorCode` of the sync status. */
type SyncThunk = AppThunk<Promise<{ hasPendingChanges: boolean }>>;

function requeueFailedRecords(scope: UserScope): AppThunk<Promise<void>> {
  return commitChanges(scope, state => ({
    saved: selectUnsyncedRecords(state)
      .filter(getFailureCode)
      .map(requeueRecord),
  }));
}

function syncRecords(
  scope: UserScope,
  mode: SyncMode,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (mode === 'retry') {
      await dispatch(requeueFailedRecords(scope));
    }
    if (selectIsFirstSync(getState())) {
      // The pull returns the server's time, which corrects `updatedAt` before the push.
      await dispatch(pullServerChanges(scope));
      await dispatch(pushLocalChanges(scope));
    } else {
      await dispatch(pushLocalChanges(scope));
      if (mode !== 'push' || selectNeedsPull(getState())) {
        await dispatch(pullServerChanges(scope));
      }
    }
    await dispatch(updateCheckpoint(scope, { lastSyncedAt: Date.now() }));
  };
}

export function syncNow(mode: SyncMode = 'full'): SyncThunk {
  return async (dispatch, getState, { getUserScope }) => {
    if (!selectCanSync(getState())) {
      return { hasPendingChanges: false };
    }
    const scope = getUserScope();
    let errorCode: string | null = null;
    dispatch(syncStarted());
    try {
      // The locks are separate, so that a slow upload does not delay the next push or pull.
      await scope.runExclusive('sync', () =>
        dispatch(syncRecords(scope, mode)),
      );
      await scope.runExclusive('uploads', () =>
        dispatch(uploadPendingPhotos(scope)),
      );
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    if (!scope.signal.aborted) {
      dispatch(syncFinished({ errorCode }));
    }
    return { hasPendingChanges: selectUnsyncedRecords(getState()).length > 0 };
  };
}

export function retrySync(): SyncThunk {
  return syncNow('retry');
}
