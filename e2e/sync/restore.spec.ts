import { expect, test } from '@playwright/test';

import { saveItem } from '@app/data/inventory/edits';
import { deleteRecord } from '@app/data/inventory/localChanges';
import type { Item } from '@app/domain/records';
import { buildItem } from '@test/factories/records';

import { createOwner } from '../support/accounts';
import { runServerProgram } from '../support/processes';
import { type Device, startDevice, syncInOrder } from './device';

const item = buildItem({ name: 'In the backup' });

let owner: Awaited<ReturnType<typeof createOwner>>;
let device: Device;

/**
 * Leaves the owner with only `items`, restarted revisions and a new epoch.
 * `fixfolio reset-sync-epoch` would also affect the accounts of parallel tests.
 */
async function restoreBackup(items: Item[]) {
  await runServerProgram('python', [
    'e2e/sync/erase_inventory.py',
    owner.user.id,
  ]);
  await owner.api.PUT('/sync', { body: { items } });
}

async function getServerItemNames() {
  const { data } = await owner.api.GET('/sync');
  return data.items.map(({ name }) => name).sort();
}

test.beforeEach(async () => {
  owner = await createOwner({ items: [item] });
  device = await startDevice(owner);
  await syncInOrder(device);
});

test.afterEach(() => device.stop());

test('a device pushes the changes that a restored backup lacks', async () => {
  await device.dispatch(saveItem({ item: buildItem({ name: 'Added' }) }));
  await device.dispatch(saveItem({ item: { ...item, name: 'Edited' } }));
  await syncInOrder(device);
  await restoreBackup([item]);

  await syncInOrder(device);

  expect(await getServerItemNames()).toEqual(['Added', 'Edited']);
});

test('a device repeats a deletion that a restored backup lacks', async () => {
  await device.dispatch(deleteRecord(item));
  await syncInOrder(device);
  await restoreBackup([item]);

  await syncInOrder(device);

  expect(await getServerItemNames()).toEqual([]);
});

test('a device pulls a restored record whose revision its old cursor had passed', async () => {
  const unseenItem = buildItem();
  await restoreBackup([unseenItem]);

  await syncInOrder(device);

  expect(device.getRecords().map(({ id }) => id)).toContain(unseenItem.id);
});
