import type {
  LocationResult,
  LocationService,
  PermissionService,
} from '@app/platform';

const CENTRAL_LONDON = { lat: 51.5155, lng: -0.1165 };

export interface FakeLocation extends LocationService {
  setResult(result: LocationResult): void;
}

export function createFakeLocation(
  permissions: PermissionService,
): FakeLocation {
  let result: LocationResult = {
    status: 'located',
    coordinates: CENTRAL_LONDON,
  };
  return {
    setResult(value) {
      result = value;
    },
    async getCurrentPosition() {
      const status = await permissions.request('location');
      return status === 'granted' ? result : { status };
    },
  };
}
