import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { spacing } from '@app/theme';

interface ChipRowProps {
  label: string;
  /** Shows every chip on several lines instead of scrolling horizontally. */
  isWrapped?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, isWrapped = false, children }: ChipRowProps) {
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.chips, isWrapped && styles.wrapped]}
    >
      {children}
    </View>
  );

  return isWrapped ? (
    chips
  ) : (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  wrapped: { flexWrap: 'wrap', paddingBottom: spacing.lg },
});
