import { createOwner } from '../../support/accounts';
import {
  fillField,
  openTab,
  pressButton,
  selectSheetAction,
} from '../../support/actions';
import { searchByPostcode } from '../../support/businesses';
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
  const row = businessPage.getByRole('button', { name: /^Convertible laptop/ });
  await row.waitFor();
  await captureScreen(businessPage, 'messaging/inbox-long-name');

  await row.click();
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

test('request that loads an earlier one', async ({ openDevice }) => {
  const owner = await createLaptopOwner();
  const firstPage = await openDevice({ login: owner.email });
  await openComposeRequest(firstPage);
  await sendRequest(firstPage, 'The hinge is cracked');
  await firstPage.getByText(/· Sent$/).waitFor();

  const page = await openDevice();
  await page.route(/\/messages/, () => {});
  await page.goto(`${process.env.PREVIEW_URL}/?login=${owner.email}`);
  await searchByPostcode(page, 'sw1a1aa', 'Computers');
  await openTab(page, 'Messages');
  await pressButton(page, /· Laptop/);
  await pressButton(page, 'Conversation options');
  await selectSheetAction(page, 'Ask another shop');
  await pressButton(page, /^Lambeth Logic Boards/);
  await pressButton(page, 'Message');
  await captureScreen(page, 'messaging/compose-loading');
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
