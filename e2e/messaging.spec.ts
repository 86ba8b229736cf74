import { openTab, pressButton, selectSheetAction } from './support/actions';
import { expect, test } from './support/fixtures';
import {
  attachPhotos,
  BUSINESS_LOGIN,
  BUSINESS_NAME,
  createLaptopOwner,
  openComposeRequest,
  sendMessage,
  sendNumberedMessages,
  sendRequest,
} from './support/messaging';

const DELIVERY_TIMEOUT_MS = 5000;

test('a request is prefilled with the name and model of the item', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const page = await openDevice({ login: owner.email });

  await openComposeRequest(page);

  await expect(page.getByRole('button', { name: /^Laptop/ })).toContainText(
    'X13',
  );
});

test('a request with sharing off shows the business no contact details', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const ownerPage = await openDevice({ login: owner.email });
  await openComposeRequest(ownerPage);
  await sendRequest(ownerPage, 'The screen flickers');

  const businessPage = await openDevice({ login: BUSINESS_LOGIN });
  await pressButton(businessPage, new RegExp(`^Laptop · ${owner.displayName}`));

  await expect(businessPage.getByText('Lenovo · X13')).toBeVisible();
  await expect(businessPage.locator('body')).not.toContainText(
    /7400|@example\.com|PF-4K2L9/,
  );
});

test('a request reaches the inbox within 5 seconds and the reply reaches the owner', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const businessPage = await openDevice({ login: BUSINESS_LOGIN });
  const ownerPage = await openDevice({ login: owner.email });
  await openComposeRequest(ownerPage);

  await sendRequest(ownerPage, 'The screen flickers');
  await businessPage
    .getByRole('button', { name: `Laptop · ${owner.displayName}, 1 unread` })
    .click({ timeout: DELIVERY_TIMEOUT_MS });
  await sendMessage(businessPage, 'Bring it in today.');

  await expect(
    ownerPage.getByLabel(`${BUSINESS_NAME}: Bring it in today.`),
  ).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
});

test('going back from a sent request shows it in Messages', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const page = await openDevice({ login: owner.email });
  await openComposeRequest(page);
  await sendRequest(page, 'The screen flickers');

  await page.getByLabel(/back$/i).click();

  await expect(page.getByText('You: The screen flickers')).toBeVisible();
});

test('a seventh photo is refused with a limit notice', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const page = await openDevice({ login: owner.email });
  await openComposeRequest(page);
  await attachPhotos(page, 6);

  await pressButton(page, 'Add photo');

  await expect(page.getByRole('alert')).toContainText(
    'A message can have up to 6 photos.',
  );
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(
    6,
  );
});

test('a request with photos sent offline arrives after reconnecting', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const ownerPage = await openDevice({ login: owner.email });
  await openComposeRequest(ownerPage);
  await ownerPage.context().setOffline(true);
  await attachPhotos(ownerPage, 2);
  await sendRequest(ownerPage, 'The hinge is cracked');
  await ownerPage.getByText('Waiting for a connection').waitFor();

  await ownerPage.context().setOffline(false);
  const businessPage = await openDevice({ login: BUSINESS_LOGIN });
  await pressButton(businessPage, new RegExp(`^Laptop · ${owner.displayName}`));

  await expect(
    businessPage.getByLabel(`${owner.displayName}: The hinge is cracked`),
  ).toBeVisible();
  await expect(
    businessPage.getByRole('button', { name: /^Photo \d of 2/ }).locator('img'),
  ).toHaveCount(2);
});

test('asking another business sends the same text and photo', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const page = await openDevice({ login: owner.email });
  await openComposeRequest(page);
  await attachPhotos(page, 1);
  await sendRequest(page, 'The hinge is cracked');

  await pressButton(page, 'Conversation options');
  await selectSheetAction(page, 'Ask another shop');
  await pressButton(page, /^Lambeth Logic Boards/);
  await pressButton(page, 'Message');
  await pressButton(page, 'Send');

  await expect
    .poll(async () => (await owner.api.GET('/threads')).data.threads[0])
    .toMatchObject({
      businessName: 'Lambeth Logic Boards',
      lastMessage: {
        body: 'The hinge is cracked',
        photoIds: [expect.any(String)],
      },
    });
});

test('a long thread opens at its end and loads older messages on scroll', async ({
  openDevice,
}) => {
  const owner = await createLaptopOwner();
  const firstPage = await openDevice({ login: owner.email });
  await openComposeRequest(firstPage);
  await sendRequest(firstPage, 'The hinge is cracked');
  await firstPage.getByText(/· Sent$/).waitFor();
  await firstPage.close();
  await sendNumberedMessages(owner, 60);
  const page = await openDevice({ login: owner.email });
  await openTab(page, 'Messages');
  await pressButton(page, new RegExp(`^${BUSINESS_NAME}`));
  const lastMessage = page.getByLabel('You: Message 60', { exact: true });
  await expect(lastMessage).toBeInViewport();

  await lastMessage.hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(page.getByLabel('You: The hinge is cracked')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
});
