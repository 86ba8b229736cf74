import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories/records';
import { respondWithError } from '@test/fakeApi';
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

it('requests the code on the return key', async () => {
  const { api } = await renderScreen(EmailChangeScreen);
  api.on('post', '/account/email/request', () => undefined);
  await fillField('New e-mail address', NEW_EMAIL);

  fireEvent(screen.getByLabelText('New e-mail address'), 'submitEditing');

  expect(await screen.findByText(/code we sent to new@/)).toBeOnTheScreen();
});

it('explains a refused code and keeps it in the field', async () => {
  const api = await renderCodeStep();
  api.on(
    'post',
    '/account/email/verify',
    respondWithError(400, 'invalid_code'),
  );

  await fillField('Code', '123456');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

it('confirms the new address at the last digit of its code', async () => {
  const api = await renderCodeStep();
  api.on('post', '/account/email/verify', () => buildUser());

  await fillField('Code', '123456');

  expect(api.getRequests('post', '/account/email/verify')).toMatchObject([
    { body: { email: NEW_EMAIL, code: '123456' } },
  ]);
});

it('sends a new code to the same address', async () => {
  const api = await renderCodeStep();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(api.getRequests('post', '/account/email/request')[1].body).toEqual({
    email: NEW_EMAIL,
  });
});

it('keeps the typed address when the user returns to it', async () => {
  await renderCodeStep();

  await pressButton('Use a different address');

  expect(screen.getByLabelText('New e-mail address')).toHaveDisplayValue(
    NEW_EMAIL,
  );
});
