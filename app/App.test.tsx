import { act, render, screen } from '@testing-library/react-native';

import { buildItem, buildUser } from '@test/factories/records';
import { createFakeApi, FAKE_API_URL, respondWithError } from '@test/fakeApi';
import { prepareTestDevice } from '@test/store';

import { App } from './App';

async function renderApp({ services }) {
  render(<App services={services} apiUrl={FAKE_API_URL} />);
  await act(async () => {});
}

it.each([
  ['Sign-in without a session', null, 'E-mail me a code'],
  ['Role choice for a new account', buildUser({ role: null }), 'I own items'],
  ['Inventory for an owner', buildUser(), 'Add your first item'],
  ['the business tabs for staff', buildUser({ role: 'business' }), 'Listing'],
])('starts at %s', async (_, user, expectedText) => {
  await renderApp(await prepareTestDevice({ user }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('explains on Sign-in that the session has expired', async () => {
  const api = createFakeApi();
  api.on('get', '/sync', respondWithError(401, 'unauthorized'));

  await renderApp(await prepareTestDevice({ api }));

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});

it('labels the Messages tab with the unread count', async () => {
  const api = createFakeApi();
  api.on('get', '/threads/unread-count', () => ({ unreadCount: 3 }));

  await renderApp(await prepareTestDevice({ api }));

  expect(await screen.findByLabelText('Messages, 3 unread')).toBeOnTheScreen();
});

it('opens the item of the reminder that launched the app', async () => {
  const item = buildItem({ serialNumber: 'PF-4K2M9Q' });
  const device = await prepareTestDevice({ items: [item] });
  device.services.notifications.press({ type: 'item', id: item.id });

  await renderApp(device);

  expect(await screen.findByText('PF-4K2M9Q')).toBeOnTheScreen();
});
