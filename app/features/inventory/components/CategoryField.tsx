import { StyleSheet, useWindowDimensions } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { CATEGORIES } from '@app/domain/categories';
import { radii, spacing, useTheme } from '@app/theme';
import { IconTile, RowContainer, Text, Touchable } from '@app/ui';

import type { ItemFormControl } from '../forms/itemForm';

// Wide enough for the longest word of a label at the default text size.
const MIN_OPTION_WIDTH = 76;

export function CategoryField({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { field } = useController({ control, name: 'category' });
  const minWidth = MIN_OPTION_WIDTH * fontScale;

  return (
    <RowContainer
      role="radiogroup"
      aria-label={t('field.category')}
      style={styles.grid}
    >
      {CATEGORIES.map(category => {
        const isSelected = category === field.value;
        const { icon, color } = CATEGORY_ICONS[category];
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(category)}
            style={[
              styles.option,
              { minWidth },
              isSelected && { backgroundColor: colors.accentFill },
            ]}
          >
            <IconTile icon={icon} color={isSelected ? 'onAccent' : color} />
            <Text
              variant="label"
              color={isSelected ? 'onAccent' : 'text'}
              isCentered
            >
              {getCategoryLabel(category)}
            </Text>
          </Touchable>
        );
      })}
    </RowContainer>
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
