import { waitFor } from '@testing-library/react-native';

import type { User } from '@app/domain/records';
import {
  buildMessage,
  buildNewMessage,
  THREAD_ID,
} from '@test/factories/messaging';
import {
  installSocketSafeTimers,
  startFakeMessaging,
} from '@test/fakeMessaging';
import { startTestStore } from '@test/store';

import { enqueueMessage } from './queue';
import { threadFocused } from './slice';
import { handleSocketEvent } from './socketEvents';

async function startDevice(user?: Partial<User>) {
  const messaging = await startFakeMessaging({ user });
  const { store, services } = await startTestStore(messaging);
  const handleMessage = (message = buildMessage()) =>
    store.dispatch(handleSocketEvent({ type: 'message.new', message }));
  return { ...messaging, ...services, store, handleMessage };
}

async function startPermittedDevice(user?: Partial<User>) {
  const device = await startDevice(user);
  device.permissions.setStatus('notifications', 'granted');
  return device;
}

beforeEach(installSocketSafeTimers);

describe('message notification', () => {
  it('names the thread and opens it', async () => {
    const { notifications, receiveMessage } = await startPermittedDevice();

    await receiveMessage({ body: 'Bring it in.' });

    await waitFor(() =>
      expect(notifications.listDisplayed()).toMatchObject([
        {
          title: 'Saffron Hill Cycles · Road bike',
          body: 'Bring it in.',
          target: { type: 'thread', id: THREAD_ID },
        },
      ]),
    );
  });

  it('replaces the earlier notification of the thread', async () => {
    const { notifications, handleMessage } = await startPermittedDevice();
    await handleMessage();

    await handleMessage(
      buildMessage({ sequence: 2, body: '', photoIds: ['a', 'b'] }),
    );

    expect(notifications.listDisplayed()).toMatchObject([{ body: '2 photos' }]);
  });

  it.each([
    ['not displayed in the foreground', true, 0],
    ['displayed in the background', false, 1],
  ])(
    'of the focused thread is %s',
    async (_behaviour, isForeground, expectedCount) => {
      const { notifications, appState, store, handleMessage } =
        await startPermittedDevice();
      store.dispatch(threadFocused(THREAD_ID));
      appState.setForeground(isForeground);

      await handleMessage();

      expect(notifications.listDisplayed()).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['when the setting is off', { messageNotificationsEnabled: false }],
    ['for a message from the user’s own side', { role: 'business' }],
  ])('is not displayed %s', async (_condition, user) => {
    const { notifications, handleMessage } = await startPermittedDevice(user);

    await handleMessage();

    expect(notifications.listDisplayed()).toEqual([]);
  });

  it('is removed when the thread is read on another device', async () => {
    const { notifications, handleMessage, broadcastEvent } =
      await startPermittedDevice();
    await handleMessage();

    await broadcastEvent({
      type: 'thread.read',
      threadId: THREAD_ID,
      sequence: 1,
      readerRole: 'owner',
    });

    await waitFor(() => expect(notifications.listDisplayed()).toEqual([]));
  });
});

describe('notification permission', () => {
  it.each([
    ['business', ['notifications']],
    ['owner', []],
  ])('requested at the sign-in of role %s is %j', async (role, expected) => {
    const { permissions, server } = await startDevice({ role });

    await waitFor(() => expect(server.getConnectionCount()).toBe(1));

    expect(permissions.requestedNames).toEqual(expected);
  });

  it('is requested from an owner at the first message only', async () => {
    const { permissions, server, store } = await startDevice();

    await store.dispatch(enqueueMessage(buildNewMessage()));
    await store.dispatch(enqueueMessage(buildNewMessage()));
    await waitFor(() => expect(server.messages).toHaveLength(2));

    expect(permissions.requestedNames).toEqual(['notifications']);
  });
});
