import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { REPAIR_CATEGORIES, type RepairCategory } from '@app/domain/categories';
import { ChoiceRow, FormCard } from '@app/ui';

import type { ListingFormValues } from '../forms/listingForm';

interface CategoriesFieldProps {
  control: Control<ListingFormValues>;
}

export function CategoriesField({ control }: CategoriesFieldProps) {
  const { t } = useTranslation('businesses');
  const { field } = useController({ control, name: 'categories' });

  function toggleCategory(category: RepairCategory) {
    field.onChange(
      field.value.includes(category)
        ? field.value.filter(selected => selected !== category)
        : [...field.value, category],
    );
  }

  return (
    <FormCard
      control={control}
      fieldNames={['categories']}
      title={t('listingForm.categories')}
    >
      {REPAIR_CATEGORIES.map(category => (
        <ChoiceRow
          key={category}
          role="checkbox"
          isChecked={field.value.includes(category)}
          title={getCategoryLabel(category)}
          icon={CATEGORY_ICONS[category].icon}
          iconColor={CATEGORY_ICONS[category].color}
          onPress={() => toggleCategory(category)}
        />
      ))}
    </FormCard>
  );
}
