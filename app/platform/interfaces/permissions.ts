export type PermissionName =
  'camera' | 'photoLibrary' | 'location' | 'notifications';

/**
 * A `denied` permission can be requested, and is also the status before the
 * first request. A `blocked` one can only be granted in the system settings.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface PermissionService {
  /** On Android, a blocked permission can be reported as `denied`. */
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
