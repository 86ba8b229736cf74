import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  request,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../interfaces/permissions';

interface PermissionHandler {
  check(): Promise<SystemStatus>;
  request(): Promise<SystemStatus>;
}

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

function createHandler(permission: Permission): PermissionHandler {
  return { check: () => check(permission), request: () => request(permission) };
}

const notificationHandler: PermissionHandler = {
  check: async () => (await checkNotifications()).status,
  request: async () => (await requestNotifications(['alert', 'sound'])).status,
};

/** Android reveals that a permission is blocked only in the result of a request. */
function cacheBlockedStatus(handler: PermissionHandler): PermissionHandler {
  let isBlocked = false;
  return {
    async check() {
      const status = await handler.check();
      return status === 'denied' && isBlocked ? 'blocked' : status;
    },
    async request() {
      const status = await handler.request();
      isBlocked = status === 'blocked';
      return status;
    },
  };
}

// Choosing "Approximate" grants only the coarse permission, which suffices.
const androidLocationHandler: PermissionHandler = {
  check: () => check(ACCESS_COARSE_LOCATION),
  async request() {
    // Another request would prompt for an upgrade to the fine permission.
    if ((await check(ACCESS_COARSE_LOCATION)) === 'granted') {
      return 'granted';
    }
    const statuses = await requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    return statuses[ACCESS_COARSE_LOCATION];
  },
};

const IOS_HANDLERS: Record<PermissionName, PermissionHandler> = {
  camera: createHandler(PERMISSIONS.IOS.CAMERA),
  photoLibrary: createHandler(PERMISSIONS.IOS.PHOTO_LIBRARY),
  location: createHandler(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE),
  notifications: notificationHandler,
};

const ANDROID_HANDLERS: Record<PermissionName, PermissionHandler> = {
  camera: createHandler(PERMISSIONS.ANDROID.CAMERA),
  // The system photo picker needs no permission.
  photoLibrary: {
    check: async () => 'granted',
    request: async () => 'granted',
  },
  location: androidLocationHandler,
  notifications: cacheBlockedStatus(notificationHandler),
};

function getHandler(name: PermissionName): PermissionHandler {
  return (Platform.OS === 'ios' ? IOS_HANDLERS : ANDROID_HANDLERS)[name];
}

export const permissions: PermissionService = {
  check: async name => STATUS_BY_SYSTEM_STATUS[await getHandler(name).check()],
  request: async name =>
    STATUS_BY_SYSTEM_STATUS[await getHandler(name).request()],
  openSettings: () => openSettings(),
};
