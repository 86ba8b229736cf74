import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { REPAIR_CATEGORIES, type RepairCategory } from '@app/domain/categories';
import { FormCard, Icon, Row } from '@app/ui';

import type { ListingFormValues } from '../listingForm';

export function CategoriesField({
  control,
}: {
  control: Control<ListingFormValues>;
}) {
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
      {REPAIR_CATEGORIES.map(category => {
        const isChecked = field.value.includes(category);
        return (
          <Row
            key={category}
            role="checkbox"
            aria-checked={isChecked}
            title={getCategoryLabel(category)}
            icon={CATEGORY_ICONS[category].icon}
            iconColor={CATEGORY_ICONS[category].color}
            trailing={
              <Icon
                name={isChecked ? 'check-circle' : 'circle-outline'}
                color={isChecked ? 'accent' : 'gray'}
                size={24}
              />
            }
            hasChevron={false}
            onPress={() => toggleCategory(category)}
          />
        );
      })}
    </FormCard>
  );
}
