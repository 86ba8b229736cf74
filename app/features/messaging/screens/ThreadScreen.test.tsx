import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMessage, THREAD_ID } from '@test/factories/messaging';
import { respondWithError } from '@test/fakeApi';
import {
  installSocketSafeTimers,
  startFakeMessaging,
  terminateApp,
} from '@test/fakeMessaging';
import { fillField, pressButton } from '@test/interactions';
import { renderThread } from '@test/renderThread';

const READ_MARK = { type: 'thread.read', threadId: THREAD_ID, sequence: 1 };

function getBubbleTexts() {
  return screen
    .queryAllByLabelText(/^(You|Saffron Hill Cycles): /)
    .map(bubble => bubble.props.children);
}

function waitForBubbles(expected: string[]) {
  return waitFor(() => expect(getBubbleTexts()).toEqual(expected));
}

async function sendMessage(body: string) {
  await fillField('Message', body);
  await pressButton('Send');
}

async function openThread() {
  const messaging = await startFakeMessaging({ messages: [{ body: 'Hello' }] });
  const app = await renderThread(messaging);
  await waitForBubbles(['Hello']);
  return { ...messaging, ...app };
}

beforeEach(installSocketSafeTimers);

describe('receiving', () => {
  it('orders messages by sequence when the device clock is slow', async () => {
    jest.setSystemTime(new Date('2020-01-01'));
    const { receiveMessage } = await openThread();

    await sendMessage('Second');
    await screen.findByText(/· Sent$/);
    await receiveMessage({ body: 'Third' });

    await waitForBubbles(['Hello', 'Second', 'Third']);
  });

  it('fetches from the highest contiguous sequence after a gap', async () => {
    const { api, server, receiveMessage } = await openThread();
    server.storeMessage(buildMessage({ body: 'Missed' }));

    await receiveMessage({ body: 'Latest' });

    await waitForBubbles(['Hello', 'Missed', 'Latest']);
    expect(
      api.getRequests('get', '/threads/{id}/messages').at(-1).query,
    ).toEqual({ after: '1' });
  });

  it('catches up after a reconnect', async () => {
    const { server } = await openThread();
    await waitFor(() =>
      expect(server.receivedEvents).toContainEqual(READ_MARK),
    );

    server.dropConnections();
    server.storeMessage(buildMessage({ body: 'Missed' }));

    await waitForBubbles(['Hello', 'Missed']);
  });

  it('loads the older page', async () => {
    const messages = [{ body: 'Oldest' }, {}, {}, {}];
    await renderThread(await startFakeMessaging({ messages }));

    await pressButton('Show older messages');

    expect(await screen.findByText('Oldest')).toBeOnTheScreen();
  });

  it('replaces the messages of an erased account', async () => {
    const { server, broadcastEvent } = await openThread();
    Object.assign(server.messages[0], { body: '', isErased: true });

    await broadcastEvent({ type: 'thread.updated', threadId: THREAD_ID });

    await waitForBubbles(['Message deleted']);
  });

  it('offers Try again when the messages cannot be loaded', async () => {
    const messaging = await startFakeMessaging();
    messaging.api.on(
      'get',
      '/threads/{id}/messages',
      respondWithError(500, 'server_error'),
    );

    await renderThread(messaging);

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeVisible();
  });
});

describe('sending', () => {
  it('delivers a message queued before a restart, after the reply sent meanwhile', async () => {
    const app = await openThread();
    act(() => app.services.network.setOnline(false));
    await sendMessage('Queued');
    await terminateApp(app);
    app.server.storeMessage(buildMessage({ body: 'Reply' }));

    await renderThread({ ...app, isOnline: true });

    await screen.findByText(/· Sent$/);
    expect(screen.getByText('Reply')).toBeOnTheScreen();
    expect(app.server.messages[2].body).toBe('Queued');
  });

  it('sends the next message after every ack of a delivered one was lost', async () => {
    const { server } = await openThread();
    server.queueOutcomes('drop', 'drop', 'drop');

    await sendMessage('First');
    await sendMessage('Second');

    await waitFor(() => expect(server.messages).toHaveLength(3), {
      timeout: 60_000,
    });
  });

  it('shows Read once the other side has read the message', async () => {
    const { threads, broadcastEvent } = await openThread();
    await sendMessage('Thanks');
    threads[0].businessReadSequence = 2;

    await broadcastEvent({ ...READ_MARK, sequence: 2, readerRole: 'business' });

    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  it.each([
    ['thread_blocked', 'Not sent. This conversation is blocked.'],
    ['thread_closed', 'Not sent. This conversation is closed.'],
    ['rate_limited', /120 messages a minute/],
  ])('gives the reason for the refusal %s', async (code, expected) => {
    const { server } = await openThread();
    server.queueOutcomes({ refuse: code });

    await sendMessage('Thanks');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('sends a failed message on Retry', async () => {
    const { server } = await openThread();
    server.queueOutcomes({ refuse: 'rate_limited' });
    await sendMessage('Thanks');

    await pressButton('Retry');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  it('removes a failed message on Delete', async () => {
    const { server, services } = await openThread();
    server.queueOutcomes({ refuse: 'rate_limited' });
    await sendMessage('Thanks');
    services.alerts.queueAnswer(true);

    await pressButton('Delete');

    await waitForBubbles(['Hello']);
  });
});

describe('read marks', () => {
  it('marks a visible message as read', async () => {
    const { server } = await openThread();

    await waitFor(() =>
      expect(server.receivedEvents).toContainEqual(READ_MARK),
    );
  });

  it('does not mark a message that arrives in the background', async () => {
    const { server, services, receiveMessage } = await openThread();
    act(() => services.appState.setForeground(false));

    await receiveMessage({ body: 'Later' });
    await waitForBubbles(['Hello', 'Later']);
    // The ack of this message proves that the server has received every earlier frame.
    await sendMessage('Thanks');
    await screen.findByText(/· Sent$/);

    expect(server.receivedEvents).not.toContainEqual({
      ...READ_MARK,
      sequence: 2,
    });
  });
});
