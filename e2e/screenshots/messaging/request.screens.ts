import { createOwner } from '../../support/accounts';
import { fillField, pressButton } from '../../support/actions';
import { test } from '../../support/fixtures';
import {
  attachPhotos,
  BUSINESS_LOGIN,
  createLaptopOwner,
  openComposeRequest,
  sendMessage,
  sendRequest,
} from '../../support/messaging';
import { captureScreen } from '../captureScreen';

const LONG_ITEM_NAME =
  'Convertible laptop 21F2001EUK21F2001EUK21F2001EUK21F2001EUK with docking station';

test('compose request', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openComposeRequest(page);
  await fillField(
    page,
    'Notes',
    'It started last week, after a train journey.',
  );
  await attachPhotos(page, 2);
  await captureScreen(page, 'messaging/compose');

  await pressButton(page, /Bought/);
  await captureScreen(page, 'messaging/item-picker');

  await page.getByRole('searchbox').fill('kettle');
  await captureScreen(page, 'messaging/item-picker-no-match');
});

test('incomplete request', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createOwner()).email });
  await openComposeRequest(page);
  await page.getByRole('switch', { name: 'Share my e-mail' }).click();
  await page.getByRole('switch', { name: 'Share my phone' }).click();
  await pressButton(page, 'Send');
  await captureScreen(page, 'messaging/compose-errors');
});

test('request about an item with a long name', async ({ openDevice }) => {
  const owner = await createOwner({
    items: [{ name: LONG_ITEM_NAME, category: 'computer', brand: 'Lenovo' }],
  });
  const page = await openDevice({ login: owner.email });
  await openComposeRequest(page);
  await captureScreen(page, 'messaging/compose-long-name');

  await sendRequest(page, 'The hinge is cracked');
  const businessPage = await openDevice({ login: BUSINESS_LOGIN });
  await businessPage.getByText(LONG_ITEM_NAME).waitFor();
  await captureScreen(businessPage, 'messaging/inbox-long-name');

  await businessPage.getByText(LONG_ITEM_NAME).click();
  await businessPage.getByLabel('Customer: The hinge').waitFor();
  await captureScreen(businessPage, 'messaging/thread-long-name');
});

test('unsent request', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createLaptopOwner()).email });
  await openComposeRequest(page);
  await page.context().setOffline(true);
  await attachPhotos(page, 6);
  await pressButton(page, 'Add photo');
  await captureScreen(page, 'messaging/compose-offline-photo-limit');

  await pressButton(page, 'Remove photo 6');
  await sendRequest(page, 'The hinge is cracked');
  await captureScreen(page, 'messaging/request-queued');

  await page.route('**/photos', () => {});
  await page.context().setOffline(false);
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  await captureScreen(page, 'messaging/request-uploading');
});

test('refused request', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createLaptopOwner()).email });
  await openComposeRequest(page);
  const code = 'business_not_accepting_messages';
  await page.route(/\/threads\/[\w-]{36}$/, route =>
    route.fulfill({ status: 409, json: { code, detail: code } }),
  );
  await sendRequest(page, 'The hinge is cracked');
  await sendMessage(page, 'I can drop it off tomorrow.');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'messaging/request-failed');
});
