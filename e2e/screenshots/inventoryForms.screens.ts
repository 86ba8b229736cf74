import { createOwner } from '../support/accounts';
import { fillField, pressButton, selectSheetAction } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';
import { scrollToHeading } from './scrollToHeading';

test('new item', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner', deny: ['camera'] });
  await pressButton(page, 'Add item');
  await captureScreen(page, 'inventory/item-form-new');

  await pressButton(page, 'Add receipt');
  await selectSheetAction(page, 'Take a photo');
  await page.getByText('Open Settings').waitFor();
  await scrollToHeading(page, 'Receipts');
  await captureScreen(page, 'inventory/item-form-camera-denied');

  await fillField(page, 'Price', 'abc');
  await pressButton(page, 'Save');
  await captureScreen(page, 'inventory/item-form-errors');

  await pressButton(page, 'Cancel');
  await captureScreen(page, 'inventory/item-form-discard');
});

test('edited item', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Laptop/);
  await pressButton(page, 'Edit');
  await captureScreen(page, 'inventory/item-form');

  await scrollToHeading(page, 'Purchase');
  await captureScreen(page, 'inventory/item-form-purchase');

  await pressButton(page, 'Delete item');
  await captureScreen(page, 'inventory/item-form-delete');
});

test('item deleted on another device', async ({ openDevice }) => {
  const { api, email, items } = await createOwner({
    items: [{ name: 'Kettle' }],
  });
  const page = await openDevice({ login: email });
  await pressButton(page, /^Kettle/);
  await page.context().setOffline(true);
  await pressButton(page, 'Edit');
  await api.PUT('/sync', {
    body: { deletions: [{ type: 'item', id: items[0].id }] },
  });
  await page.context().setOffline(false);
  await page.getByText(/deleted on another device/).waitFor();
  await captureScreen(page, 'inventory/item-form-deleted-remotely');

  await pressButton(page, 'Cancel');
  await page.getByText('Item deleted').waitFor();
  await captureScreen(page, 'inventory/list-after-deletion');
});

test('new warranty', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Road bike/);
  await pressButton(page, 'Add warranty');
  await fillField(page, 'Length in months', '120');
  await fillField(page, 'What it covers', 'Frame and fork');
  await captureScreen(page, 'inventory/warranty-form');

  await page.getByRole('radio', { name: 'Lifetime' }).click();
  await pressButton(page, 'Attach the item’s photo 1');
  await captureScreen(page, 'inventory/warranty-form-lifetime');

  await page.getByRole('radio', { name: 'End date' }).click();
  await page.getByLabel('Ends', { exact: true }).fill('2020-01-20');
  await pressButton(page, 'Save');
  await captureScreen(page, 'inventory/warranty-form-error');
});

test('reminder without notifications', async ({ openDevice }) => {
  const { email } = await createOwner({
    items: [{ name: 'Kettle', brand: 'Dualit' }],
  });
  const page = await openDevice({ login: email, deny: ['notifications'] });
  await pressButton(page, /^Kettle/);
  await pressButton(page, 'Add warranty');
  await pressButton(page, 'Save');
  await pressButton(page, /^Dualit/);
  await page.getByText('Open Settings').waitFor();
  await scrollToHeading(page, 'Receipt');
  await captureScreen(page, 'inventory/warranty-form-notifications-denied');
});

test('new repair', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Road bike/);
  await pressButton(page, 'Log repair');
  await fillField(page, 'Cost (GBP)', 'abc');
  await pressButton(page, 'Save');
  await captureScreen(page, 'inventory/repair-form-errors');

  await fillField(page, 'What was done', 'Chain and cassette replaced');
  await fillField(page, 'Cost (GBP)', '64.50');
  await fillField(page, 'Repaired by', 'Cycles');
  await page.getByRole('button', { name: /^Saffron Hill/ }).waitFor();
  await captureScreen(page, 'inventory/repair-form');

  // Offline, so that the repair does not reach the seeded account.
  await page.context().setOffline(true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'inventory/repair-form-mark-as-fine');

  await pressButton(page, 'Mark as fine');
  await scrollToHeading(page, 'Repairs');
  await captureScreen(page, 'inventory/detail-unsynced-repair');
});

test('item that cannot be stored', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await pressButton(page, /^Laptop/);
  await pressButton(page, 'Edit');
  await fillField(page, 'Name', 'Work laptop');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Save');
  await page.getByText(/Free up some space/).waitFor();
  await captureScreen(page, 'inventory/item-form-storage-full');
});
