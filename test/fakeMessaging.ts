import { act, screen, waitFor } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import type { User } from '@app/domain/records';
import {
  getReadSequence,
  getUnreadCount,
  type Message,
  type Role,
  type Thread,
} from '@app/domain/threads';
import {
  type FakeSocketServer,
  startFakeSocketServer,
} from '@dev/fakeSocketServer';
import { createFakeServices } from '@dev/services';

import { buildMessage, buildThread } from './factories/messaging';
import { buildUser } from './factories/records';
import { createFakeApi, type FakeApi, FakeApiError } from './fakeApi';

interface FakeMessagingOptions {
  user?: Partial<User>;
  threads?: Thread[];
  /** Stored in this order, which sets their sequences. */
  messages?: Partial<Message>[];
}

const MESSAGE_PAGE_SIZE = 3;
const PERSISTER_FLUSH_MS = 3000;

const startedServers: FakeSocketServer[] = [];

afterEach(() =>
  Promise.all(startedServers.splice(0).map(server => server.close())),
);

/** Lets `waitFor` skip retry delays and timeouts while real sockets keep working. */
export function installSocketSafeTimers(): void {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Ends the rendered app once its throttled query cache is stored. Needs fake timers. */
export async function terminateApp(app: { stop(): void }): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(PERSISTER_FLUSH_MS));
  screen.unmount();
  app.stop();
}

function addMessageRoute(api: FakeApi, server: FakeSocketServer): void {
  api.on(
    'get',
    '/threads/{id}/messages',
    ({ params, query: { before = Infinity, after } }) => {
      const messages = server.messages.filter(
        ({ threadId, sequence }) =>
          threadId === params.id &&
          sequence > Number(after ?? 0) &&
          sequence < Number(before),
      );
      return {
        messages: after
          ? messages.slice(0, MESSAGE_PAGE_SIZE)
          : messages.slice(-MESSAGE_PAGE_SIZE),
        hasMore: messages.length > MESSAGE_PAGE_SIZE,
      };
    },
  );
}

function addMessageFields(thread: Thread, server: FakeSocketServer): Thread {
  const messages = server.messages.filter(
    ({ threadId }) => threadId === thread.id,
  );
  const countUnread = (role: Role) =>
    messages
      .slice(getReadSequence(thread, role))
      .filter(({ senderRole }) => senderRole !== role).length;
  return {
    ...thread,
    lastMessage: messages.at(-1) ?? null,
    unreadOwner: countUnread('owner'),
    unreadBusiness: countUnread('business'),
  };
}

function addThreadRoutes(
  api: FakeApi,
  server: FakeSocketServer,
  threads: Thread[],
  role: Role,
): void {
  const listThreads = () =>
    threads.map(thread => addMessageFields(thread, server));

  function getThread(threadId: string | undefined): Thread {
    const thread = listThreads().find(({ id }) => id === threadId);
    if (!thread) {
      throw new FakeApiError(404, 'thread_not_found');
    }
    return thread;
  }

  api.on('get', '/threads', () => ({
    threads: listThreads(),
    nextCursor: null,
  }));
  api.on('get', '/threads/unread-count', () => ({
    unreadCount: listThreads().reduce(
      (total, thread) => total + getUnreadCount(thread, role),
      0,
    ),
  }));
  api.on('get', '/threads/{id}', ({ params }) => getThread(params.id));
  api.on(
    'put',
    '/threads/{id}',
    ({ params, body: { itemId, itemSnapshot } }) => {
      if (!threads.some(({ id }) => id === params.id)) {
        threads.unshift(buildThread({ id: params.id, itemId, itemSnapshot }));
      }
      return getThread(params.id);
    },
  );
}

/**
 * Starts the fake socket server with HTTP routes over the same messages. Pass
 * the result to `startTestStore` or `renderScreen`. The server stops after the test.
 */
export async function startFakeMessaging({
  user: userOverrides,
  threads = [buildThread()],
  messages = [],
}: FakeMessagingOptions = {}) {
  const user = buildUser(userOverrides);
  const role = user.role ?? 'owner';
  const server = await startFakeSocketServer(role);
  startedServers.push(server);
  messages.forEach(message => server.storeMessage(buildMessage(message)));

  const api = createFakeApi();
  api.on('post', '/auth/socket-token', () => ({ token: 'socket-token' }));
  addThreadRoutes(api, server, threads, role);
  addMessageRoute(api, server);

  class RedirectedWebSocket extends WebSocket {
    constructor(url: string) {
      super(`${server.apiUrl}/ws${new URL(url).search}`);
    }
  }
  const services = createFakeServices({
    transport: { WebSocket: RedirectedWebSocket },
  });

  async function broadcastEvent(
    event: Parameters<FakeSocketServer['broadcastEvent']>[0],
  ): Promise<void> {
    await waitFor(() => expect(server.getConnectionCount()).toBe(1));
    server.broadcastEvent(event);
  }

  function receiveMessage(overrides?: Partial<Message>): Promise<void> {
    return broadcastEvent({
      type: 'message.new',
      message: server.storeMessage(buildMessage(overrides)),
    });
  }

  return {
    user,
    api,
    services,
    server,
    threads,
    broadcastEvent,
    receiveMessage,
  };
}
