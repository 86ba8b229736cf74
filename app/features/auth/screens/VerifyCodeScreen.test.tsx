import { screen } from '@testing-library/react-native';

import { createFakeApi, respondWithError } from '@test/fakeApi';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { VerifyCodeScreen } from './VerifyCodeScreen';

const EMAIL = 'sam@example.com';

function renderVerifyCode() {
  const api = createFakeApi();
  api.on('post', '/auth/request', () => undefined);
  api.on('post', '/auth/verify', respondWithError(401, 'invalid_code'));
  return renderScreen(VerifyCodeScreen, {
    api,
    user: null,
    params: { email: EMAIL },
  });
}

it.each(['123456', '123 456', ' 123-456.'])(
  'submits "%s" without a button press',
  async text => {
    const { api } = await renderVerifyCode();

    await fillField('Code', text);

    expect(api.getRequests('post', '/auth/verify')).toMatchObject([
      { body: { email: EMAIL, code: '123456' } },
    ]);
  },
);

it('asks for all digits of an incomplete code', async () => {
  await renderVerifyCode();
  await fillField('Code', '123');

  await pressButton('Sign in');

  expect(screen.getByText(/Enter the 6 digits/)).toBeOnTheScreen();
});

it('explains a refused code and keeps it in the field', async () => {
  await renderVerifyCode();

  await fillField('Code', '123456');

  expect(await screen.findByText(/wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('123456');
});

it('sends a new code to the same address', async () => {
  const { api } = await renderVerifyCode();

  await pressButton('Send a new code');

  await screen.findByText('A new code is on its way.');
  expect(api.getRequests('post', '/auth/request')).toMatchObject([
    { body: { email: EMAIL } },
  ]);
});
