import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@app/theme';
import { Text } from '@app/ui/Text/Text';

export function CountBadge({ count }: { count: number }) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
      <Text variant="badge" color="onAccent" isCentered>
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
