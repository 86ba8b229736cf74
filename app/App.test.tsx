import { act, render, screen } from '@testing-library/react-native';

import { buildItem, buildUser } from '@test/factories/records';
import { createFakeApi, FAKE_API_URL, respondWithError } from '@test/fakeApi';
import { fillField, pressButton } from '@test/interactions';
import { prepareTestDevice } from '@test/store';

import { App } from './App';

// The tab navigator sets state from a timer, which would fire outside act.
jest.useFakeTimers();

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

describe('pressing a reminder', () => {
  const item = buildItem({ serialNumber: 'PF-4K2M9Q' });

  function pressReminder({ services }) {
    return act(async () =>
      services.notifications.press({ type: 'item', id: item.id }),
    );
  }

  async function renderChangedForm() {
    const device = await prepareTestDevice({ items: [item] });
    await renderApp(device);
    await pressButton('Add item');
    await fillField('Name', 'Kettle');
    return device;
  }

  it('opens the item when the press launches the app', async () => {
    const device = await prepareTestDevice({ items: [item] });
    await pressReminder(device);

    await renderApp(device);

    expect(await screen.findByText('PF-4K2M9Q')).toBeOnTheScreen();
  });

  it('keeps the screen of an item that is already open', async () => {
    const device = await prepareTestDevice({ items: [item] });
    await renderApp(device);
    await pressReminder(device);
    const serialNumberText = screen.getByText('PF-4K2M9Q');

    await pressReminder(device);

    expect(serialNumberText).toBeOnTheScreen();
  });

  it('replaces a changed form that the user discards', async () => {
    const device = await renderChangedForm();
    device.services.alerts.queueAnswer(true);

    await pressReminder(device);

    expect(screen.getByText('PF-4K2M9Q')).toBeOnTheScreen();
    expect(
      screen.queryByDisplayValue('Kettle', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('stays on a changed form that the user keeps', async () => {
    const device = await renderChangedForm();
    device.services.alerts.queueAnswer(false);

    await pressReminder(device);

    expect(screen.getByDisplayValue('Kettle')).toBeOnTheScreen();
  });
});
