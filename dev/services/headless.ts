import type { LocaleService, Transport } from '@app/platform';

import { createFakeAlerts, type FakeAlerts } from './alerts';
import {
  createFakeDocuments,
  createFakeSharing,
  type FakeDocuments,
  type FakeSharing,
} from './documents';
import { createFakeFiles, type FakeFiles } from './files';
import { createFakeLocation, type FakeLocation } from './location';
import {
  createFakeNotifications,
  type FakeNotifications,
} from './notifications';
import { createFakePermissions, type FakePermissions } from './permissions';
import { createFakePhotos, type FakePhotos } from './photos';
import { createFakeStorage, type FakeStorage } from './storage';
import {
  createFakeAppState,
  createFakeLinks,
  createFakeLocale,
  createFakeNetwork,
  type FakeAppState,
  type FakeLinks,
  type FakeNetwork,
} from './system';
import { createFakeTransport } from './transport';

export interface FakeServiceOptions {
  transport?: Partial<Transport>;
  locale?: { currency?: string; timeZone?: string };
}

export interface HeadlessFakeServices {
  secureStorage: FakeStorage;
  keyValueStorage: FakeStorage;
  network: FakeNetwork;
  transport: Transport;
  appState: FakeAppState;
  locale: LocaleService;
  location: FakeLocation;
  permissions: FakePermissions;
  photos: FakePhotos;
  files: FakeFiles;
  notifications: FakeNotifications;
  sharing: FakeSharing;
  documents: FakeDocuments;
  alerts: FakeAlerts;
  links: FakeLinks;
}

/** Every fake except the components, so plain Node can import this module. */
export function createHeadlessFakeServices(
  options: FakeServiceOptions = {},
): HeadlessFakeServices {
  const network = createFakeNetwork();
  const transport = createFakeTransport(network, options.transport);
  const permissions = createFakePermissions();
  const files = createFakeFiles(transport);
  return {
    secureStorage: createFakeStorage(),
    keyValueStorage: createFakeStorage(),
    network,
    transport,
    appState: createFakeAppState(),
    locale: createFakeLocale(options.locale),
    location: createFakeLocation(permissions),
    permissions,
    photos: createFakePhotos(files, permissions),
    files,
    notifications: createFakeNotifications(),
    sharing: createFakeSharing(),
    documents: createFakeDocuments(files),
    alerts: createFakeAlerts(),
    links: createFakeLinks(),
  };
}
