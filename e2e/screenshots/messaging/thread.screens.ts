import {
  answerAlert,
  fillField,
  openTab,
  pressButton,
  selectSheetAction,
} from '../../support/actions';
import { test } from '../../support/fixtures';
import {
  attachPhotos,
  BUSINESS_LOGIN,
  BUSINESS_NAME,
  createLaptopOwner,
  openComposeRequest,
  sendMessage,
  sendRequest,
} from '../../support/messaging';
import { captureScreen } from '../captureScreen';

const LONG_TEXT = 'The screen flickers when the lid moves. '.repeat(50).trim();

test('thread of an owner', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Messages');
  await pressButton(page, /^Saffron Hill/);
  await page
    .getByRole('button', { name: 'Photo 2 of 2' })
    .locator('img')
    .waitFor();
  await captureScreen(page, 'messaging/thread-owner');

  await pressButton(page, 'Conversation options');
  await captureScreen(page, 'messaging/thread-menu');

  await pressButton(page, 'Contact details');
  await page.getByRole('switch').first().waitFor();
  await captureScreen(page, 'messaging/thread-sharing');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Road bike/);
  await page.context().setOffline(true);
  await sendMessage(page, 'Great, see you at 11.');
  await captureScreen(page, 'messaging/thread-offline');
});

test('thread of a business', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business', deny: ['camera'] });
  await pressButton(page, /^Road bike/);
  await page
    .getByRole('button', { name: 'Photo 2 of 2' })
    .locator('img')
    .waitFor();
  await captureScreen(page, 'messaging/thread-business');

  await attachPhotos(page, 1);
  await pressButton(page, 'Add photo');
  await selectSheetAction(page, 'Take a photo');
  await page.getByRole('button', { name: 'Open Settings' }).waitFor();
  await captureScreen(page, 'messaging/thread-camera-denied');

  await pressButton(page, 'Conversation options');
  await selectSheetAction(page, 'Report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await captureScreen(page, 'messaging/thread-report');
});

test('thread without a reply', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Messages');
  await pressButton(page, /^Awl & Last/);
  await page.getByRole('button', { name: 'Ask another shop' }).waitFor();
  await captureScreen(page, 'messaging/thread-no-reply');
});

test('long and blocked thread', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createLaptopOwner()).email });
  await openComposeRequest(page);
  await sendRequest(page, LONG_TEXT);
  await page.getByText(/· Sent$/).waitFor();
  await fillField(page, 'Message', `${LONG_TEXT} Thanks.`);
  await captureScreen(page, 'messaging/thread-long');

  await pressButton(page, 'Conversation options');
  await selectSheetAction(page, 'Block');
  await answerAlert(page, 'Block');
  await page.getByRole('button', { name: 'Unblock' }).waitFor();
  await captureScreen(page, 'messaging/thread-blocked');

  await page.getByLabel(/back$/i).click();
  await openTab(page, 'Find repair');
  await pressButton(page, new RegExp(`^${BUSINESS_NAME}`));
  await page.getByText(/this shop are blocked/).waitFor();
  await captureScreen(page, 'businesses/profile-blocked');
});

test('thread whose messages are not cached', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business' });
  await page.route('**/messages', () => {});
  await pressButton(page, /^Leather saddle bag/);
  await captureScreen(page, 'messaging/thread-loading');

  await page.getByLabel(/back$/i).click();
  await page.context().setOffline(true);
  await pressButton(page, /^Road bike/);
  await captureScreen(page, 'messaging/thread-offline-uncached');
});

test('thread of a deleted account', async ({ openDevice }) => {
  const owner = await createLaptopOwner();
  const ownerPage = await openDevice({ login: owner.email });
  await openComposeRequest(ownerPage);
  await sendRequest(ownerPage, 'The hinge is cracked');
  const page = await openDevice({ login: BUSINESS_LOGIN });
  await pressButton(page, new RegExp(`^Laptop · ${owner.displayName}`));
  await owner.api.DELETE('/account');
  await page.getByText(/This conversation is closed/).waitFor();
  await captureScreen(page, 'messaging/thread-closed');
});
