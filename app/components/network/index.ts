export { formatAge } from './formatAge';
export { OfflineBanner } from './OfflineBanner';
export { OfflineState } from './OfflineState';
