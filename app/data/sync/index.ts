export { useSyncFailures, useSyncStatus } from './hooks';
export { retrySync, syncNow } from './run';
export type { SyncFailure } from './selectors';
