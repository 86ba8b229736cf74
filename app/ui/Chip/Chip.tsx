import { use } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@app/theme';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Text } from '@app/ui/Text/Text';
import { Touchable } from '@app/ui/Touchable/Touchable';

import { SelectedChipLayoutContext } from './ChipRow';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` is one of a set, `checkbox` toggles, and `button` opens a menu. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  isSelected,
  onPress,
  icon,
  role = 'radio',
}: ChipProps) {
  const { colors } = useTheme();
  const onSelectedChipLayout = use(SelectedChipLayoutContext);
  const color = isSelected ? 'onAccent' : 'text';
  const backgroundColor = isSelected ? colors.accentFill : colors.card;
  const opensMenu = role === 'button';

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={opensMenu ? undefined : isSelected}
      onPress={() => onPress()}
      onLayout={event => isSelected && onSelectedChipLayout?.(event)}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} color={color} size={18} />}
        <Text variant="control" color={color}>
          {label}
        </Text>
        {opensMenu && <Icon name="chevron-down" color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
