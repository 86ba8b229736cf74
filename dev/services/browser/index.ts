import type { PlatformServices } from '@app/platform';

import { FakeMapView } from '../FakeMapView';
import { createBlobFileService } from '../files';
import { createFakeLocale } from '../system';
import { BrowserDateControl } from './BrowserDateControl';
import { BrowserMapView } from './BrowserMapView';
import {
  createBrowserDocuments,
  createBrowserPhotos,
  createBrowserSharing,
} from './files';
import { browserAlerts, createBrowserNotifications } from './overlays';
import { createBrowserStorage, openBrowserBlobStore } from './storage';
import {
  browserLinks,
  createBrowserAppState,
  createBrowserLocation,
  createBrowserNetwork,
  createBrowserPermissions,
} from './system';

/**
 * Services for the preview, persisted separately for each deviceName. In the
 * page's URL, `deny=camera,location` blocks permissions and `map=list` replaces
 * the map with the list of pins.
 */
export async function createBrowserServices({
  deviceName,
}: {
  deviceName: string;
}): Promise<PlatformServices> {
  const query = new URLSearchParams(location.search);
  const transport = { fetch: fetch.bind(window), WebSocket };
  const blobStore = await openBrowserBlobStore(`${deviceName}/files`);
  const files = createBlobFileService(blobStore, transport);
  const permissions = createBrowserPermissions(
    `${deviceName}/permissions`,
    query.get('deny')?.split(',') ?? [],
  );
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    secureStorage: createBrowserStorage(`${deviceName}/secrets`),
    keyValueStorage: createBrowserStorage(`${deviceName}/values`),
    network: createBrowserNetwork(),
    transport,
    appState: createBrowserAppState(),
    locale: createFakeLocale({ timeZone }),
    location: createBrowserLocation(permissions),
    permissions,
    photos: createBrowserPhotos(blobStore, permissions),
    files,
    notifications: createBrowserNotifications(),
    sharing: createBrowserSharing(files),
    documents: createBrowserDocuments(blobStore),
    alerts: browserAlerts,
    links: browserLinks,
    DateControl: BrowserDateControl,
    MapView: query.get('map') === 'list' ? FakeMapView : BrowserMapView,
  };
}
