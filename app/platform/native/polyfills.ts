// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

declare const Event: new (type: string) => object;

/** partysocket clones each frame into a MessageEvent, which React Native does not expose. */
class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, init: { data?: unknown } = {}) {
    super(type);
    this.data = init.data;
  }
}

Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
