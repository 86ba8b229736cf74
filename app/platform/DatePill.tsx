import { StyleSheet, Text, View } from 'react-native';

import { formatDate } from '@app/domain/dates';
import { typography, useTheme } from '@app/theme';

import type { DateControlProps } from './interfaces/components';

/** The closed state of a DateControl where the system draws none. */
export function DatePill({
  value,
  isInvalid,
}: Pick<DateControlProps, 'value' | 'isInvalid'>) {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.fill }]}>
      <Text
        style={[
          typography.body,
          { color: isInvalid ? colors.error : colors.text },
        ]}
      >
        {formatDate(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin extends the touch target to 44 points.
  pill: {
    marginVertical: 5,
    paddingHorizontal: 11,
    paddingVertical: 6,
    borderRadius: 8,
  },
});
