import { Platform } from 'react-native';
import {
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('maps the system status %s to %s', async (systemStatus, expectedStatus) => {
  request.mockResolvedValueOnce(systemStatus);

  expect(await permissions.request('photoLibrary')).toBe(expectedStatus);
});

it('reads the notification status from the notification settings', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await permissions.check('notifications')).toBe('blocked');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('grants the photo library without a request', async () => {
    expect(await permissions.request('photoLibrary')).toBe('granted');
    expect(request).not.toHaveBeenCalled();
  });

  it('accepts approximate location', async () => {
    requestMultiple.mockResolvedValueOnce({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    });

    expect(await permissions.request('location')).toBe('granted');
  });
});
