import { useTranslation } from 'react-i18next';

import { type LocationFailure, usePlatformServices } from '@app/platform';
import { Banner } from '@app/ui';

export function LocationFailureBanner({
  failure,
}: {
  failure: LocationFailure;
}) {
  const { t } = useTranslation(['businesses', 'common']);
  const { permissions } = usePlatformServices();
  const settingsAction = {
    label: t('common:openSettings'),
    onPress: () => permissions.openSettings(),
  };
  const isPermissionFailure = failure === 'denied' || failure === 'blocked';

  return (
    <Banner
      icon="crosshairs-off"
      color="warning"
      message={t(`origin.failure.${failure}`)}
      action={isPermissionFailure ? settingsAction : undefined}
    />
  );
}
