import { createEmailAddress, createOwner } from '../support/accounts';
import {
  answerAlert,
  fillField,
  openTab,
  pickCsvFile,
  pressButton,
} from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const CSV_LINES = [
  'Name,Category,Brand,Model,Bought,Price,Warranty until,Room',
  'Tablet,Computer,Samsung,Tab S9,01/03/2025,£499,01/03/2035,Study',
  'Leather jacket,Clothing,Belstaff,,05/11/2021,£650,,Hall',
  'Kettle,,Dualit,Classic,02/06/2022,a gift,,Kitchen',
  'Commuter bike,Bike,Ridgeback,Speed,09/04/2020,£420,09/04/2022,Shed',
];

test('owner settings', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/owner');

  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings/sign-out');
  await answerAlert(page, 'Cancel');

  await pressButton(page, 'About Fixfolio');
  await captureScreen(page, 'settings/about');
});

test('business settings', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business', deny: ['notifications'] });
  await openTab(page, 'Settings');
  await page.context().setOffline(true);
  await captureScreen(page, 'settings/business-offline-blocked');

  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'settings/delete-account-business-offline');
});

test('profile', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Settings');
  await pressButton(page, /^Sam/);
  await fillField(page, 'Phone number', '07400');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings/profile-invalid');
});

test('e-mail change', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Settings');
  await pressButton(page, /^E-mail address/);
  await captureScreen(page, 'settings/email');

  await fillField(page, 'New e-mail address', createEmailAddress());
  await pressButton(page, 'Next');
  await page.getByText(/6-digit code/).waitFor();
  await captureScreen(page, 'settings/email-code');

  await fillField(page, 'Code', '000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'settings/email-code-wrong');
});

test('import', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createOwner()).email });
  await pressButton(page, 'Import from a file');
  await captureScreen(page, 'settings/import');

  await pickCsvFile(page, ['1,2', '3,4']);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'settings/import-error');

  await pickCsvFile(page, CSV_LINES);
  await page.getByText('Day first').waitFor();
  await captureScreen(page, 'settings/import-date-order');

  await pressButton(page, /Day first/);
  await page.getByText('Ready to add').waitFor();
  await captureScreen(page, 'settings/import-preview');

  await page.route('**/api/imports/preview', () => {});
  await pickCsvFile(page, CSV_LINES);
  await page.getByText('Reading your file').waitFor();
  await captureScreen(page, 'settings/import-parsing');
});

test('import in progress', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createOwner()).email });
  const names = Array.from({ length: 600 }, (_, index) => `Book ${index + 1}`);
  await pressButton(page, 'Import from a file');
  await pickCsvFile(page, ['Name', ...names]);
  await page.getByText('Ready to add').waitFor();
  // Only the two storage transactions of the first batch report completion.
  await page.evaluate(() => {
    let transactionCount = 0;
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', {
      set(listener) {
        transactionCount += 1;
        if (transactionCount <= 2) {
          this.addEventListener('complete', listener);
        }
      },
    });
  });
  await pressButton(page, 'Import');
  await page.getByRole('progressbar', { name: 'Importing' }).waitFor();
  await captureScreen(page, 'settings/import-saving');
});

test('export', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Settings');
  await pressButton(page, 'Export');
  await captureScreen(page, 'settings/export');

  await page.route('**/inventory.csv', route => route.abort());
  await page.route('**/account.zip', () => {});
  await pressButton(page, /Items and warranties/);
  await pressButton(page, /Everything/);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'settings/export-failed-and-preparing');
});

test('account deletion', async ({ openDevice }) => {
  const page = await openDevice({ login: (await createOwner()).email });
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings/new-owner');

  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'settings/delete-account');

  await pressButton(page, 'Delete my account');
  await answerAlert(page, 'Delete');
  await page.getByText('E-mail me a code').waitFor();
  await captureScreen(page, 'auth/sign-in-after-deletion');
});
