import { AppState, Linking } from 'react-native';
import NetInfo from '@react-native-community/netinfo';
import { getCurrencies } from 'react-native-localize';

import {
  createAppStateService,
  createNetworkService,
  links,
  locale,
} from './system';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ getCurrencies: jest.fn() }));

describe('network', () => {
  it('checks reachability against the API', () => {
    createNetworkService('https://api.test');

    expect(NetInfo.configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.test/health' }),
    );
  });

  it.each([
    [{ isConnected: true, isInternetReachable: true }, true],
    [{ isConnected: null, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
    [{ isConnected: false, isInternetReachable: null }, false],
  ])('maps %j to isOnline %s', (state, isOnline) => {
    const network = createNetworkService('https://api.test');
    const [listener] = NetInfo.addEventListener.mock.lastCall;

    listener(state);

    expect(network.isOnline()).toBe(isOnline);
  });
});

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the app state %s to isForeground %s', (state, isForeground) => {
  const appState = createAppStateService();
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener(state);

  expect(appState.isForeground()).toBe(isForeground);
});

it.each([
  [['EUR', 'USD'], 'EUR'],
  [[], 'GBP'],
])('maps the device currencies %j to %s', (currencies, expectedCurrency) => {
  getCurrencies.mockReturnValue(currencies);

  expect(locale.getCurrency()).toBe(expectedCurrency);
});

it('returns false when no app opens a URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

  expect(await links.openUrl('tel:+447700900123')).toBe(false);
});
