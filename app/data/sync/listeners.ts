import { isResumeAction, selectIsOnline } from '@app/data/deviceSlice';
import { inventoryEdited } from '@app/data/inventory/slice';
import type { AppStartListening } from '@app/data/types';

import { syncNow } from './run';
import { selectCanSync } from './selectors';
import { syncFinished } from './slice';

const MIN_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 120_000;

function getRetryDelay(failureCount: number): number {
  return Math.min(
    MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
}

export function startSyncListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectIsOnline(state) &&
      selectCanSync(state) &&
      (isResumeAction(action) || !selectCanSync(previousState)),
    async effect(_action, { dispatch }) {
      await dispatch(syncNow());
    },
  });

  startListening({
    predicate: (action, state) =>
      inventoryEdited.match(action) && selectIsOnline(state),
    async effect(_action, { dispatch }) {
      await dispatch(syncNow('push'));
    },
  });

  startListening({
    actionCreator: syncFinished,
    async effect(_action, listener) {
      listener.cancelActiveListeners();
      const state = listener.getState();
      if (state.sync.errorCode === null || !selectIsOnline(state)) {
        return;
      }
      const { signal } = listener.extra.getUserScope();
      signal.addEventListener('abort', listener.cancel);
      try {
        await listener.delay(getRetryDelay(state.sync.failureCount));
      } finally {
        signal.removeEventListener('abort', listener.cancel);
      }
      await listener.dispatch(syncNow());
    },
  });
}
