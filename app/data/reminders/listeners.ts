import { isResumeAction } from '@app/data/deviceSlice';
import { notificationPermissionGranted } from '@app/data/permissions/notifications';
import { selectUser } from '@app/data/session/slice';
import type { AppStartListening } from '@app/data/types';

import { reconcileReminders } from './schedule';

export function startReminderListeners(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (action, state, previousState) =>
      selectUser(state) !== null &&
      (state.inventory !== previousState.inventory ||
        state.session !== previousState.session ||
        notificationPermissionGranted.match(action) ||
        isResumeAction(action)),
    effect: (_action, { dispatch, extra }) =>
      extra
        .getUserScope()
        .runExclusive('reminders', () => dispatch(reconcileReminders())),
  });
}
