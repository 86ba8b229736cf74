import { act, screen, waitFor } from '@testing-library/react-native';

import { enqueueMessage, useUnreadCount } from '@app/data/messaging';
import {
  buildNewMessage,
  buildThread,
  buildThreadRequest,
  THREAD_ID,
} from '@test/factories/messaging';
import {
  installSocketSafeTimers,
  startFakeMessaging,
  terminateApp,
} from '@test/fakeMessaging';
import { pressButton, pressControl } from '@test/interactions';
import { renderAppHook, renderScreen } from '@test/render';

import { MessagesScreen } from './MessagesScreen';
import { ThreadScreen } from './ThreadScreen';

function findRow(name: RegExp) {
  return screen.findByRole('button', { name });
}

async function restartOfflineWithUnreadMessage() {
  const messaging = await startFakeMessaging({
    messages: [{ body: 'Bring it in.' }],
  });
  const app = await renderScreen(MessagesScreen, messaging);
  await waitFor(() =>
    expect(app.api.getRequests('get', '/threads/{id}/messages')).toHaveLength(
      1,
    ),
  );
  await terminateApp(app);
  await renderScreen(MessagesScreen, {
    ...messaging,
    isOnline: false,
    screens: { Thread: ThreadScreen },
  });
  return messaging;
}

beforeEach(installSocketSafeTimers);

it.each([
  ['owner', 'No messages yet'],
  ['business', 'No requests yet'],
])('shows role %s the empty state "%s"', async (role, expected) => {
  await renderScreen(
    MessagesScreen,
    await startFakeMessaging({ user: { role }, threads: [] }),
  );

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('calls an owner without a name Customer', async () => {
  const threads = [buildThread({ ownerName: null })];

  await renderScreen(
    MessagesScreen,
    await startFakeMessaging({ user: { role: 'business' }, threads }),
  );

  expect(await screen.findByText('Road bike · Customer')).toBeOnTheScreen();
});

it('abbreviates a long item name before the name of the owner', async () => {
  const itemSnapshot = { ...buildThread().itemSnapshot, name: 'x'.repeat(80) };
  const threads = [buildThread({ itemSnapshot, ownerName: 'Sam' })];

  await renderScreen(
    MessagesScreen,
    await startFakeMessaging({ user: { role: 'business' }, threads }),
  );

  expect(await screen.findByText(`${'x'.repeat(30)}… · Sam`)).toBeOnTheScreen();
});

it('updates the row when a message arrives', async () => {
  const messaging = await startFakeMessaging();
  await renderScreen(MessagesScreen, messaging);
  await findRow(/Road bike/);

  await messaging.receiveMessage({ body: 'It’s ready.' });

  expect(await findRow(/1 unread.*It’s ready\./)).toBeOnTheScreen();
});

it('updates the count of the tab badge when a message arrives', async () => {
  const messaging = await startFakeMessaging({ messages: [{}] });
  const { result } = await renderAppHook(useUnreadCount, messaging);
  await waitFor(() => expect(result.current).toBe(1));

  await messaging.receiveMessage();

  await waitFor(() => expect(result.current).toBe(2));
});

it('leaves read threads out of the Unread filter', async () => {
  await renderScreen(MessagesScreen, await startFakeMessaging());

  await pressControl('radio', 'Unread');

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  const pagesByCursor = {
    first: { threads: [buildThread()], nextCursor: 'second' },
    second: {
      threads: [
        buildThread({ id: 'older-thread', businessName: 'Awl & Last' }),
      ],
      nextCursor: null,
    },
  };
  const messaging = await startFakeMessaging();
  messaging.api.on(
    'get',
    '/threads',
    ({ query: { cursor = 'first' } }) => pagesByCursor[cursor],
  );

  await renderScreen(MessagesScreen, messaging);

  expect(await findRow(/^Awl & Last/)).toBeOnTheScreen();
});

describe('offline', () => {
  it('lists a request as soon as it is queued', async () => {
    const { store } = await renderScreen(MessagesScreen, { isOnline: false });

    await act(() =>
      store.dispatch(
        enqueueMessage(buildNewMessage({ request: buildThreadRequest() })),
      ),
    );

    expect(await findRow(/^Borough Spokes.*Waiting to send/)).toBeOnTheScreen();
  });

  it('opens a thread after a restart, though it was never opened online', async () => {
    await restartOfflineWithUnreadMessage();

    await pressButton(/1 unread/);

    expect(
      await screen.findByLabelText('Saffron Hill Cycles: Bring it in.'),
    ).toBeOnTheScreen();
  });

  it('sends a read mark after reconnecting', async () => {
    const { services, server } = await restartOfflineWithUnreadMessage();
    await pressButton(/1 unread/);
    screen.unmount();

    services.network.setOnline(true);

    await waitFor(() =>
      expect(server.receivedEvents).toEqual([
        { type: 'thread.read', threadId: THREAD_ID, sequence: 1 },
      ]),
    );
  });
});
