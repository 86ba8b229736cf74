import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { radii, spacing, useTheme } from '@app/theme';
import { type ColoredIcon, IconTile, Text, Touchable } from '@app/ui';

interface CountTileProps extends ColoredIcon {
  label: string;
  count: number;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function CountTile({
  icon,
  color,
  label,
  count,
  isSelected,
  onChange,
}: CountTileProps) {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();

  const backgroundColor = isSelected ? colors.accentFill : colors.card;

  return (
    <Touchable
      role="checkbox"
      aria-label={t('list.tileLabel', { label, itemCount: count })}
      aria-checked={isSelected}
      onPress={() => onChange(!isSelected)}
      style={[styles.tile, { backgroundColor }]}
    >
      <View style={styles.summary}>
        <IconTile
          icon={icon}
          color={isSelected ? 'onAccent' : color}
          size={28}
        />
        <Text variant="title" color={isSelected ? 'onAccent' : 'text'}>
          {count.toLocaleString('en-GB')}
        </Text>
      </View>
      <Text variant="label" color={isSelected ? 'onAccent' : 'secondaryText'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  summary: {
    // Keeps the tiles equally wide until their content needs more.
    minWidth: 64,
    flexDirection: 'row',
    gap: spacing.xs,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
