import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories/records';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ProfileFormScreen } from './ProfileFormScreen';

async function renderProfileForm() {
  const user = buildUser({ phone: '+442079460123' });
  const view = await renderScreen(ProfileFormScreen, { user });
  view.api.on('patch', '/account', ({ body }) => ({ ...user, ...body }));
  return view;
}

it.each([
  ['07400 123456', '+447400123456'],
  ['+44 (0)7400 123456', '+447400123456'],
  [' ', null],
])('saves the phone number "%s" as %s', async (text, expectedPhone) => {
  const { api } = await renderProfileForm();
  await fillField('Phone number', text);

  await pressButton('Save');

  expect(api.getRequests('patch', '/account')).toMatchObject([
    { body: { phone: expectedPhone } },
  ]);
});

it('sends only the changed field', async () => {
  const { api } = await renderProfileForm();
  await fillField('Your name', 'Alex');

  await pressButton('Save');

  expect(api.getRequests('patch', '/account')[0].body).toEqual({
    displayName: 'Alex',
  });
});

it('rejects an incomplete phone number', async () => {
  await renderProfileForm();
  await fillField('Phone number', '07400');

  await pressButton('Save');

  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
});
