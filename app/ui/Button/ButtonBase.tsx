import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';

import { opacities, sizes } from '@app/theme';
import { Touchable } from '@app/ui/Touchable/Touchable';

export interface ButtonBaseProps {
  label: string;
  onPress: () => void;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
}

interface ButtonContentProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The touch target, accessibility state and disabled style of every button. */
export function ButtonBase({
  label,
  onPress,
  isBusy = false,
  isDisabled = false,
  style,
  children,
}: ButtonBaseProps & ButtonContentProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  disabled: { opacity: opacities.disabled },
});
