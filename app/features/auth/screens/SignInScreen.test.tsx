import { screen } from '@testing-library/react-native';

import { createFakeApi } from '@test/fakeApi';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { SignInScreen } from './SignInScreen';

function renderSignIn(options = {}) {
  const api = createFakeApi();
  api.on('post', '/auth/request', () => undefined);
  return renderScreen(SignInScreen, { api, user: null, ...options });
}

async function submitEmail(email) {
  await fillField('E-mail address', email);
  await pressButton('E-mail me a code');
}

it('requests a code for the address without surrounding spaces', async () => {
  const { api } = await renderSignIn();

  await submitEmail(' sam@example.com ');

  expect(api.getRequests('post', '/auth/request')).toMatchObject([
    { body: { email: 'sam@example.com' } },
  ]);
});

it('opens the code screen after the code is sent', async () => {
  const { navigation } = await renderSignIn();

  await submitEmail('sam@example.com');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'VerifyCode',
    params: { email: 'sam@example.com' },
  });
});

it.each(['', 'sam', 'sam@example', 'sam smith@example.com'])(
  'rejects the address "%s"',
  async email => {
    await renderSignIn();

    await submitEmail(email);

    expect(screen.getByText(/Enter an e-mail address/)).toBeOnTheScreen();
  },
);

it('says to try again and keeps the address when the server is unreachable', async () => {
  await renderSignIn({ isOnline: false });

  await submitEmail('sam@example.com');

  expect(await screen.findByText(/can’t reach Fixfolio/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
    'sam@example.com',
  );
});
