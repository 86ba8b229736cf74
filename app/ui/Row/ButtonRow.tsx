import { StyleSheet } from 'react-native';

import { spacing } from '@app/theme';
import type { Action } from '@app/ui/Button/Button';
import { Icon } from '@app/ui/Icon/Icon';
import { Spinner } from '@app/ui/Spinner/Spinner';
import { Text } from '@app/ui/Text/Text';

import { RowContainer } from './RowContainer';

interface ButtonRowProps extends Action {
  isDestructive?: boolean;
}

export function ButtonRow({
  label,
  icon,
  onPress,
  isBusy = false,
  isDestructive = false,
}: ButtonRowProps) {
  const color = isDestructive ? 'error' : 'accent';

  return (
    <RowContainer
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text color={color} style={styles.label}>
        {label}
      </Text>
      {isBusy && <Spinner />}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
