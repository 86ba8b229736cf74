import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createOwner } from '../support/accounts';
import { fillField, openTab, pickFiles, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME =
  'Grandad’s hand-built steel touring bicycle with the original leather saddle, red';

async function scrollToHeading(page: Page, name: string) {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate(element => element.scrollIntoView());
}

test('inventory', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.getByRole('searchbox').waitFor();
  await captureScreen(page, 'inventory/list');

  // An action sheet keeps the colour scheme in which it was opened.
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, 'Priority');
  await captureScreen(page, 'inventory/list-priority-sheet');

  await pressButton(page, 'Fix now');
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

test('new item', async ({ openDevice }) => {
  const { email } = await createOwner();
  const page = await openDevice({ login: email, deny: ['camera'] });
  await page.getByText('Add your first item').waitFor();
  await captureScreen(page, 'inventory/list-empty');

  await pressButton(page, 'Add');
  await pressButton(page, 'Save');
  await captureScreen(page, 'inventory/item-form-errors');

  await pressButton(page, 'Add photo');
  await pressButton(page, 'Take a photo');
  await page.getByText('Open Settings').waitFor();
  await scrollToHeading(page, 'Photos');
  await captureScreen(page, 'inventory/item-form-camera-denied');
});

test('item detail', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Laptop/);
  await captureScreen(page, 'inventory/detail');

  await pressButton(page, 'Edit');
  await captureScreen(page, 'inventory/item-form');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Condition · 1/);
  await pressButton(page, 'Next photo');
  await captureScreen(page, 'inventory/photo-viewer');
});

test('photos that are not downloaded', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.getByRole('searchbox').waitFor();
  await page.context().setOffline(true);
  await pressButton(page, /^Walking boots/);
  await captureScreen(page, 'inventory/detail-offline');

  await pressButton(page, /^Condition · 1/);
  await captureScreen(page, 'inventory/photo-viewer-error');
});

test('warranty form', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Road bike/);
  await pressButton(page, 'Add warranty');
  await fillField(page, 'Length in months', '120');
  await captureScreen(page, 'inventory/warranty-form');

  await page.getByRole('radio', { name: 'End date' }).click();
  await pressButton(page, 'Add date: Ends');
  await page.getByLabel('Ends', { exact: true }).fill('2020-01-20');
  await pressButton(page, 'Attach the item’s photo 1');
  await pressButton(page, 'Save');
  await captureScreen(page, 'inventory/warranty-form-error');
});

test('repairs', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Road bike/);
  await scrollToHeading(page, 'Warranties');
  await captureScreen(page, 'inventory/detail-history');

  await pressButton(page, 'Log repair');
  await fillField(page, 'What was done', 'Chain and cassette replaced');
  await fillField(page, 'Repaired by', 'Cycles');
  await page.getByRole('button', { name: /^Saffron Hill/ }).waitFor();
  await captureScreen(page, 'inventory/repair-form');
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
  await pickFiles(
    page,
    'Choose from library',
    Array(20).fill('dev/seed/pictures/bike.jpg'),
  );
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

test('1,000 items and deletion', async ({ openDevice }) => {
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

  await page.getByRole('searchbox').fill('spare 500');
  await pressButton(page, /^Spare Tool 500/);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete item');
  await captureScreen(page, 'inventory/item-form-delete');

  await pressButton(page, 'Delete');
  await page.getByText('Item deleted').waitFor();
  await captureScreen(page, 'inventory/list-after-deletion');
});

test('sync status', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, 'Sync status: Everything is synced');
  await captureScreen(page, 'inventory/sync');

  await page.context().setOffline(true);
  await captureScreen(page, 'inventory/sync-offline');
});
