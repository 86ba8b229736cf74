import type { Page } from '@playwright/test';
import dayjs from 'dayjs';

import { createOwner } from './support/accounts';
import {
  fillField,
  pickPhotos,
  pressButton,
  selectSheetAction,
} from './support/actions';
import { expect, test } from './support/fixtures';

function getRow(page: Page, name: RegExp) {
  return page.getByRole('button', { name });
}

function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

test('a new owner sees the empty state and an Add button', async ({
  openDevice,
}) => {
  const { email } = await createOwner();

  const page = await openDevice({ login: email });

  await expect(page.getByText('Add your first item')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add', exact: true }),
  ).toBeVisible();
});

test('an added item appears with the badge None', async ({ openDevice }) => {
  const { email } = await createOwner();
  const page = await openDevice({ login: email });

  await pressButton(page, 'Add');
  await fillField(page, 'Name', 'Road bike');
  await page.getByRole('radio', { name: 'Bikes' }).click();
  await pressButton(page, 'Add date: Purchase date');
  await page.getByLabel('Purchase date', { exact: true }).fill('2024-03-01');
  await pressButton(page, 'Save');

  await expect(getRow(page, /^Road bike/)).toContainText('None');
});

test('the first error of a form scrolls into view', async ({ openDevice }) => {
  const { email } = await createOwner();
  const page = await openDevice({
    login: email,
    viewport: { width: 320, height: 568 },
  });
  await pressButton(page, 'Add');
  await fillField(page, 'Name', 'Road bike');
  await fillField(page, 'Condition notes', 'Gears slip');

  await pressButton(page, 'Save');

  await expect(page.getByText('Choose a category.')).toBeInViewport();
});

test('a 12-month warranty that started 11 months ago is Expiring', async ({
  openDevice,
}) => {
  const { email } = await createOwner({ items: [{ name: 'Laptop' }] });
  const page = await openDevice({ login: email });
  const deviceDate = await page.evaluate(() => new Date().toDateString());
  const startDate = dayjs(deviceDate)
    .subtract(11, 'month')
    .format('YYYY-MM-DD');

  await pressButton(page, /^Laptop/);
  await pressButton(page, 'Add warranty');
  await fillField(page, 'Provider', 'Lenovo');
  await page.getByLabel('Starts').fill(startDate);
  await fillField(page, 'Length in months', '12');
  await pressButton(page, 'Save');

  await expect(getRow(page, /^Lenovo/)).toContainText('Expiring');
});

test('a warranty that ends before it starts cannot be saved', async ({
  openDevice,
}) => {
  const { email } = await createOwner({
    items: [{ name: 'Laptop', purchaseDate: '2026-01-20' }],
  });
  const page = await openDevice({ login: email });

  await pressButton(page, /^Laptop/);
  await pressButton(page, 'Add warranty');
  await page.getByRole('radio', { name: 'End date' }).click();
  await page.getByLabel('Ends', { exact: true }).fill('2025-01-20');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toContainText(
    'The end date can’t be before the start date.',
  );
});

test('an offline edit is local until the device reconnects', async ({
  openDevice,
}) => {
  const { api, email } = await createOwner({ items: [{ name: 'Laptop' }] });
  const page = await openDevice({ login: email });
  await pressButton(page, /^Laptop/);
  await page.context().setOffline(true);

  await pressButton(page, 'Edit');
  await fillField(page, 'Model number', 'X13');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Local only')).toBeVisible();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Synced')).toBeVisible();
  const { data } = await api.GET('/sync', { params: { query: { cursor: 0 } } });
  expect(data?.items).toMatchObject([{ modelNumber: 'X13' }]);
});

test('the priority filter orders items as fix now, fix later, fine', async ({
  openDevice,
}) => {
  const { email } = await createOwner({
    items: [
      { name: 'Item A', fixPriority: 'fine' },
      { name: 'Item B', fixPriority: 'fix_now' },
      { name: 'Item C', fixPriority: 'fix_later' },
    ],
  });
  const page = await openDevice({ login: email });

  await pressButton(page, 'Priority');
  await selectSheetAction(page, 'All priorities');

  await expect(getRow(page, /^Item/)).toContainText([
    'Item B',
    'Item C',
    'Item A',
  ]);
});

test('a photo added on one device appears on a second device', async ({
  openDevice,
}) => {
  const { email } = await createOwner({ items: [{ name: 'Road bike' }] });
  const firstPage = await openDevice({ login: email });
  await pressButton(firstPage, /^Road bike/);
  await pressButton(firstPage, 'Add photos');
  const uploadPromise = firstPage.waitForResponse('**/photos');
  await pickPhotos(firstPage, ['dev/seed/pictures/bike.jpg']);
  await uploadPromise;

  const secondPage = await openDevice({ login: email });
  await pressButton(secondPage, /^Road bike/);

  const image = getRow(secondPage, /Condition · 1 of 1/).locator('img');
  await expect
    .poll(() =>
      image.evaluate((element: HTMLImageElement) => element.naturalWidth),
    )
    .toBeGreaterThan(0);
});
