import { createEmailAddress } from '../support/accounts';
import { fillField, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

test('sign-in', async ({ openDevice }) => {
  const page = await openDevice();
  await captureScreen(page, 'auth/sign-in');

  await fillField(page, 'E-mail address', createEmailAddress());
  await page.context().setOffline(true);
  await pressButton(page, 'E-mail me a code');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth/sign-in-unreachable');

  await page.context().setOffline(false);
  await page.route('**/auth/request', () => {});
  await pressButton(page, 'E-mail me a code');
  await captureScreen(page, 'auth/sign-in-submitting');
});

test('code', async ({ openDevice }) => {
  const page = await openDevice();
  await fillField(page, 'E-mail address', createEmailAddress());
  await pressButton(page, 'E-mail me a code');
  await page.getByText('Check your e-mail').waitFor();
  await captureScreen(page, 'auth/code');

  await fillField(page, 'Code', '000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth/code-wrong');
});

test('role choice', async ({ openDevice }) => {
  const page = await openDevice({ login: createEmailAddress() });
  await captureScreen(page, 'auth/role-choice');

  await pressButton(page, /I run a repair business/);
  await captureScreen(page, 'auth/invite-code');

  await fillField(page, 'Invite code', 'ABCD-EFGH');
  await pressButton(page, 'Join');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth/invite-code-wrong');
});
