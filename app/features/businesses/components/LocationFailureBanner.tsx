import { useTranslation } from 'react-i18next';

import type { LocationFailure } from '@app/platform';
import { Banner, useOpenSettingsAction } from '@app/ui';

interface LocationFailureBannerProps {
  failure: LocationFailure;
}

export function LocationFailureBanner({ failure }: LocationFailureBannerProps) {
  const { t } = useTranslation('businesses');
  const openSettingsAction = useOpenSettingsAction();
  const isPermissionFailure = failure === 'denied' || failure === 'blocked';

  return (
    <Banner
      icon="crosshairs-off"
      color="warning"
      message={t(`origin.failure.${failure}`)}
      action={isPermissionFailure ? openSettingsAction : undefined}
    />
  );
}
