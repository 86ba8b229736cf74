import { Platform } from 'react-native';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateControl } from './DateControl';

const LATE_EVENING = new Date(2024, 2, 2, 23, 30);

function renderControl(platform) {
  const onChange = jest.fn();
  jest.replaceProperty(Platform, 'OS', platform);
  render(<DateControl label="Starts" value="2024-03-01" onChange={onChange} />);
  return onChange;
}

it('reports the local date chosen in the iOS picker', () => {
  const onChange = renderControl('ios');

  fireEvent(screen.getByLabelText('Starts'), 'change', {
    nativeEvent: { timestamp: LATE_EVENING.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith('2024-03-02');
});

it('opens the Android dialog at local midnight of value', () => {
  const openDialog = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();
  renderControl('android');

  fireEvent.press(screen.getByRole('button', { name: 'Starts' }));

  expect(openDialog).toHaveBeenCalledWith(
    expect.objectContaining({ value: new Date(2024, 2, 1) }),
  );
});
