import { useMutation } from '@tanstack/react-query';

import type { SearchOrigin } from '@app/data/businesses';
import {
  type Coordinates,
  type LocationFailure,
  type LocationResult,
  usePlatformServices,
} from '@app/platform';

interface DeviceOriginRequest {
  locateDevice: () => void;
  isLocating: boolean;
  failure: LocationFailure | undefined;
}

// About 100 m: enough to sort by distance, and stable enough to be a cache key.
const COORDINATE_DECIMAL_PLACES = 3;

function createDeviceOrigin({ lat, lng }: Coordinates): SearchOrigin {
  const coordinates = {
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_PLACES)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_PLACES)),
  };
  return { type: 'device', coordinates };
}

/** `onLocated` is not called once the calling component has unmounted. */
export function useDeviceOrigin(
  onLocated: (origin: SearchOrigin) => void,
  { canRequestPermission = true } = {},
): DeviceOriginRequest {
  const { location, permissions } = usePlatformServices();
  const { mutate, data, isPending } = useMutation({
    mutationFn: async (): Promise<LocationResult> =>
      canRequestPermission ||
      (await permissions.check('location')) === 'granted'
        ? location.getCurrentPosition()
        : { status: 'denied' },
  });

  function locateDevice() {
    mutate(undefined, {
      onSuccess: result => {
        if (result.status === 'located') {
          onLocated(createDeviceOrigin(result.coordinates));
        }
      },
    });
  }

  return {
    locateDevice,
    isLocating: isPending,
    failure: data?.status === 'located' ? undefined : data?.status,
  };
}
