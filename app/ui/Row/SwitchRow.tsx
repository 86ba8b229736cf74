import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { spacing } from '@app/theme';
import { Text } from '@app/ui/Text/Text';

import { RowContainer } from './RowContainer';

export interface SwitchRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps) {
  return (
    <RowContainer style={styles.row}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={spacing.md}
      />
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
