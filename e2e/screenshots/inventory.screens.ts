import { randomUUID } from 'node:crypto';

import { createOwner } from '../support/accounts';
import {
  fillField,
  openTab,
  pickPhotos,
  pressButton,
  selectSheetAction,
} from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';

const LONG_NAME =
  'Grandad’s hand-built steel touring bicycle with the original leather saddle, red';
const LONG_TEXT = 'Heating element, lid hinge and flex. '.repeat(54);

test('inventory', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'inventory/list');

  await pressButton(page, 'Priority');
  await captureScreen(page, 'inventory/list-priority-sheet');

  // An action sheet keeps the colour scheme in which it was opened.
  await selectSheetAction(page, 'Cancel');
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, 'Priority');
  await captureScreen(page, 'inventory/list-priority-sheet-dark');

  await selectSheetAction(page, 'Fix now');
  await page.context().setOffline(true);
  await captureScreen(page, 'inventory/list-filtered-offline');

  await page.getByRole('searchbox').fill('kettle');
  await captureScreen(page, 'inventory/list-no-match');
});

test('first sync', async ({ openDevice }) => {
  const { email } = await createOwner();
  const page = await openDevice();
  await page.route('**/sync?*', () => {});
  await page.goto(`${process.env.PREVIEW_URL}/?login=${email}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'inventory/list-loading');

  await page.route('**/sync?*', route => route.abort());
  await page.reload();
  await page.getByText('Your items haven’t loaded yet').waitFor();
  await captureScreen(page, 'inventory/list-error');
});

test('empty inventory', async ({ openDevice }) => {
  const { email } = await createOwner();
  const page = await openDevice({ login: email });
  await page.getByText('Add your first item').waitFor();
  await captureScreen(page, 'inventory/list-empty');
});

test('item detail', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Laptop/);
  await captureScreen(page, 'inventory/detail');

  await pressButton(page, /Condition · 1/);
  await pressButton(page, 'Next photo');
  await captureScreen(page, 'inventory/photo-viewer');
});

test('photos that are not downloaded', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.getByRole('searchbox').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, /^Walking boots/);
  await captureScreen(page, 'inventory/detail-offline');

  await pressButton(page, /Condition · 1/);
  await captureScreen(page, 'inventory/photo-viewer-error');
});

test('item history', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Road bike/);
  await scrollToHeading(page, 'Warranties');
  await captureScreen(page, 'inventory/detail-history');
});

test('long content and failed uploads', async ({ openDevice }) => {
  test.slow();
  const { email } = await createOwner({
    items: [
      {
        name: LONG_NAME,
        category: 'bike',
        brand: 'Mercian Cycles of Derby',
        modelNumber: 'King of Mercia Touring 531',
      },
    ],
  });
  const page = await openDevice({ login: email });
  await page.route('**/photos', route =>
    route.fulfill({
      status: 413,
      json: { code: 'photo_quota_exceeded', detail: '' },
    }),
  );
  await pressButton(page, /^Grandad/);
  await captureScreen(page, 'inventory/detail-without-history');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Add photo');
  await pickPhotos(page, Array(20).fill('dev/seed/pictures/bike.jpg'));
  await page
    .getByRole('button', { name: 'Photo 20 of 20' })
    .waitFor({ timeout: 90_000 });
  await pressButton(page, 'Add photo');
  await scrollToHeading(page, 'Photos');
  await captureScreen(page, 'inventory/item-form-photo-limit');

  await pressButton(page, 'Save');
  await page.getByText(/A photo didn’t upload/).waitFor();
  await captureScreen(page, 'inventory/detail-upload-failed');

  await pressButton(page, 'Edit');
  await scrollToHeading(page, 'Photos');
  await captureScreen(page, 'inventory/item-form-upload-failed');

  await pressButton(page, 'Cancel');
  await openTab(page, 'Inventory');
  await captureScreen(page, 'inventory/list-long-name');

  await pressButton(page, /^Sync status/);
  await captureScreen(page, 'inventory/sync-failed');
});

test('long warranty and repair', async ({ openDevice }) => {
  const { email } = await createOwner({ items: [{ name: 'Kettle' }] });
  const page = await openDevice({ login: email });
  await pressButton(page, /^Kettle/);
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Fix later' }).click();
  await pressButton(page, 'Add warranty');
  await fillField(page, 'Provider', LONG_NAME);
  await fillField(page, 'What it covers', LONG_TEXT);
  await pressButton(page, 'Save');
  await pressButton(page, 'Log repair');
  await fillField(page, 'What was done', LONG_TEXT);
  await page.getByRole('radio', { name: 'Partly fixed' }).click();
  await pressButton(page, 'Save');
  await scrollToHeading(page, 'Warranties');
  await captureScreen(page, 'inventory/detail-long-history');

  await openTab(page, 'Inventory');
  await captureScreen(page, 'inventory/list-unsynced');
});

test('1,000 items', async ({ openDevice }) => {
  const items = Array.from({ length: 500 }, (_, index) => ({
    name: `Tool ${index + 1}`,
  }));
  const { api, email, items: records } = await createOwner({ items });
  await api.PUT('/sync', {
    body: {
      items: records.map(record => ({
        ...record,
        id: randomUUID(),
        name: `Spare ${record.name}`,
      })),
    },
  });
  const page = await openDevice({ login: email });
  await page.getByText('1,000').waitFor();
  await captureScreen(page, 'inventory/list-1000-items');
});

test('sync status', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, 'Sync status: Everything is synced');
  await captureScreen(page, 'inventory/sync');

  await page.route('**/sync?*', () => {});
  await pressButton(page, 'Sync now');
  await captureScreen(page, 'inventory/sync-in-progress');

  await page.context().setOffline(true);
  await captureScreen(page, 'inventory/sync-offline');
});
