import { AppState, Linking } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { getCurrencies, getTimeZone } from 'react-native-localize';

import { createObservableValue } from '../events';
import type {
  AppStateService,
  LinkService,
  LocaleService,
  NetworkService,
} from '../interfaces/system';

const FALLBACK_CURRENCY = 'GBP';

export function createNetworkService(apiUrl: string): NetworkService {
  NetInfo.configure({
    // The default reachabilityUrl is a Google host.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    // An error status also proves that the phone is online.
    reachabilityTest: async () => true,
  });
  const { get, set, subscribe } = createObservableValue(true);
  // Both fields are null while they are unknown.
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    set(isConnected !== false && isInternetReachable !== false),
  );
  return { isOnline: get, subscribe };
}

/** iOS is `inactive` behind a system dialog, which still counts as foreground. */
export function createAppStateService(): AppStateService {
  const { get, set, subscribe } = createObservableValue(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', state => set(state !== 'background'));
  return { isForeground: get, subscribe };
}

export const locale: LocaleService = {
  getCurrency: () => getCurrencies()[0] ?? FALLBACK_CURRENCY,
  getTimeZone,
};

export const links: LinkService = {
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },
};
