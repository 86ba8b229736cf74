import type { Page } from '@playwright/test';

import { createOwner } from '../support/accounts';
import { fillField, openTab, pressButton } from '../support/actions';
import { importBusinesses, searchByPostcode } from '../support/businesses';
import { test } from '../support/fixtures';
import { captureScreen } from './captureScreen';

const SEARCH_URL = /\/businesses\?/;
const DETAIL_URL = /\/businesses\/[0-9a-f-]{36}$/;
const STALE_AGE_MS = 10 * 60_000;
const LONG_NAME =
  'The Old Town Bicycle, Tricycle and Cargo Trailer Repair Co-operative (Reading)';

async function chooseCategory(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

test('origin prompt', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await openTab(page, 'Find repair');
  await page.getByText('Find a shop near you').waitFor();
  await captureScreen(page, 'businesses/origin');
});

test('location blocked', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner', deny: ['location'] });
  await openTab(page, 'Find repair');
  await fillField(page, 'Postcode', 'ZZ9 9ZZ');
  await pressButton(page, 'Search');
  await page.getByText('We don’t know that postcode.').waitFor();
  await captureScreen(page, 'businesses/origin-blocked');
});

test('results', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await searchByPostcode(page, 'WC2A 3BP', 'Bikes');
  await pressButton(page, 'Map pin: Borough Spokes');
  await captureScreen(page, 'businesses/results');

  await page.context().setOffline(true);
  await page.getByText('You’re offline. Updated').waitFor();
  await captureScreen(page, 'businesses/results-offline');

  await chooseCategory(page, 'Phones');
  await captureScreen(page, 'businesses/results-offline-uncached');

  await pressButton(page, /Change search/);
  await captureScreen(page, 'businesses/search-options');
});

test('failed refetch', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await searchByPostcode(page, 'WC2A 3BP', 'Bikes');
  await page.getByRole('button', { name: /^Saffron Hill/ }).waitFor();
  await page.route(SEARCH_URL, route => route.abort());
  await page.clock.setSystemTime(Date.now() + STALE_AGE_MS);
  await chooseCategory(page, 'Computers');
  await page.getByText('Couldn’t update').waitFor();
  await captureScreen(page, 'businesses/results-refetch-failed');
});

test('failed next page', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.route(SEARCH_URL, async route => {
    const body = await (await route.fetch()).json();
    const businesses = body.businesses.slice(0, 1);
    await route.fulfill({ json: { ...body, businesses, nextCursor: 'next' } });
  });
  await page.route(/cursor=next/, route => route.abort());
  await searchByPostcode(page, 'WC2A 3BP', 'Bikes');
  await page.getByText('Couldn’t load more').waitFor();
  await captureScreen(page, 'businesses/results-next-page-failed');
});

test('revoked location permission', async ({ openDevice }) => {
  const page = await openDevice({
    login: 'owner',
    permissions: ['geolocation'],
    geolocation: { latitude: 51.515, longitude: -0.117 },
  });
  await openTab(page, 'Find repair');
  await pressButton(page, 'Use my location');
  await page.getByRole('heading', { name: 'Nearby' }).waitFor();
  await page.context().clearPermissions();
  await page.reload();
  await openTab(page, 'Find repair');
  await page.getByText('where you last searched').waitFor();
  await captureScreen(page, 'businesses/results-location-unavailable');
});

test('no results', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await searchByPostcode(page, 'IV27 4HP', 'Game consoles');
  await page.getByText('Nothing within 25 km').waitFor();
  await captureScreen(page, 'businesses/results-empty');

  await page.route(SEARCH_URL, () => {});
  await chooseCategory(page, 'Bikes');
  await captureScreen(page, 'businesses/results-loading');

  await page.route(SEARCH_URL, route => route.abort());
  await chooseCategory(page, 'Phones');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'businesses/results-error');
});

test('item of category other', async ({ openDevice }) => {
  const owner = await createOwner({ items: [{ name: 'Kettle' }] });
  const page = await openDevice({ login: owner.email });
  await pressButton(page, /^Kettle/);
  await pressButton(page, 'Find repair');
  await page.getByText('is filed under Other').waitFor();
  await captureScreen(page, 'businesses/other-category');
});

test('profile', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await searchByPostcode(page, 'WC2A 3BP', 'Bikes');
  await pressButton(page, /^Saffron Hill Cycles/);
  await captureScreen(page, 'businesses/profile');
});

test('unstaffed profile', async ({ openDevice }) => {
  await importBusinesses([
    'name,categories,postcode,phone,website,hours',
    `"${LONG_NAME}",bike,RG1 1AZ,0118 496 0123,www.old-town-bicycle-co-operative.example,"Mo,We-Fr 09:00-12:30,13:30-17:00; Su off"`,
  ]);
  const page = await openDevice({ login: 'owner' });
  await searchByPostcode(page, 'RG1', 'Bikes');
  await page.getByText(LONG_NAME).waitFor();
  await captureScreen(page, 'businesses/results-long-name');

  await pressButton(page, /^The Old Town/);
  await captureScreen(page, 'businesses/profile-unstaffed');

  await page.getByText('Is this your shop?').scrollIntoViewIfNeeded();
  await captureScreen(page, 'businesses/profile-claim');
});

test('removed profile', async ({ openDevice }) => {
  const page = await openDevice({ login: 'owner' });
  await page.route(DETAIL_URL, route =>
    route.fulfill({
      status: 404,
      json: { code: 'business_not_found', detail: '' },
    }),
  );
  await searchByPostcode(page, 'WC2A 3BP', 'Bikes');
  await pressButton(page, /^Saffron Hill Cycles/);
  await page.getByText('No longer listed').waitFor();
  await captureScreen(page, 'businesses/profile-removed');
});

test('listing', async ({ openDevice }) => {
  const page = await openDevice({ login: 'greenwich-gadget-yard@example.com' });
  await openTab(page, 'Listing');
  await page.getByText('What customers see').waitFor();
  await captureScreen(page, 'businesses/listing');

  await page.getByRole('switch', { name: 'Pause new requests' }).click();
  await page.getByText('isn’t taking new requests').waitFor();
  await captureScreen(page, 'businesses/listing-paused');

  await pressButton(page, 'Edit');
  await page.getByLabel('Shop name').waitFor();
  await captureScreen(page, 'businesses/listing-form');

  await fillField(page, 'Phone', '12345');
  await fillField(page, 'Website', 'our website');
  await pressButton(page, 'Save');
  await page.getByText('Enter a web address').waitFor();
  await captureScreen(page, 'businesses/listing-form-errors');
});

test('listing that has never loaded', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business' });
  await page.route(DETAIL_URL, () => {});
  await openTab(page, 'Listing');
  await captureScreen(page, 'businesses/listing-loading');

  await page.route(DETAIL_URL, route => route.abort());
  await page.reload();
  await openTab(page, 'Listing');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen(page, 'businesses/listing-error');
});

test('hidden listing', async ({ openDevice }) => {
  const page = await openDevice({ login: 'business' });
  await page.route(DETAIL_URL, async route => {
    const business = await (await route.fetch()).json();
    await route.fulfill({
      json: { ...business, active: false, acceptsMessages: false },
    });
  });
  await openTab(page, 'Listing');
  await page.getByText('hidden from customers').waitFor();
  await captureScreen(page, 'businesses/listing-hidden');
});
