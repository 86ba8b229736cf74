import Geolocation, { PositionError } from 'react-native-geolocation-service';
import { request } from 'react-native-permissions';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
  PositionError: {
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
    SETTINGS_NOT_SATISFIED: 5,
    INTERNAL_ERROR: -1,
  },
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const POSITION = { coords: { latitude: 51.5, longitude: -0.1 } };

it('returns the coordinates of the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(POSITION),
  );

  expect(await location.getCurrentPosition()).toEqual({
    status: 'located',
    coordinates: { lat: 51.5, lng: -0.1 },
  });
});

it('opens no location settings dialog', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess(POSITION),
  );

  await location.getCurrentPosition();

  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.showLocationDialog).toBe(false);
});

it.each(['denied', 'blocked'])(
  'returns the permission status %s',
  async status => {
    request.mockResolvedValueOnce(status);

    expect(await location.getCurrentPosition()).toEqual({ status });
  },
);

it('returns disabled when iOS Location Services are off', async () => {
  request.mockResolvedValueOnce('blocked');
  Geolocation.requestAuthorization.mockResolvedValueOnce('disabled');

  expect(await location.getCurrentPosition()).toEqual({ status: 'disabled' });
});

it.each([
  ['PERMISSION_DENIED', 'denied'],
  ['POSITION_UNAVAILABLE', 'disabled'],
  ['SETTINGS_NOT_SATISFIED', 'disabled'],
  ['TIMEOUT', 'timeout'],
  ['INTERNAL_ERROR', 'timeout'],
])('maps the error %s to %s', async (errorName, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code: PositionError[errorName] }),
  );

  expect(await location.getCurrentPosition()).toEqual({ status });
});
