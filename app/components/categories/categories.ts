import type { Category } from '@app/domain/categories';
import { i18n } from '@app/i18n';
import type { ColoredIcon } from '@app/ui';

export const CATEGORY_ICONS: Record<Category, ColoredIcon> = {
  phone: { icon: 'cellphone', color: 'blue' },
  computer: { icon: 'laptop', color: 'indigo' },
  bike: { icon: 'bike', color: 'green' },
  fashion_leather: { icon: 'shoe-formal', color: 'brown' },
  game_console: { icon: 'gamepad-variant', color: 'purple' },
  other: { icon: 'package-variant-closed', color: 'gray' },
};

export function getCategoryLabel(category: Category): string {
  return i18n.t(`items:category.${category}`);
}
