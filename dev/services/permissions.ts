import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '@app/platform';

export interface FakePermissions extends PermissionService {
  readonly requestedNames: PermissionName[];
  /** Sets the result of both check and request. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  hasOpenedSettings(): boolean;
}

/** As on a phone, a permission is `denied` until a request grants it. */
export function createFakePermissions(): FakePermissions {
  const statuses: Partial<Record<PermissionName, PermissionStatus>> = {};
  const requestedNames: PermissionName[] = [];
  let hasOpenedSettings = false;
  return {
    requestedNames,
    setStatus(name, status) {
      statuses[name] = status;
    },
    hasOpenedSettings: () => hasOpenedSettings,
    check: async name => statuses[name] ?? 'denied',
    async request(name) {
      requestedNames.push(name);
      statuses[name] ??= 'granted';
      return statuses[name];
    },
    async openSettings() {
      hasOpenedSettings = true;
    },
  };
}
