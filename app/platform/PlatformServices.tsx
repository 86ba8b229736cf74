import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  useContext,
} from 'react';

import type { AlertService } from './interfaces/alerts';
import type { DateControlProps, MapViewProps } from './interfaces/components';
import type {
  DocumentService,
  FileService,
  SharingService,
} from './interfaces/files';
import type { LocationService } from './interfaces/location';
import type { NotificationService } from './interfaces/notifications';
import type { PermissionService } from './interfaces/permissions';
import type { PhotoService } from './interfaces/photos';
import type { KeyValueStorage, SecureStorage } from './interfaces/storage';
import type {
  AppStateService,
  LinkService,
  LocaleService,
  NetworkService,
  Transport,
} from './interfaces/system';

/** Everything that the app needs from the device, passed in by the entry point. */
export interface PlatformServices {
  secureStorage: SecureStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkService;
  transport: Transport;
  appState: AppStateService;
  locale: LocaleService;
  location: LocationService;
  permissions: PermissionService;
  photos: PhotoService;
  files: FileService;
  notifications: NotificationService;
  sharing: SharingService;
  documents: DocumentService;
  alerts: AlertService;
  links: LinkService;
  DateControl: ComponentType<DateControlProps>;
  MapView: ComponentType<MapViewProps>;
}

const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function PlatformServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: PlatformServices }>) {
  return (
    <PlatformServicesContext value={services}>
      {children}
    </PlatformServicesContext>
  );
}

export function usePlatformServices(): PlatformServices {
  const services = useContext(PlatformServicesContext);
  if (services === null) {
    throw new Error('usePlatformServices requires a PlatformServicesProvider');
  }
  return services;
}
