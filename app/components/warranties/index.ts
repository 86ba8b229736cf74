export { WarrantyBadge } from './WarrantyBadge';
