import { writeFile } from 'node:fs/promises';

import { type Page, test } from '@playwright/test';

import { fillField, openTab, pressButton } from './actions';
import { runServerProgram } from './processes';

function runCommand(...args: string[]): Promise<string> {
  return runServerProgram('fixfolio', args);
}

export async function importBusinesses(csvLines: string[]): Promise<void> {
  const filePath = test.info().outputPath('businesses.csv');
  await writeFile(filePath, csvLines.join('\n'));
  await runCommand('import-businesses', filePath);
}

export async function createInviteCode(businessName: string): Promise<string> {
  const lines = (await runCommand('list-businesses')).split('\n');
  const line = lines.find(text => text.includes(businessName)) ?? '';
  const [businessId = ''] = line.match(/[0-9a-f-]{36}/) ?? [];
  const output = await runCommand('create-invite', businessId);
  return output.slice(output.lastIndexOf('\n') + 1);
}

/** For a device that has not searched yet. */
export async function searchByPostcode(
  page: Page,
  postcode: string,
  category: string,
): Promise<void> {
  await openTab(page, 'Find repair');
  await fillField(page, 'Postcode', postcode);
  await pressButton(page, 'Search');
  await page.getByRole('radio', { name: category }).click();
}
