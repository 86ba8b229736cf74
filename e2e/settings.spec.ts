import { createOwner } from './support/accounts';
import {
  answerAlert,
  openTab,
  pickCsvFile,
  pickFiles,
  pressButton,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

test('signing out returns to Sign-in', async ({ openDevice }) => {
  const { email } = await createOwner();
  const page = await openDevice({ login: email });

  await openTab(page, 'Settings');
  await pressButton(page, 'Sign out');
  await answerAlert(page, 'Sign out');

  await expect(page.getByText('E-mail me a code')).toBeVisible();
});

test('a deleted account starts empty at the next sign-in', async ({
  openDevice,
}) => {
  const { email } = await createOwner({ items: [{ name: 'Laptop' }] });
  const page = await openDevice({ login: email });
  await page.getByText('Laptop').waitFor();

  await openTab(page, 'Settings');
  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete my account');
  await answerAlert(page, 'Delete');
  await signIn(page, email);
  await pressButton(page, /I own items/);

  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('an imported spreadsheet appears in Inventory with its warranty', async ({
  openDevice,
}) => {
  const { email } = await createOwner();
  const page = await openDevice({ login: email });

  await pressButton(page, 'Import from a file');
  await pickCsvFile(page, [
    'Name;Bought;Warranty until',
    'Kettle;01/03/2020;01/03/2021',
  ]);
  await pressButton(page, /Day first/);
  await pressButton(page, 'Import');

  await expect(page.getByRole('button', { name: /Kettle/ })).toContainText(
    'Expired',
  );
});

test('an exported spreadsheet imports into another account', async ({
  openDevice,
}, testInfo) => {
  const exporter = await createOwner({ items: [{ name: '=1+1' }] });
  const importer = await createOwner();
  const exporterPage = await openDevice({ login: exporter.email });
  const importerPage = await openDevice({ login: importer.email });
  const exportPath = testInfo.outputPath('export.csv');

  await openTab(exporterPage, 'Settings');
  await pressButton(exporterPage, 'Export');
  const downloadPromise = exporterPage.waitForEvent('download');
  await pressButton(exporterPage, /Items and warranties/);
  await (await downloadPromise).saveAs(exportPath);
  await pressButton(importerPage, 'Import from a file');
  await pickFiles(importerPage, 'Choose a file', exportPath);
  await pressButton(importerPage, 'Import');

  await expect(
    importerPage.getByRole('button', { name: /^=1\+1/ }),
  ).toBeVisible();
});
