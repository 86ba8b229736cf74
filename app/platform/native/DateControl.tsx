import { Platform, Pressable } from 'react-native';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';

import { formatDate, toCalendarDate, toLocalDate } from '@app/domain/dates';
import { opacities, useTheme } from '@app/theme';

import { DatePill } from '../DatePill';
import type { DateControlProps } from '../interfaces/components';

export function DateControl({
  label,
  value,
  onChange,
  isInvalid,
}: DateControlProps) {
  const { colors } = useTheme();
  const pickerProps = {
    value: toLocalDate(value),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(toCalendarDate(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        mode="date"
        display="compact"
        accessibilityLabel={label}
        accentColor={isInvalid ? colors.error : colors.accent}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={formatDate(value)}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={({ pressed }) => pressed && { opacity: opacities.pressed }}
    >
      <DatePill value={value} isInvalid={isInvalid} />
    </Pressable>
  );
}
