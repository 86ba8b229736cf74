import { waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import {
  type FakeSocketServer,
  startFakeSocketServer,
} from '@dev/fakeSocketServer';
import { buildMessage, THREAD_ID } from '@test/factories/messaging';
import { installSocketSafeTimers } from '@test/fakeMessaging';

import {
  ACK_TIMEOUT_MS,
  createSocketClient,
  PING_INTERVAL_MS,
  type SocketClient,
} from './socketClient';

const MESSAGE = {
  id: 'message-1',
  threadId: THREAD_ID,
  body: 'Hello',
  photoIds: [],
};

const getToken = jest.fn();
const onOpen = jest.fn();
const onEvent = jest.fn();
let server: FakeSocketServer;
let client: SocketClient;

function waitForOpenCount(count: number) {
  return waitFor(() => expect(onOpen).toHaveBeenCalledTimes(count), {
    timeout: 60_000,
  });
}

function openConnection() {
  client.connect();
  return waitForOpenCount(1);
}

async function getHandshakeTime(handshakeCount: number) {
  await waitFor(
    () => expect(server.handshakeUrls).toHaveLength(handshakeCount),
    { timeout: 60_000 },
  );
  return Date.now();
}

beforeEach(async () => {
  installSocketSafeTimers();
  jest.clearAllMocks();
  getToken.mockImplementation(
    async () => `token-${getToken.mock.calls.length}`,
  );
  server = await startFakeSocketServer();
  client = createSocketClient({
    apiUrl: server.apiUrl,
    WebSocket,
    getToken,
    onOpen,
    onEvent,
  });
});

afterEach(async () => {
  client.disconnect();
  await server.close();
});

describe('sendMessage', () => {
  it('resolves with the message in the ack', async () => {
    await openConnection();

    const message = await client.sendMessage(MESSAGE);

    expect(message).toMatchObject({ ...MESSAGE, sequence: 1 });
  });

  it('waits for the connection to open', async () => {
    client.connect();

    const delivery = client.sendMessage(MESSAGE);
    await waitForOpenCount(1);

    await expect(delivery).resolves.toMatchObject(MESSAGE);
  });

  it('rejects with the code of a refusal', async () => {
    await openConnection();
    server.queueOutcomes({ refuse: 'thread_blocked' });

    await expect(client.sendMessage(MESSAGE)).rejects.toMatchObject({
      code: 'thread_blocked',
    });
  });

  it('keeps the connection after a refusal', async () => {
    await openConnection();
    server.queueOutcomes({ refuse: 'empty_message' });
    await Promise.allSettled([client.sendMessage(MESSAGE)]);

    await client.sendMessage(MESSAGE);

    expect(server.handshakeUrls).toHaveLength(1);
  });

  it('rejects when the connection drops before the ack', async () => {
    await openConnection();
    server.queueOutcomes('drop');

    await expect(client.sendMessage(MESSAGE)).rejects.toMatchObject({
      code: 'network',
    });
  });

  it('rejects after the ack timeout', async () => {
    await openConnection();
    server.queueOutcomes('ignore');

    const delivery = client.sendMessage(MESSAGE);
    jest.advanceTimersByTime(ACK_TIMEOUT_MS);

    await expect(delivery).rejects.toMatchObject({ code: 'network' });
  });

  it('reconnects after the ack timeout', async () => {
    await openConnection();
    server.queueOutcomes('ignore');

    void Promise.allSettled([client.sendMessage(MESSAGE)]);
    await waitForOpenCount(2);

    expect(server.handshakeUrls).toHaveLength(2);
  });

  it('rejects on disconnect while it waits for the connection', async () => {
    client.connect();
    const delivery = client.sendMessage(MESSAGE);

    client.disconnect();

    await expect(delivery).rejects.toMatchObject({ code: 'network' });
  });
});

describe('connection', () => {
  it('passes a broadcast event to onEvent', async () => {
    const event = { type: 'message.new', message: buildMessage() } as const;
    await openConnection();

    server.broadcastEvent(event);

    await waitFor(() => expect(onEvent).toHaveBeenCalledWith(event));
  });

  it('reconnects with a new token after a drop', async () => {
    await openConnection();

    server.dropConnections();
    await waitForOpenCount(2);

    expect(server.handshakeUrls).toEqual([
      '/ws?token=token-1',
      '/ws?token=token-2',
    ]);
  });

  it('replaces a half-open connection while idle', async () => {
    await openConnection();

    server.ignoreOpenConnections();
    await waitForOpenCount(2);

    expect(server.handshakeUrls).toHaveLength(2);
  });

  it('keeps an idle connection whose pings are answered', async () => {
    await openConnection();
    const endTime = Date.now() + 2 * PING_INTERVAL_MS;

    await waitFor(() => expect(Date.now()).toBeGreaterThan(endTime), {
      timeout: 60_000,
    });

    expect(server.handshakeUrls).toHaveLength(1);
  });

  it('retries when the token request fails', async () => {
    getToken.mockRejectedValueOnce(new Error('Network request failed'));

    await openConnection();

    expect(server.handshakeUrls).toEqual(['/ws?token=token-2']);
  });

  it('lengthens the delay while handshakes are refused', async () => {
    server.setRefusingConnections(true);

    client.connect();
    const firstTime = await getHandshakeTime(1);
    const thirdTime = await getHandshakeTime(3);
    const fifthTime = await getHandshakeTime(5);

    expect(fifthTime - thirdTime).toBeGreaterThan(2 * (thirdTime - firstTime));
  });

  it('skips a running backoff delay on connect', async () => {
    server.setRefusingConnections(true);
    client.connect();
    await getHandshakeTime(4);

    client.connect();
    await jest.advanceTimersByTimeAsync(0);

    expect(getToken).toHaveBeenCalledTimes(5);
  });

  it('does not reconnect after disconnect', async () => {
    await openConnection();

    client.disconnect();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getToken).toHaveBeenCalledTimes(1);
  });
});
