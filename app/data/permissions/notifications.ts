import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '@app/data/types';

export const permissionKeys = {
  notifications: ['permissions', 'notifications'] as const,
};

export const notificationPermissionGranted = createAction(
  'permissions/notificationPermissionGranted',
);

/** Resolves to whether the permission is granted. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { queryClient, services }) => {
    const status = await services.permissions.request('notifications');
    queryClient.setQueryData(permissionKeys.notifications, status);
    if (status === 'granted') {
      dispatch(notificationPermissionGranted());
    }
    return status === 'granted';
  };
}
