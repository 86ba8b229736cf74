import { isResumeAction, selectIsOnline } from '@app/data/deviceSlice';
import type { AppStartListening } from '@app/data/types';

import { refreshAccount } from './account';
import { selectUser, sessionStarted } from './slice';

export function startSessionListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state) =>
      (sessionStarted.match(action) || isResumeAction(action)) &&
      selectUser(state) !== null &&
      selectIsOnline(state),
    // If the refresh fails, the stored user stays in use.
    effect: (_action, { dispatch }) =>
      dispatch(refreshAccount()).catch(() => undefined),
  });
}
