import {
  createEmailAddress,
  createOwner,
  signInToApi,
} from './support/accounts';
import { fillField, openTab, pressButton } from './support/actions';
import {
  createInviteCode,
  importBusinesses,
  searchByPostcode,
} from './support/businesses';
import { expect, test } from './support/fixtures';
import { createLaptopOwner, sendRequest } from './support/messaging';

test('without location permission, a typed postcode lists businesses', async ({
  openDevice,
}) => {
  const owner = await createOwner();
  const page = await openDevice({ login: owner.email, deny: ['location'] });
  await openTab(page, 'Find repair');
  await page.getByText('Enter a postcode to see the shops').waitFor();

  await fillField(page, 'Postcode', 'ec1a 1bb');
  await pressButton(page, 'Search');

  await expect(page.getByText('Near EC1A 1BB')).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Seven Dials Screen Room/ }),
  ).toBeVisible();
});

test('the device location lists the nearest business first', async ({
  openDevice,
}) => {
  const owner = await createOwner();
  const page = await openDevice({
    login: owner.email,
    permissions: ['geolocation'],
    geolocation: { latitude: 51.463, longitude: -0.112 },
  });
  await openTab(page, 'Find repair');

  await pressButton(page, 'Use my location');

  await expect(
    page.getByRole('button', { name: /Independent/ }).first(),
  ).toContainText('Brixton Battery Bar');
});

test('an imported listing is claimed, edited by its staff and messaged', async ({
  openDevice,
}) => {
  await importBusinesses([
    'name,shop,postcode',
    'Cherwell Computers,computer,OX1 3BG',
  ]);
  const staffEmail = createEmailAddress();
  const { api } = await signInToApi(staffEmail);
  const inviteCode = await createInviteCode('Cherwell Computers');
  await api.PUT('/account/role', { body: { role: 'business', inviteCode } });

  const staffPage = await openDevice({ login: staffEmail });
  await openTab(staffPage, 'Listing');
  await pressButton(staffPage, 'Edit');
  await fillField(staffPage, 'Shop name', 'Cherwell Laptop Works');
  await pressButton(staffPage, 'Save');
  await openTab(staffPage, 'Inbox');

  const owner = await createLaptopOwner();
  const ownerPage = await openDevice({ login: owner.email });
  await searchByPostcode(ownerPage, 'OX1', 'Computers');
  await pressButton(ownerPage, /^Cherwell Laptop Works/);
  await pressButton(ownerPage, 'Message');
  await sendRequest(ownerPage, 'The fan rattles');

  await expect(staffPage.getByText('The fan rattles')).toBeVisible();
});
