import { screen } from '@testing-library/react-native';

import type { Business } from '@app/domain/businesses';
import type { Thread } from '@app/domain/threads';
import { buildBusiness } from '@test/factories/businesses';
import { buildThread } from '@test/factories/messaging';
import { buildUser } from '@test/factories/records';
import { createFakeApi, FakeApiError } from '@test/fakeApi';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/render';

import { BusinessProfileScreen } from './BusinessProfileScreen';

const UNSTAFFED = { hasStaff: false, acceptsMessages: false };
const params = { businessId: 'business-1', distanceKm: 2.24 };

function renderProfile(overrides?: Partial<Business>, threads: Thread[] = []) {
  const api = createFakeApi();
  api.on('get', '/businesses/{business_id}', () => buildBusiness(overrides));
  api.on('get', '/threads', () => ({ threads, nextCursor: null }));
  const user = buildUser({ supportEmail: 'help@example.com' });
  return renderScreen(BusinessProfileScreen, { api, params, user });
}

it.each([
  'Saffron Hill Cycles',
  'Independent',
  '2.2 km away',
  'Servicing and wheel building.',
  'Bikes',
  '9:00–18:00',
  '12 Saffron Hill\nEC1N 8QP',
  'Map pin: Saffron Hill Cycles',
])('shows %j', async text => {
  await renderProfile();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  ['+44 20 7946 0123', 'tel:+442079460123'],
  ['saffronhill.example', 'https://www.saffronhill.example/repairs'],
])('opens the link %j', async (name, expectedUrl) => {
  const { services } = await renderProfile();

  await pressControl('link', name);

  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

it('says when no app can open a link', async () => {
  const { services } = await renderProfile(UNSTAFFED);
  services.links.openUrl = async () => false;

  await pressButton('Call');

  expect(services.alerts.shownAlerts).toMatchObject([
    { title: 'No app on this phone can open +44 20 7946 0123.' },
  ]);
});

it('omits a website that is not http or https', async () => {
  await renderProfile({ website: 'intent://scan' });

  await screen.findByText('Phone');
  expect(screen.queryByText('Website')).not.toBeOnTheScreen();
});

it.each([
  [UNSTAFFED, /doesn’t take messages on Fixfolio yet/],
  [{ isPaused: true, acceptsMessages: false }, /isn’t taking new requests/],
])('replaces Message with the reason for %j', async (overrides, reason) => {
  await renderProfile(overrides);

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Message' }),
  ).not.toBeOnTheScreen();
});

it.each(['isBlockedByOwner', 'isBlockedByBusiness'])(
  'replaces Message with the reason when a thread %s',
  async field => {
    const thread = buildThread({
      businessId: params.businessId,
      [field]: true,
    });

    await renderProfile({}, [thread]);

    expect(await screen.findByText(/this shop are blocked/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'Message' }),
    ).not.toBeOnTheScreen();
  },
);

it('lists the threads with the business', async () => {
  await renderProfile({}, [buildThread({ businessId: params.businessId })]);

  expect(
    await screen.findByRole('button', { name: /Road bike/ }),
  ).toBeOnTheScreen();
});

it('drafts an e-mail to support to claim an unstaffed business', async () => {
  const { services } = await renderProfile({ ...UNSTAFFED, name: 'Heel&Toe' });

  await pressButton(/Is this your shop\?/);

  expect(services.links.openedUrls).toEqual([
    expect.stringContaining(
      'mailto:help@example.com?subject=Claim%20Heel%26Toe',
    ),
  ]);
});

it('does not offer to claim a staffed business', async () => {
  await renderProfile();

  await screen.findByText('Saffron Hill Cycles');
  expect(screen.queryByText('Is this your shop?')).not.toBeOnTheScreen();
});

it('says when the business is no longer listed', async () => {
  const api = createFakeApi();
  api.on('get', '/businesses/{business_id}', () => {
    throw new FakeApiError(404, 'business_not_found');
  });

  await renderScreen(BusinessProfileScreen, { api, params });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('waits for a connection when the business is not cached', async () => {
  await renderScreen(BusinessProfileScreen, { params, isOnline: false });

  expect(
    await screen.findByText(/will load when you’re back online/),
  ).toBeOnTheScreen();
});
