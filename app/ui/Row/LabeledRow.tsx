import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import { Text } from '@app/ui/Text/Text';

import { RowContainer, type RowContainerProps } from './RowContainer';

interface LabeledRowProps extends Omit<RowContainerProps, 'style'> {
  label: string;
  isInvalid?: boolean;
}

/** A label with a trailing value or control, which wraps under it when both do not fit. */
export function LabeledRow({
  label,
  isInvalid = false,
  children,
  ...containerProps
}: LabeledRowProps) {
  return (
    <RowContainer style={styles.row} {...containerProps}>
      <Text color={isInvalid ? 'error' : 'text'} style={styles.label}>
        {label}
      </Text>
      {children}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
