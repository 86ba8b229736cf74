import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { radii, spacing, useTheme } from '@app/theme';

interface CardCellProps {
  isFirst: boolean;
  isLast: boolean;
  /** Rendered under the last cell, above the card's bottom margin. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One slice of a card. A virtualised list renders a cell for each row. */
export function CardCell({ isFirst, isLast, footer, children }: CardCellProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.cell, isLast && styles.lastCell]}>
      <View
        style={[
          styles.surface,
          { backgroundColor: colors.card },
          isFirst && styles.topCorners,
          isLast && styles.bottomCorners,
        ]}
      >
        <View style={isFirst && styles.firstRow}>{children}</View>
      </View>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: spacing.lg },
  lastCell: { paddingBottom: spacing.xl },
  surface: { overflow: 'hidden' },
  topCorners: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bottomCorners: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  // Every row draws a separator along its top edge; this clips the first one.
  firstRow: { marginTop: -1 },
});
