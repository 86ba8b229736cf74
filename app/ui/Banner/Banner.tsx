import { StyleSheet, View } from 'react-native';

import { applyOpacity, opacities, radii, spacing, useTheme } from '@app/theme';
import type { StatusColor } from '@app/ui/Badge/Badge';
import type { Action } from '@app/ui/Button/Button';
import { ButtonBase } from '@app/ui/Button/ButtonBase';
import { useAnnouncement } from '@app/ui/hooks/useAnnouncement';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Spinner } from '@app/ui/Spinner/Spinner';
import { Text } from '@app/ui/Text/Text';

interface BannerProps {
  icon: IconName;
  message: string;
  color?: StatusColor;
  action?: Omit<Action, 'icon'>;
}

export function Banner({
  icon,
  message,
  color = 'secondaryText',
  action,
}: BannerProps) {
  const { colors } = useTheme();
  const backgroundColor = applyOpacity(colors[color], opacities.tileTint);
  useAnnouncement(message);

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} size={18} />
      <View style={styles.content}>
        <Text role="alert" variant="footnote" style={styles.message}>
          {message}
        </Text>
        {action && (
          <ButtonBase style={styles.action} {...action}>
            {action.isBusy ? (
              <Spinner />
            ) : (
              <Text variant="label" style={styles.actionLabel}>
                {action.label}
              </Text>
            )}
          </ButtonBase>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  // With less width than flexBasis for the message, the action wraps under it.
  message: { flexGrow: 1, flexBasis: 170, paddingVertical: spacing.sm },
  action: { alignItems: 'center', paddingVertical: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
