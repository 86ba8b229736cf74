import ReconnectingWebSocket from 'partysocket/ws';

import type { Message } from '@app/domain/threads';
import type { components } from '@app/generated/api';
import type { Transport } from '@app/platform';

import { AppError, createNetworkError } from './errors';

type Schemas = components['schemas'];
type MessageSendEvent = Schemas['MessageSendEvent'];

export type ReadMark = Omit<Schemas['MarkThreadReadEvent'], 'type'>;

/** A server event that is not the answer to a frame from this socket. */
export type BroadcastEvent = Exclude<
  Schemas['ServerEvent'],
  { type: 'message.ack' | 'message.error' }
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
  /** Replaces the current connection at once, then reconnects with backoff. */
  connect(): void;
  disconnect(): void;
  /**
   * One delivery attempt, which waits for the connection to open. Rejects with
   * the server's code, or with `network` when no ack arrives.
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

  // React Native's URL ignores the protocol setter.
  const getUrl = async () =>
    `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(await getToken())}`;

  function sendFrame(event: Schemas['ClientEvent']): boolean {
    return socket?.send(JSON.stringify(event)) ?? false;
  }

  function handleOpen(): void {
    pendingSends.forEach(pendingSend => {
      pendingSend.isTransmitted = sendFrame(pendingSend.event);
    });
    onOpen();
  }

  function handleClose(): void {
    pendingSends.forEach(({ isTransmitted, reject }) => {
      if (isTransmitted) {
        reject(createNetworkError('socket closed before message.ack'));
      }
    });
  }

  function handleFrame(frame: { data: string }): void {
    const event: Schemas['ServerEvent'] = JSON.parse(frame.data);
    if (event.type === 'message.ack') {
      pendingSends.get(event.id)?.resolve(event.message);
    } else if (event.type === 'message.error') {
      pendingSends
        .get(event.id)
        ?.reject(new AppError(event.code, event.detail));
    } else {
      onEvent(event);
    }
  }

  function disconnect(): void {
    socket?.close();
    socket = null;
    pendingSends.forEach(({ reject }) =>
      reject(createNetworkError('socket disconnected before message.send')),
    );
  }

  // A new instance, because partysocket's reconnect() waits out a running delay.
  function connect(): void {
    socket?.close();
    socket = new ReconnectingWebSocket(getUrl, null, {
      WebSocket,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      // The jitter spreads out the clients of a server that restarts.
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
    // A half-open connection accepts frames and never reports a close.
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
