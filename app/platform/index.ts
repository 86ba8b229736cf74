export type * from './interfaces/alerts';
export type * from './interfaces/components';
export type * from './interfaces/files';
export type * from './interfaces/location';
export type * from './interfaces/notifications';
export type * from './interfaces/permissions';
export type * from './interfaces/photos';
export type * from './interfaces/storage';
export type * from './interfaces/system';
export {
  type PlatformServices,
  PlatformServicesProvider,
  usePlatformServices,
} from './PlatformServices';
