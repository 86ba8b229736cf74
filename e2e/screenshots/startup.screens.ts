import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const STORAGE_DATABASE_NAME = 'owner/values';

test('storage that is still loading', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.addInitScript(databaseName => {
    const openDatabase = indexedDB.open.bind(indexedDB);
    indexedDB.open = name => (name === databaseName ? {} : openDatabase(name));
  }, STORAGE_DATABASE_NAME);
  await page.reload();
  await page.locator('svg').waitFor();
  await captureScreen(page, 'startup/launch');
});

test('storage that cannot be read', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.addInitScript(() => {
    IDBObjectStore.prototype.get = () => {
      throw new DOMException('Storage is unreadable', 'UnknownError');
    };
  });
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'startup/error');
});
