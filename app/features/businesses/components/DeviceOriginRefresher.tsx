import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSearchPreferences } from '@app/data/businesses';
import { selectIsForeground } from '@app/data/deviceSlice';
import { useAppSelector, useIsOnline } from '@app/data/hooks';
import { Banner } from '@app/ui';

import { useDeviceOrigin } from '../hooks/useDeviceOrigin';

/** Keeps a remembered device origin current, and says so when it cannot. */
export function DeviceOriginRefresher() {
  const { t } = useTranslation('businesses', { keyPrefix: 'origin' });
  const navigation = useNavigation();
  const { updatePreferences } = useSearchPreferences();
  const { locateDevice, failure } = useDeviceOrigin(
    origin => updatePreferences({ origin }),
    { canRequestPermission: false },
  );
  const isForeground = useAppSelector(selectIsForeground);
  // Offline, a new origin would replace the cached list with nothing.
  const shouldRefresh = useIsOnline() && isForeground;
  const refreshOrigin = useEffectEvent(locateDevice);

  useEffect(() => {
    if (shouldRefresh) {
      refreshOrigin();
    }
  }, [shouldRefresh]);

  return (
    failure && (
      <Banner
        icon="crosshairs-off"
        color="warning"
        message={t('outdated')}
        action={{
          label: t('enterPostcode'),
          onPress: () => navigation.navigate('SearchOptions'),
        }}
      />
    )
  );
}
