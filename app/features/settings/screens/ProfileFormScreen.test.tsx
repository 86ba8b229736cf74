import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories/records';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ProfileFormScreen } from './ProfileFormScreen';

it.each([
  ['07400 123456', '+447400123456'],
  ['+44 (0)7400 123456', '+447400123456'],
  [' ', null],
])('saves the phone number "%s" as %s', async (text, expectedPhone) => {
  const { api } = await renderScreen(ProfileFormScreen);
  api.on('patch', '/account', ({ body }) => buildUser(body));
  await fillField('Phone number', text);

  await pressButton('Save');

  expect(api.getRequests('patch', '/account')).toMatchObject([
    { body: { phone: expectedPhone } },
  ]);
});

it('rejects an incomplete phone number', async () => {
  await renderScreen(ProfileFormScreen);
  await fillField('Phone number', '07400');

  await pressButton('Save');

  expect(screen.getByText(/Enter a full phone number/)).toBeOnTheScreen();
});
