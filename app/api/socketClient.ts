import ReconnectingWebSocket from 'partysocket/ws';

import type { Message } from '@app/domain/threads';
import type { components } from '@app/generated/api';
import type { Transport } from '@app/platform';

import { AppError, createNetworkError } from './errors';

type Schemas = components['schemas'];
type MessageSendEvent = Schemas['MessageSendEvent'];

export type ReadMark = Omit<Schemas['MarkThreadReadEvent'], 'type'>;

/** A server event that is not the reply to a frame from this socket. */
export type BroadcastEvent = Exclude<
  Schemas['ServerEvent'],
  { type: 'message.ack' | 'message.error' | 'pong' }
>;

interface SocketClientOptions {
  apiUrl: string;
  WebSocket: Transport['WebSocket'];
  /** Called for every connection attempt, because a token lasts 60 seconds. */
  getToken: () => Promise<string>;
  onOpen: () => void;
  onEvent: (event: BroadcastEvent) => void;
}

export interface SocketClient {
  /** Replaces the current connection at once. After a drop, it reconnects with backoff. */
  connect(): void;
  disconnect(): void;
  /**
   * Sends `message` once, waiting for the connection to open if necessary.
   * Rejects with the server's error code, or with `network` when no ack arrives.
   */
  sendMessage(message: Omit<MessageSendEvent, 'type'>): Promise<Message>;
  /** Returns false when the connection is not open. */
  sendReadMark(readMark: ReadMark): boolean;
}

interface PendingSend {
  event: MessageSendEvent;
  isTransmitted: boolean;
  resolve: (message: Message) => void;
  reject: (error: AppError) => void;
}

export const ACK_TIMEOUT_MS = 10_000;
export const PING_INTERVAL_MS = 25_000;
const PONG_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

export function createSocketClient({
  apiUrl,
  WebSocket,
  getToken,
  onOpen,
  onEvent,
}: SocketClientOptions): SocketClient {
  const pendingSends = new Map<string | null, PendingSend>();
  let socket: ReconnectingWebSocket | null = null;
  let heartbeatTimer: ReturnType<typeof setTimeout>;

  // React Native's URL ignores the protocol setter.
  const getUrl = async () =>
    `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(await getToken())}`;

  function sendFrame(event: Schemas['ClientEvent']): boolean {
    return socket?.send(JSON.stringify(event)) ?? false;
  }

  // A half-open connection never reports a close, so only a missing pong reveals it.
  function sendPing(): void {
    sendFrame({ type: 'ping' });
    heartbeatTimer = setTimeout(connect, PONG_TIMEOUT_MS);
  }

  function schedulePing(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(sendPing, PING_INTERVAL_MS);
  }

  function handleOpen(): void {
    schedulePing();
    pendingSends.forEach(pendingSend => {
      pendingSend.isTransmitted = sendFrame(pendingSend.event);
    });
    onOpen();
  }

  function handleClose(): void {
    clearTimeout(heartbeatTimer);
    pendingSends.forEach(({ isTransmitted, reject }) => {
      if (isTransmitted) {
        reject(createNetworkError('socket closed before message.ack'));
      }
    });
  }

  function handleFrame(frame: { data: string }): void {
    schedulePing();
    const event: Schemas['ServerEvent'] = JSON.parse(frame.data);
    if (event.type === 'message.ack') {
      pendingSends.get(event.id)?.resolve(event.message);
    } else if (event.type === 'message.error') {
      pendingSends
        .get(event.id)
        ?.reject(new AppError(event.code, event.detail));
    } else if (event.type !== 'pong') {
      onEvent(event);
    }
  }

  function closeSocket(): void {
    clearTimeout(heartbeatTimer);
    socket?.close();
    socket = null;
  }

  function disconnect(): void {
    closeSocket();
    pendingSends.forEach(({ reject }) =>
      reject(createNetworkError('socket disconnected before message.send')),
    );
  }

  // Creates a new instance, because partysocket's `reconnect` does not cancel a pending backoff.
  function connect(): void {
    closeSocket();
    socket = new ReconnectingWebSocket(getUrl, null, {
      WebSocket,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // The jitter keeps clients from all reconnecting at once after a server restart.
      minReconnectionDelay: MIN_RECONNECT_DELAY_MS * (1 + Math.random()),
      maxReconnectionDelay: MAX_RECONNECT_DELAY_MS,
      reconnectionDelayGrowFactor: 2,
      maxEnqueuedMessages: 0,
    });
    socket.onopen = handleOpen;
    socket.onclose = handleClose;
    socket.onmessage = handleFrame;
  }

  function handleAckTimeout(messageId: string): void {
    const detail = `no message.ack within ${ACK_TIMEOUT_MS} ms`;
    pendingSends.get(messageId)?.reject(createNetworkError(detail));
    // The connection may be half-open.
    connect();
  }

  return {
    connect,
    disconnect,
    async sendMessage(message) {
      if (socket === null) {
        throw createNetworkError('sendMessage was called while disconnected');
      }
      const event: MessageSendEvent = { type: 'message.send', ...message };
      const timer = setTimeout(
        () => handleAckTimeout(event.id),
        ACK_TIMEOUT_MS,
      );
      try {
        return await new Promise<Message>((resolve, reject) => {
          const isTransmitted = sendFrame(event);
          pendingSends.set(event.id, { event, isTransmitted, resolve, reject });
        });
      } finally {
        clearTimeout(timer);
        pendingSends.delete(event.id);
      }
    },
    sendReadMark: readMark => sendFrame({ type: 'thread.read', ...readMark }),
  };
}
