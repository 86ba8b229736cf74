export type Unsubscribe = () => void;

export interface NetworkService {
  isOnline(): boolean;
  /** Calls listener on each change, not with the current value. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** On Android, a picker or a permission request also leaves the foreground. */
export interface AppStateService {
  isForeground(): boolean;
  /** Calls listener on each change, not with the current value. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Transport {
  fetch: typeof fetch;
  /** Loosely typed because React Native, browsers and `ws` each declare their own. */
  WebSocket: new (url: string) => object;
}

export interface LocaleService {
  /** The ISO 4217 code of the device region's currency. */
  getCurrency(): string;
  /** An IANA name, such as Europe/London. */
  getTimeZone(): string;
}

export interface LinkService {
  /** Resolves to false when no installed app handles url. */
  openUrl(url: string): Promise<boolean>;
}
