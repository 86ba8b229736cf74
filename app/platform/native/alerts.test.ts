import { Alert } from 'react-native';

import { alerts } from './alerts';

const alertSpy = jest.spyOn(Alert, 'alert');
const options = {
  title: 'Delete item?',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

function pressButton(label) {
  const [, , buttons] = alertSpy.mock.lastCall;
  buttons.find(button => button.text === label).onPress();
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])(
  'resolves a confirmation closed with %s to %s',
  async (label, isConfirmed) => {
    const confirmation = alerts.confirm(options);

    pressButton(label);

    expect(await confirmation).toBe(isConfirmed);
  },
);

it('resolves a dismissed confirmation to false', async () => {
  const confirmation = alerts.confirm(options);
  const { onDismiss } = alertSpy.mock.lastCall.at(-1);

  onDismiss();

  expect(await confirmation).toBe(false);
});

it('resolves a notice when OK is pressed', async () => {
  const notice = alerts.show({ title: 'Photo limit reached' });

  pressButton('OK');

  await expect(notice).resolves.toBeUndefined();
});
