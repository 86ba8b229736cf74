import type {
  AppStateService,
  LinkService,
  LocationResult,
  LocationService,
  NetworkService,
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@app/platform';

import { createFakeAppState, createFakeNetwork } from '../system';

const LOCATION_TIMEOUT_MS = 5_000;

export function createBrowserNetwork(): NetworkService {
  const network = createFakeNetwork();
  network.setOnline(navigator.onLine);
  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  return network;
}

export function createBrowserAppState(): AppStateService {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setForeground(!document.hidden),
  );
  return appState;
}

export const browserLinks: LinkService = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return true;
  },
};

/** Grants each request, except for blockedNames, and remembers the grant. */
export function createBrowserPermissions(
  keyPrefix: string,
  blockedNames: string[],
): PermissionService {
  async function check(name: PermissionName): Promise<PermissionStatus> {
    if (blockedNames.includes(name)) {
      return 'blocked';
    }
    return localStorage.getItem(`${keyPrefix}/${name}`) ? 'granted' : 'denied';
  }

  return {
    check,
    request(name) {
      localStorage.setItem(`${keyPrefix}/${name}`, 'requested');
      return check(name);
    },
    // Simulates a user who switches everything on in the system settings.
    async openSettings() {
      blockedNames = [];
    },
  };
}

function readBrowserPosition(): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'located',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      error =>
        resolve({
          status: error.code === error.PERMISSION_DENIED ? 'denied' : 'timeout',
        }),
      { timeout: LOCATION_TIMEOUT_MS },
    ),
  );
}

export function createBrowserLocation(
  permissions: PermissionService,
): LocationService {
  return {
    async getCurrentPosition() {
      const status = await permissions.request('location');
      return status === 'granted' ? readBrowserPosition() : { status };
    },
  };
}
