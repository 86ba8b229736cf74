import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type SearchFilter,
  type SearchOrigin,
  usePostcodeLookup,
} from '@app/data/businesses';
import { selectIsForeground } from '@app/data/deviceSlice';
import { useAppSelector } from '@app/data/hooks';
import { usePlatformServices } from '@app/platform';
import { Button, Introduction, ScrollScreen, Section } from '@app/ui';

import { useDeviceOrigin } from '../hooks/useDeviceOrigin';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PostcodeForm } from './PostcodeForm';

interface OriginPromptProps {
  filter: SearchFilter;
  onOriginChange: (origin: SearchOrigin) => void;
}

const ILLUSTRATION_ICONS = [
  { icon: 'map-marker-outline', color: 'blue' },
  { icon: 'storefront-outline', color: 'green' },
  { icon: 'wrench-outline', color: 'orange' },
] as const;

export function OriginPrompt({ filter, onOriginChange }: OriginPromptProps) {
  const { t } = useTranslation('businesses');
  const { permissions } = usePlatformServices();
  const lookUpPostcode = usePostcodeLookup();
  const { locateDevice, isLocating, failure } = useDeviceOrigin(onOriginChange);
  const isForeground = useAppSelector(selectIsForeground);

  // With the status `denied`, locating opens a system dialog, so it waits for the button.
  const locateWithoutDialog = useEffectEvent(async () => {
    const status = await permissions.check('location');
    if (status !== 'denied' && !isLocating) {
      locateDevice();
    }
  });

  useEffect(() => {
    if (isForeground) {
      locateWithoutDialog();
    }
  }, [isForeground]);

  const handlePostcodeSubmit = async (postcode: string) => {
    onOriginChange(await lookUpPostcode(postcode, filter));
  };

  const locationButton = (
    <Section>
      <Button
        label={t('origin.useLocation')}
        icon="crosshairs-gps"
        variant={failure ? 'plain' : 'filled'}
        isBusy={isLocating}
        onPress={locateDevice}
      />
    </Section>
  );

  return (
    <ScrollScreen title={t('findRepair.title')} hasLargeTitle>
      {failure && <LocationFailureBanner failure={failure} />}
      <Introduction
        icons={ILLUSTRATION_ICONS}
        title={t('origin.title')}
        message={t(failure ? 'origin.postcodeMessage' : 'origin.message')}
      />
      {!failure && locationButton}
      <PostcodeForm
        isPrimary={failure !== undefined}
        onSubmit={handlePostcodeSubmit}
      />
      {failure && failure !== 'blocked' && locationButton}
    </ScrollScreen>
  );
}
