import type { components } from '@app/generated/api';

export type Category = components['schemas']['Category'];

/** A category that the directory lists businesses for. */
export type RepairCategory = Exclude<Category, 'other'>;

export const REPAIR_CATEGORIES = [
  'phone',
  'computer',
  'bike',
  'fashion_leather',
  'game_console',
] as const satisfies RepairCategory[];

export const CATEGORIES = [...REPAIR_CATEGORIES, 'other'] as const;

export function isRepairCategory(
  category: Category,
): category is RepairCategory {
  return category !== 'other';
}
