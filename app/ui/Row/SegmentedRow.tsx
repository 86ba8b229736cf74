import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import {
  type ChoiceProps,
  SegmentedControl,
} from '@app/ui/SegmentedControl/SegmentedControl';

import { RowContainer } from './RowContainer';

export function SegmentedRow<Value>(props: ChoiceProps<Value>) {
  return (
    <RowContainer style={styles.row}>
      <SegmentedControl {...props} />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs + spacing.xxs },
});
