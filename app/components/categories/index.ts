export { CATEGORY_ICONS, getCategoryLabel } from './categories';
export { CategoryChip } from './CategoryChip';
