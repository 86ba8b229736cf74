import { AccessibilityInfo, StyleSheet } from 'react-native';
import { render, screen } from '@testing-library/react-native';

import {
  Banner,
  Button,
  ButtonRow,
  Chip,
  ChoiceRow,
  ErrorBanner,
  ErrorState,
  ErrorText,
  HeaderButton,
  IconButton,
  Row,
  SearchField,
  SegmentedRow,
} from '.';

const MIN_TOUCH_TARGET = 44;

const action = { label: 'Label', onPress: jest.fn() };
const busyAction = { ...action, isBusy: true };

const busyButtons = [
  ['Button', 'button', <Button {...busyAction} />],
  ['ButtonRow', 'button', <ButtonRow {...busyAction} />],
  ['HeaderButton', 'button', <HeaderButton {...busyAction} />],
  ['IconButton', 'button', <IconButton icon="plus" {...busyAction} />],
  ['Banner', 'button', <Banner icon="plus" message="" action={busyAction} />],
] as const;

const checkedControls = [
  ['Chip', 'radio', <Chip isSelected {...action} />],
  [
    'ChoiceRow',
    'checkbox',
    <ChoiceRow role="checkbox" title="Label" isChecked onPress={jest.fn()} />,
  ],
  [
    'SegmentedRow',
    'radio',
    <SegmentedRow
      label="Group"
      options={[{ value: 1, label: 'Label' }]}
      value={1}
      onChange={jest.fn()}
    />,
  ],
] as const;

it.each([
  ...busyButtons,
  ...checkedControls,
  ['Row', 'button', <Row title="Label" onPress={jest.fn()} />],
  [
    'SearchField',
    'searchbox',
    <SearchField placeholder="Label" value="" onChangeText={jest.fn()} />,
  ],
])(
  'gives %s a touch target at least 44 points high',
  (_name, role, element) => {
    render(element);

    const { style } = screen.getByRole(role, { name: 'Label' }).props;
    expect(StyleSheet.flatten(style).minHeight).toBeGreaterThanOrEqual(
      MIN_TOUCH_TARGET,
    );
  },
);

it.each(busyButtons)('disables a busy %s', (_name, role, element) => {
  render(element);

  expect(screen.getByRole(role, { name: 'Label', busy: true })).toBeDisabled();
});

it.each(checkedControls)(
  'exposes the checked state of %s',
  (_name, role, element) => {
    render(element);

    expect(screen.getByRole(role, { name: 'Label' })).toBeChecked();
  },
);

it.each([
  ['ErrorText', <ErrorText message="Failed" />],
  ['ErrorBanner', <ErrorBanner message="Failed" />],
  ['ErrorState', <ErrorState message="Failed" onRetry={jest.fn()} />],
])('announces the message of %s', (_name, element) => {
  const announce = jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockClear();

  render(element);

  expect(announce).toHaveBeenCalledWith('Failed');
});
