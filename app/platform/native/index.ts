import type { PlatformServices } from '../PlatformServices';
import { alerts } from './alerts';
import { DateControl } from './DateControl';
import { documents } from './documents';
import { files } from './files';
import { location } from './location';
import { MapView } from './MapView';
import { createNotificationService } from './notifications';
import { permissions } from './permissions';
import { photos } from './photos';
import { sharing } from './sharing';
import { createKeyValueStorage, secureStorage } from './storage';
import {
  createAppStateService,
  createNetworkService,
  links,
  locale,
} from './system';

export function createNativeServices({
  apiUrl,
}: {
  apiUrl: string;
}): PlatformServices {
  return {
    secureStorage,
    keyValueStorage: createKeyValueStorage(),
    network: createNetworkService(apiUrl),
    transport: { fetch, WebSocket },
    appState: createAppStateService(),
    locale,
    location,
    permissions,
    photos,
    files,
    notifications: createNotificationService(),
    sharing,
    documents,
    alerts,
    links,
    DateControl,
    MapView,
  };
}
