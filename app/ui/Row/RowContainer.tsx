import {
  type AccessibilityProps,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { ReactNode } from 'react';

import { sizes, spacing, useTheme } from '@app/theme';

export interface RowContainerProps extends AccessibilityProps {
  onPress?: () => void;
  isDisabled?: boolean;
  isHighlighted?: boolean;
  /** Starts the separator after a leading icon tile. */
  hasLeadingTile?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The padding, separator and pressed state that every row of a card has. */
export function RowContainer({
  onPress,
  isDisabled,
  isHighlighted,
  hasLeadingTile,
  style,
  children,
  ...accessibilityProps
}: RowContainerProps) {
  const { colors } = useTheme();
  const rowStyle = [
    styles.row,
    isHighlighted && { backgroundColor: colors.accentTint },
    style,
  ];
  const pressedStyle = Platform.OS !== 'android' && {
    backgroundColor: colors.pressedOverlay,
  };
  const separator = (
    <View
      style={[
        styles.separator,
        hasLeadingTile && styles.separatorAfterTile,
        { backgroundColor: colors.separator },
      ]}
    />
  );

  if (!onPress) {
    return (
      <View style={rowStyle} {...accessibilityProps}>
        {separator}
        {children}
      </View>
    );
  }

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      android_ripple={{ color: colors.pressedOverlay }}
      style={({ pressed }) => [rowStyle, pressed && pressedStyle]}
      {...accessibilityProps}
    >
      {separator}
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  separator: {
    position: 'absolute',
    top: 0,
    left: spacing.lg,
    right: 0,
    height: StyleSheet.hairlineWidth,
  },
  separatorAfterTile: { left: spacing.lg + sizes.iconTile + spacing.md },
});
