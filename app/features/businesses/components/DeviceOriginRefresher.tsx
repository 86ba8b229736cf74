import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSearchPreferences } from '@app/data/businesses';
import { selectIsForeground } from '@app/data/deviceSlice';
import { useAppSelector, useIsOnline } from '@app/data/hooks';
import { Banner } from '@app/ui';

import { useDeviceOrigin } from '../hooks/useDeviceOrigin';

/** Updates the stored device origin on foreground, and shows a banner if that fails. */
export function DeviceOriginRefresher() {
  const { t } = useTranslation('businesses', { keyPrefix: 'origin' });
  const navigation = useNavigation();
  const { updatePreferences } = useSearchPreferences();
  const { locateDevice, failure } = useDeviceOrigin(
    origin => updatePreferences({ origin }),
    { canRequestPermission: false },
  );
  const isForeground = useAppSelector(selectIsForeground);
  // Offline, the stored origin is kept, because only its results are cached.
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
