import { TextInput } from 'react-native';

import type { DateControlProps } from '@app/platform';

export function FakeDateControl({ label, value, onChange }: DateControlProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}
