import type { ComponentProps } from 'react';

import type { Category } from '@app/domain/categories';
import { Chip } from '@app/ui';

import { CATEGORY_ICONS, getCategoryLabel } from './categories';

interface CategoryChipProps extends Omit<
  ComponentProps<typeof Chip>,
  'label' | 'icon'
> {
  category: Category;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps) {
  return (
    <Chip
      label={getCategoryLabel(category)}
      icon={CATEGORY_ICONS[category].icon}
      {...chipProps}
    />
  );
}
