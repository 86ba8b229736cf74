import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@app/theme';
import { Icon, type IconName } from '@app/ui/Icon/Icon';
import { Spinner } from '@app/ui/Spinner/Spinner';
import { Text } from '@app/ui/Text/Text';

import { ButtonBase, type ButtonBaseProps } from './ButtonBase';

/** What a component needs to render a button in a style of its choice. */
export interface Action extends Omit<ButtonBaseProps, 'isDisabled'> {
  icon?: IconName;
}

interface ButtonProps extends Action, ButtonBaseProps {
  variant?: 'filled' | 'tinted' | 'plain';
  size?: 'large' | 'small';
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  size = 'large',
  isBusy,
  isDisabled,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const color = variant === 'filled' ? 'onAccent' : 'accent';
  const backgroundColor = {
    filled: colors.accentFill,
    tinted: colors.accentTint,
    plain: undefined,
  }[variant];
  const iconSize = size === 'large' ? 20 : 16;

  return (
    <ButtonBase
      label={ariaLabel}
      onPress={onPress}
      isBusy={isBusy}
      isDisabled={isDisabled}
      style={style}
    >
      <View style={[styles.button, styles[size], { backgroundColor }]}>
        {isBusy && <Spinner color={color} />}
        {icon && !isBusy && <Icon name={icon} color={color} size={iconSize} />}
        <Text
          variant={size === 'large' ? 'headline' : 'control'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </ButtonBase>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {
    minHeight: sizes.button,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  small: {
    minHeight: sizes.chip,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
  label: { flexShrink: 1 },
});
