import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type WebSocket, WebSocketServer } from 'ws';

import type { Message, Role } from '@app/domain/threads';
import type { components } from '@app/generated/api';

type Schemas = components['schemas'];
type NewMessage = Omit<Message, 'sequence'>;

/**
 * `drop` stores the message and closes the connection before the ack, `ignore`
 * sends no reply, and `refuse` replies with `message.error`.
 */
export type SendOutcome = 'ack' | 'drop' | 'ignore' | { refuse: string };

export interface FakeSocketServer {
  readonly apiUrl: string;
  /** The stored messages of all threads, each id once. */
  readonly messages: Message[];
  /** Every received frame except pings. */
  readonly receivedEvents: Schemas['ClientEvent'][];
  /** The path and query of every handshake, refused ones included. */
  readonly handshakeUrls: string[];
  /** Sets the outcomes of the next `message.send` frames. The default is `ack`. */
  queueOutcomes(...outcomes: SendOutcome[]): void;
  setRefusingConnections(isRefusing: boolean): void;
  /** Makes the open connections half-open: they accept frames and never reply. */
  ignoreOpenConnections(): void;
  getConnectionCount(): number;
  dropConnections(): void;
  /** Assigns the next sequence of the thread. A known id returns its message. */
  storeMessage(message: NewMessage): Message;
  broadcastEvent(event: Schemas['ServerEvent']): void;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

/** Speaks the protocol of /ws on a free port, treating every client as `senderRole`. */
export async function startFakeSocketServer(
  senderRole: Role = 'owner',
): Promise<FakeSocketServer> {
  const messages: Message[] = [];
  const receivedEvents: Schemas['ClientEvent'][] = [];
  const handshakeUrls: string[] = [];
  const outcomes: SendOutcome[] = [];
  let isRefusingConnections = false;

  const server = new WebSocketServer({
    host: HOST,
    port: 0,
    verifyClient({ req }, respond) {
      handshakeUrls.push(String(req.url));
      respond(!isRefusingConnections);
    },
  });

  function storeMessage(newMessage: NewMessage): Message {
    const threadMessages = messages.filter(
      ({ threadId }) => threadId === newMessage.threadId,
    );
    const storedMessage = threadMessages.find(({ id }) => id === newMessage.id);
    if (storedMessage) {
      return storedMessage;
    }
    const message = { ...newMessage, sequence: threadMessages.length + 1 };
    messages.push(message);
    return message;
  }

  function sendEvent(socket: WebSocket, event: Schemas['ServerEvent']): void {
    socket.send(JSON.stringify(event));
  }

  function handleSend(
    socket: WebSocket,
    { id, threadId, body = '', photoIds = [] }: Schemas['MessageSendEvent'],
  ): void {
    const outcome = outcomes.shift() ?? 'ack';
    if (outcome === 'ignore') {
      return;
    }
    if (typeof outcome === 'object') {
      const code = outcome.refuse;
      sendEvent(socket, { type: 'message.error', id, code, detail: code });
      return;
    }
    const sentAt = new Date().toISOString();
    const message = storeMessage({
      id,
      threadId,
      body,
      photoIds,
      senderRole,
      sentAt,
      isErased: false,
    });
    if (outcome === 'drop') {
      socket.terminate();
    } else {
      sendEvent(socket, { type: 'message.ack', id, message });
    }
  }

  function handleEvent(socket: WebSocket, event: Schemas['ClientEvent']): void {
    if (event.type === 'ping') {
      sendEvent(socket, { type: 'pong' });
      return;
    }
    receivedEvents.push(event);
    if (event.type === 'message.send') {
      handleSend(socket, event);
    }
  }

  function dropConnections(): void {
    server.clients.forEach(socket => socket.terminate());
  }

  server.on('connection', socket =>
    socket.on('message', frame =>
      handleEvent(socket, JSON.parse(String(frame))),
    ),
  );
  await once(server, 'listening');

  return {
    apiUrl: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    messages,
    receivedEvents,
    handshakeUrls,
    queueOutcomes: (...newOutcomes) => outcomes.push(...newOutcomes),
    setRefusingConnections(isRefusing) {
      isRefusingConnections = isRefusing;
    },
    ignoreOpenConnections: () =>
      server.clients.forEach(socket => socket.removeAllListeners('message')),
    getConnectionCount: () => server.clients.size,
    dropConnections,
    storeMessage,
    broadcastEvent: event =>
      server.clients.forEach(socket => sendEvent(socket, event)),
    async close() {
      dropConnections();
      server.close();
      await once(server, 'close');
    },
  };
}
