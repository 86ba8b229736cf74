import { createEmailAddress } from './support/accounts';
import { pressButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

test('a mailed code leads a new account to Role choice', async ({
  openDevice,
}) => {
  const page = await openDevice();

  await signIn(page, createEmailAddress());

  await expect(page.getByText('I own items')).toBeVisible();
});

test('an owner stays signed in after a restart', async ({ openDevice }) => {
  const page = await openDevice({ login: createEmailAddress() });
  await pressButton(page, /I own items/);
  await page.getByText('Add your first item').waitFor();

  await page.reload();

  await expect(page.getByText('Add your first item')).toBeVisible();
});
