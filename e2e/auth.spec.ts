import { createEmailAddress, readCode } from './support/accounts';
import { fillField, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('a mailed code leads a new account to Role choice', async ({
  openDevice,
}) => {
  const email = createEmailAddress();
  const page = await openDevice();

  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'E-mail me a code');
  await page.getByText('Check your e-mail').waitFor();
  await fillField(page, 'Code', await readCode(email));

  await expect(page.getByText('I own items')).toBeVisible();
});

test('an owner stays signed in after a restart', async ({ openDevice }) => {
  const page = await openDevice({ login: createEmailAddress() });
  await pressButton(page, /I own items/);
  await page.getByText('Add your first item').waitFor();

  await page.reload();

  await expect(page.getByText('Add your first item')).toBeVisible();
});
