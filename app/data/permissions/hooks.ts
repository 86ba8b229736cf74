import { useQuery } from '@tanstack/react-query';

import { usePlatformServices } from '@app/platform';

import { permissionKeys } from './notifications';

/** Refetches on foreground, because the user may have changed the system settings. */
export function useNotificationPermission() {
  const { permissions } = usePlatformServices();

  return useQuery({
    queryKey: permissionKeys.notifications,
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
  });
}
