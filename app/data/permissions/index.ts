import { useQuery } from '@tanstack/react-query';

import { usePlatformServices } from '@app/platform';

/** The query refetches on foreground, when the user may be back from the system settings. */
export function useNotificationPermission() {
  const { permissions } = usePlatformServices();

  return useQuery({
    queryKey: ['permissions', 'notifications'],
    queryFn: () => permissions.check('notifications'),
    networkMode: 'always',
  });
}
