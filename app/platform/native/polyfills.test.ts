import './polyfills';

import ReconnectingWebSocket from 'partysocket/ws';

it('lets partysocket deliver the data of a frame', async () => {
  class SingleFrameSocket extends EventTarget {
    constructor() {
      super();
      const frame = Object.assign(new Event('message'), { data: 'frame' });
      queueMicrotask(() => this.dispatchEvent(frame));
    }

    close() {}
  }
  const socket = new ReconnectingWebSocket('wss://api.test/ws', [], {
    WebSocket: SingleFrameSocket,
  });

  const event = await new Promise(resolve =>
    socket.addEventListener('message', resolve),
  );
  socket.close();

  expect(event.data).toBe('frame');
});
