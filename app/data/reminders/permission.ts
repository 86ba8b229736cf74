import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '@app/data/types';

export const permissionGranted = createAction('reminders/permissionGranted');

/** Resolves to whether reminders can be shown. */
export function requestReminderPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services }) => {
    const status = await services.permissions.request('notifications');
    if (status === 'granted') {
      dispatch(permissionGranted());
    }
    return status === 'granted';
  };
}
