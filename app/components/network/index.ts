export { NextPageStatus } from './NextPageStatus';
export { OfflineBanner } from './OfflineBanner';
export { loadNextPage, refetchIfOnline } from './queryActions';
export { QueryPlaceholder } from './QueryPlaceholder';
export { StaleDataBanner } from './StaleDataBanner';
