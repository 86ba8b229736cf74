import type {
  AppStateService,
  LinkService,
  LocaleService,
  NetworkService,
} from '@app/platform';
import { createObservableValue } from '@app/platform/events';

export interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { get, set, subscribe } = createObservableValue(true);
  return { isOnline: get, setOnline: set, subscribe };
}

export interface FakeAppState extends AppStateService {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState(): FakeAppState {
  const { get, set, subscribe } = createObservableValue(true);
  return { isForeground: get, setForeground: set, subscribe };
}

export function createFakeLocale({
  currency = 'GBP',
  timeZone = 'Europe/London',
} = {}): LocaleService {
  return { getCurrency: () => currency, getTimeZone: () => timeZone };
}

export interface FakeLinks extends LinkService {
  readonly openedUrls: string[];
}

export function createFakeLinks(): FakeLinks {
  const openedUrls: string[] = [];
  return {
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
      return true;
    },
  };
}
