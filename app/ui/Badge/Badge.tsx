import { StyleSheet, View } from 'react-native';

import { applyOpacity, opacities, radii, spacing, useTheme } from '@app/theme';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Text } from '@app/ui/Text/Text';

export type StatusColor =
  'secondaryText' | 'accent' | 'success' | 'warning' | 'error';

interface BadgeProps {
  label: string;
  color?: StatusColor;
  icon?: IconName;
  'aria-label'?: string;
}

export function Badge({
  label,
  color = 'secondaryText',
  icon,
  'aria-label': ariaLabel,
}: BadgeProps) {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[color], opacities.badgeTint);

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} color={color} size={13} />}
      <Text aria-label={ariaLabel} variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
