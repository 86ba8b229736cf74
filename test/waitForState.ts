import type { AppStore } from '@app/data/store';
import { selectSyncStatus } from '@app/data/sync/selectors';
import type { RootState } from '@app/data/types';

export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    checkState();

    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
  });
}

/** Resolves when no sync run is in progress. */
export function waitForSync(store: AppStore): Promise<void> {
  return waitForState(store, state => !selectSyncStatus(state).isSyncing);
}
