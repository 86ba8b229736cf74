import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import {
  SegmentedControl,
  type SegmentedControlProps,
} from '@app/ui/SegmentedControl/SegmentedControl';

import { RowContainer } from './RowContainer';

export function SegmentedRow<Value>(props: SegmentedControlProps<Value>) {
  return (
    <RowContainer style={styles.row}>
      <SegmentedControl {...props} />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + spacing.xxs },
});
