import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '@app/theme';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Text } from '@app/ui/Text/Text';

interface StatusTextProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

/** A glyph and a footnote, so that a state never depends on colour alone. */
export function StatusText({
  icon,
  label,
  color = 'secondaryText',
}: StatusTextProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} color={color} size={14} />
      <Text variant="footnote" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  label: { flexShrink: 1 },
});
