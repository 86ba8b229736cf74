import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, useTheme } from '@app/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
}

/** Paper's progress bar always reports `busy`, which is wrong for a static value. */
export function ProgressBar({
  label,
  progress,
  color = 'accent',
}: ProgressBarProps) {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: radii.pill },
});
