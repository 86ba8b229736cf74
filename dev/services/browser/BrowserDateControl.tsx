import { View } from 'react-native';
import type { CSSProperties } from 'react';

import type { DateControlProps } from '@app/platform';
import { DatePill } from '@app/platform/DatePill';

/** A transparent date input over the pill opens the browser's calendar. */
export function BrowserDateControl({
  label,
  value,
  onChange,
  isInvalid,
}: DateControlProps) {
  return (
    <View>
      <DatePill value={value} isInvalid={isInvalid} />
      <input
        type="date"
        required
        max="9999-12-31"
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        onClick={event => event.currentTarget.showPicker()}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={inputStyle}
      />
    </View>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};
