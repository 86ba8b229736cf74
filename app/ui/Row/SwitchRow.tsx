import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { sizes, spacing } from '@app/theme';
import { Text } from '@app/ui/Text/Text';
import { Touchable } from '@app/ui/Touchable/Touchable';

import { RowContainer } from './RowContainer';

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A native switch is smaller than a touch target, so its label also toggles it. */
export function SwitchRow({
  label,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <RowContainer style={styles.row}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Text>{label}</Text>
      </Touchable>
      <Switch
        // Switch does not support aria-label.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
      />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0 },
  label: {
    flex: 1,
    minHeight: sizes.row,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
});
