import { removePhotoFiles } from '@app/data/photos/files';
import type { UserStorage } from '@app/data/storage';
import type { AppThunk, RootState } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';
import type { LocalRecord } from '@app/domain/records';

import { localRecordSchema } from './schemas';
import { findCascadedRecords } from './selectors';
import { changesCommitted, inventoryLoaded, type RecordChanges } from './slice';

const KEY_PREFIX = 'records/';

function getRecordKey({ type, id }: LocalRecord): string {
  return `${KEY_PREFIX}${type}/${id}`;
}

export function writeRecords(
  storage: UserStorage,
  records: LocalRecord[],
): Promise<void> {
  return storage.write(
    Object.fromEntries(records.map(record => [getRecordKey(record), record])),
  );
}

/**
 * The only way to change records. `getChanges` runs under a lock, so it sees
 * every earlier commit. The state is updated only after the storage write.
 */
export function commitChanges(
  scope: UserScope,
  getChanges: (state: RootState) => RecordChanges,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    scope.runExclusive('inventory', async () => {
      const { saved, removed = [] } = getChanges(getState());
      if (saved.length + removed.length === 0) {
        return;
      }
      await writeRecords(scope.storage, saved);
      await scope.storage.remove(removed.map(getRecordKey));
      dispatch(changesCommitted({ saved, removed }));
      await dispatch(
        removePhotoFiles(removed.filter(record => record.type === 'photo')),
      );
    });
}

/** A tombstone is written before its records are removed, and the app can be terminated in between. */
function completeInterruptedDeletions(
  scope: UserScope,
): AppThunk<Promise<void>> {
  return commitChanges(scope, state => ({
    saved: [],
    removed: findCascadedRecords(state, Object.keys(state.inventory.tombstone)),
  }));
}

export function loadInventory(
  scope: UserScope,
): AppThunk<Promise<{ hasUnreadableRecords: boolean }>> {
  return async dispatch => {
    const { values: records, unreadableCount } = await scope.storage.readAll(
      KEY_PREFIX,
      localRecordSchema,
    );
    dispatch(inventoryLoaded(records));
    // Full storage must not prevent start-up. The next start-up tries again.
    await dispatch(completeInterruptedDeletions(scope)).catch(() => undefined);
    return { hasUnreadableRecords: unreadableCount > 0 };
  };
}
