import ReconnectingWebSocket from 'partysocket/ws';

class SingleFrameSocket extends EventTarget {
  constructor() {
    super();
    const frame = Object.assign(new Event('message'), { data: 'frame' });
    queueMicrotask(() => this.dispatchEvent(frame));
  }

  close() {}
}

it('lets partysocket deliver a frame without a built-in MessageEvent', async () => {
  delete globalThis.MessageEvent;
  require('./polyfills');
  const socket = new ReconnectingWebSocket('wss://api.test/ws', [], {
    WebSocket: SingleFrameSocket,
  });

  const event = await new Promise(resolve =>
    socket.addEventListener('message', resolve),
  );
  socket.close();

  expect(event.data).toBe('frame');
});
