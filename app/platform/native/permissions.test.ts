import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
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
    check.mockResolvedValueOnce('denied');
    requestMultiple.mockResolvedValueOnce({
      [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied',
      [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
    });

    expect(await permissions.request('location')).toBe('granted');
  });

  it('does not request precise location once approximate location is granted', async () => {
    check.mockResolvedValueOnce('granted');

    await permissions.request('location');

    expect(requestMultiple).not.toHaveBeenCalled();
  });

  it.each([
    ['denied', 'blocked'],
    ['granted', 'granted'],
  ])(
    'maps the notification status %s to %s after a blocked request',
    async (systemStatus, expectedStatus) => {
      requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
      checkNotifications.mockResolvedValueOnce({ status: systemStatus });

      await permissions.request('notifications');

      expect(await permissions.check('notifications')).toBe(expectedStatus);
    },
  );
});
