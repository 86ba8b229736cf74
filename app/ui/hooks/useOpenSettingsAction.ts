import { useTranslation } from 'react-i18next';

import { usePlatformServices } from '@app/platform';
import type { Action } from '@app/ui/Button/Button';

/** Opens the app's page in the system settings, after a denied permission. */
export function useOpenSettingsAction(): Action {
  const { t } = useTranslation('common');
  const { permissions } = usePlatformServices();

  return {
    label: t('openSettings'),
    onPress: () => permissions.openSettings(),
  };
}
