import type { NetworkService, Transport } from '@app/platform';

/** A socket that stays in the CONNECTING state. */
class PendingWebSocket extends EventTarget {
  readonly readyState = 0;

  close(): void {}
}

async function rejectRequest(): Promise<never> {
  throw new TypeError('Network request failed');
}

/**
 * Wraps the given fetch so that it rejects while network is offline. A member
 * that is left out behaves as if the server were unreachable.
 */
export function createFakeTransport(
  network: NetworkService,
  {
    fetch = rejectRequest,
    WebSocket = PendingWebSocket,
  }: Partial<Transport> = {},
): Transport {
  return {
    fetch: (input, init) =>
      network.isOnline() ? fetch(input, init) : rejectRequest(),
    WebSocket,
  };
}
