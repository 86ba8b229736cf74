import type { Page } from '@playwright/test';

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

/** Presses the button that opens the photo or document picker, and picks `paths`. */
export async function pickFiles(
  page: Page,
  buttonName: string | RegExp,
  paths: string[],
): Promise<void> {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(paths);
}
