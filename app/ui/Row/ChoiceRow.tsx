import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme';
import { useActionSheet } from '@app/ui/hooks/useActionSheet';
import { Icon } from '@app/ui/Icon/Icon';
import type { ChoiceProps } from '@app/ui/SegmentedControl/SegmentedControl';
import { Text } from '@app/ui/Text/Text';

import { LabeledRow } from './LabeledRow';

/** Shows the selected option and opens an action sheet with all of them. */
export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const showActionSheet = useActionSheet();
  const selectedOption = options.find(option => option.value === value);

  const handlePress = () =>
    showActionSheet({
      title: label,
      actions: options.map(option => ({
        label: option.label,
        onPress: () => onChange(option.value),
      })),
    });

  return (
    <LabeledRow label={label} onPress={handlePress}>
      <View style={styles.value}>
        <Text color="secondaryText">{selectedOption?.label}</Text>
        <Icon name="unfold-more-horizontal" color="secondaryText" size={18} />
      </View>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
