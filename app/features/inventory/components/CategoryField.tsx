import { StyleSheet, useWindowDimensions } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { CATEGORIES, type Category } from '@app/domain/categories';
import { radii, spacing, useTheme } from '@app/theme';
import { FormCard, IconTile, RowContainer, Text, Touchable } from '@app/ui';

import type { ItemFormControl } from '../forms/itemForm';

// Wide enough for the longest word of a label at the default text size.
const MIN_OPTION_WIDTH = 76;

interface CategoryOptionProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

function CategoryOption({
  category,
  isSelected,
  onPress,
}: CategoryOptionProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { icon, color } = CATEGORY_ICONS[category];
  const label = getCategoryLabel(category);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.option,
        { minWidth: MIN_OPTION_WIDTH * fontScale },
        isSelected && { backgroundColor: colors.accentFill },
      ]}
    >
      <IconTile icon={icon} color={isSelected ? 'onAccent' : color} />
      <Text variant="label" color={isSelected ? 'onAccent' : 'text'} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function CategoryField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('inventory');
  const { field } = useController({ control, name: 'category' });

  return (
    <FormCard
      control={control}
      fieldNames={['category']}
      title={t('field.category')}
    >
      <RowContainer
        role="radiogroup"
        aria-label={t('field.category')}
        style={styles.grid}
      >
        {CATEGORIES.map(category => (
          <CategoryOption
            key={category}
            category={category}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </RowContainer>
    </FormCard>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.sm,
  },
  option: {
    flexBasis: '33%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
