import { StyleSheet } from 'react-native';

import { Text } from '@app/ui/Text/Text';

import { LabeledRow } from './LabeledRow';

interface ValueRowProps {
  label: string;
  value: string;
  /** Makes the value a link, such as a phone number. */
  onPress?: () => void;
}

export function ValueRow({ label, value, onPress }: ValueRowProps) {
  return (
    <LabeledRow
      accessible
      label={label}
      role={onPress && 'link'}
      onPress={onPress}
    >
      <Text
        selectable={!onPress}
        color={onPress ? 'accent' : 'secondaryText'}
        style={styles.value}
      >
        {value}
      </Text>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
});
