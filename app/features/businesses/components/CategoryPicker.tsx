import { useTranslation } from 'react-i18next';

import { CategoryChip } from '@app/components/categories';
import {
  type Category,
  REPAIR_CATEGORIES,
  type RepairCategory,
} from '@app/domain/categories';
import { ChipRow } from '@app/ui';

interface CategoryPickerProps {
  value: Category;
  onChange: (category: RepairCategory) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation('businesses');

  return (
    <ChipRow label={t('findRepair.categories')}>
      {REPAIR_CATEGORIES.map(category => (
        <CategoryChip
          key={category}
          category={category}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
