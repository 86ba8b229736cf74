import type { Item } from '@app/domain/records';

/** Returns an empty string when the item has neither. */
export function formatBrandAndModel({
  brand,
  modelNumber,
}: Partial<Pick<Item, 'brand' | 'modelNumber'>>): string {
  return [brand, modelNumber].filter(Boolean).join(' · ');
}
