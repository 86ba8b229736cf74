import { expect, type FileChooser, type Page } from '@playwright/test';

import { receiveMailedCode } from '@dev/testLogins';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** A string must equal the button's whole accessible name. */
export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(
  page: Page,
  name: string,
  value: string,
): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(value);
}

/** Presses the button that opens the document picker, and picks `files`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(files);
}

export async function pickCsvFile(page: Page, lines: string[]): Promise<void> {
  await pickFiles(page, /^Choose (a|another) file/, {
    name: 'belongings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  });
}

export async function answerAlert(page: Page, name: string): Promise<void> {
  await page.getByRole('alertdialog').getByRole('button', { name }).click();
}

export async function signIn(page: Page, email: string): Promise<void> {
  await fillField(page, 'E-mail address', email);
  const code = await receiveMailedCode(
    process.env.PREVIEW_MAIL_URL,
    email,
    () => pressButton(page, 'E-mail me a code'),
  );
  await page.getByText('Check your e-mail').waitFor();
  await fillField(page, 'Code', code);
}

/** The action sheet ignores a press while it slides in, so the press repeats until it closes. */
export async function selectSheetAction(
  page: Page,
  name: string,
): Promise<void> {
  const action = page.getByRole('dialog').getByRole('button', { name });
  await action.waitFor();
  await expect(async () => {
    if (await action.isVisible()) {
      await action.click({ timeout: 2_000 });
    }
    await expect(action).toBeHidden({ timeout: 1_000 });
  }).toPass({ timeout: 30_000 });
}

/** Picks `paths` from the photo source sheet, which must be open. */
export async function pickPhotos(page: Page, paths: string[]): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await selectSheetAction(page, 'Choose from library');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(paths);
}
