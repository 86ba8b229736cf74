import { createOwner } from '../../support/accounts';
import { openTab, pressButton } from '../../support/actions';
import { test } from '../../support/fixtures';
import { sendMessage } from '../../support/messaging';
import { captureScreen } from '../captureScreen';

const THREAD_LIST_URL = /\/threads(\?|$)/;

test('messages', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: /^Saffron Hill/ }).waitFor();
  await captureScreen(page, 'messaging/messages');

  await pressButton(page, /^Holborn/);
  await page.getByText(/^Most likely the panel/).waitFor();
  await page.context().setOffline(true);
  await sendMessage(page, 'They’re sending an engineer on Monday.');
  await page.getByLabel(/back$/i).click();
  await captureScreen(page, 'messaging/messages-offline');
});

test('inbox', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business' });
  await page.getByRole('button', { name: /^Road bike/ }).waitFor();
  await captureScreen(page, 'messaging/inbox');

  await page.getByRole('radio', { name: 'Unread' }).click();
  await captureScreen(page, 'messaging/inbox-unread');
});

test('inbox without unread messages', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business' });
  await page.route(/unreadOnly=true/, route =>
    route.fulfill({ json: { threads: [], nextCursor: null } }),
  );
  await page.getByRole('radio', { name: 'Unread' }).click();
  await page.getByText('You’re all caught up').waitFor();
  await captureScreen(page, 'messaging/inbox-no-unread');
});

test('empty inbox', async ({ openDevice }) => {
  const page = await openDevice({ login: 'borough-spokes@example.com' });
  await page.getByText('No requests yet').waitFor();
  await captureScreen(page, 'messaging/inbox-empty');
});

test('empty messages', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createOwner()).email });
  await openTab(page, 'Messages');
  await page.getByText('No messages yet').waitFor();
  await captureScreen(page, 'messaging/messages-empty');
});

test('inbox that has never loaded', async ({ openDevice }) => {
  const page = await openDevice();
  await page.route(THREAD_LIST_URL, () => {});
  await page.goto(`${process.env.PREVIEW_URL}/?login=business`);
  await page.getByRole('heading', { name: 'Inbox' }).waitFor();
  await captureScreen(page, 'messaging/inbox-loading');

  await page.route(THREAD_LIST_URL, route => route.fulfill({ status: 500 }));
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'messaging/inbox-error');
});
