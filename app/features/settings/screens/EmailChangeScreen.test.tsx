import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories/records';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { EmailChangeScreen } from './EmailChangeScreen';

const NEW_EMAIL = 'new@example.com';

async function renderCodeStep() {
  const { api } = await renderScreen(EmailChangeScreen);
  api.on('post', '/account/email/request', () => undefined);
  await fillField('New e-mail address', NEW_EMAIL);
  await pressButton('Next');
  return api;
}

it('confirms the new address with its code', async () => {
  const api = await renderCodeStep();
  api.on('post', '/account/email/verify', () => buildUser());
  await fillField('Code', '123456');

  await pressButton('Save');

  expect(api.getRequests('post', '/account/email/verify')).toMatchObject([
    { body: { email: NEW_EMAIL, code: '123456' } },
  ]);
});

it('keeps the typed address when the user returns to it', async () => {
  await renderCodeStep();

  await pressButton('No code? Check the address');

  expect(screen.getByLabelText('New e-mail address')).toHaveDisplayValue(
    NEW_EMAIL,
  );
});
