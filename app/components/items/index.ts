export { formatBrandAndModel } from './formatBrandAndModel';
export { ItemRow } from './ItemRow';
export { SyncStateText } from './SyncStateText';
