import { Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

import type {
  LocationFailure,
  LocationResult,
  LocationService,
} from '../interfaces/location';
import { permissions } from './permissions';

const TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 5 * 60_000;

function getFailure(errorCode: PositionError): LocationFailure {
  switch (errorCode) {
    case PositionError.PERMISSION_DENIED:
      return 'denied';
    case PositionError.POSITION_UNAVAILABLE:
    case PositionError.SETTINGS_NOT_SATISFIED:
      return 'disabled';
    default:
      return 'timeout';
  }
}

function readPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      error => resolve({ status: getFailure(error.code) }),
      {
        accuracy: { android: 'balanced', ios: 'hundredMeters' },
        timeout: TIMEOUT_MS,
        maximumAge: MAX_POSITION_AGE_MS,
        // Closing Android's dialog counts as a return to the foreground, which
        // would request the position, and so open the dialog, again.
        showLocationDialog: false,
        // Uses the available providers when Google Location Accuracy is off.
        forceRequestLocation: true,
      },
    ),
  );
}

/** iOS reports the permission as blocked while Location Services are off. */
async function isDisabledOnIos(): Promise<boolean> {
  return (
    Platform.OS === 'ios' &&
    (await Geolocation.requestAuthorization('whenInUse')) === 'disabled'
  );
}

export const location: LocationService = {
  async getCurrentPosition() {
    const status = await permissions.request('location');
    if (status === 'granted') {
      return readPosition();
    }
    return { status: (await isDisabledOnIos()) ? 'disabled' : status };
  },
};
