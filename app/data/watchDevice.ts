import { focusManager, onlineManager } from '@tanstack/react-query';

import { addDays, getToday, toLocalDate } from '@app/domain/dates';
import type { Unsubscribe } from '@app/platform';

import { foregroundChanged, networkChanged, todayChanged } from './deviceSlice';
import type { AppThunk } from './types';

/** Mirrors the network, app state and date into the store and react-query. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { network, appState } }) => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function updateToday(): void {
      const today = getToday();
      dispatch(todayChanged(today));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(
        updateToday,
        toLocalDate(addDays(today, 1)).getTime() - Date.now(),
      );
    }

    function handleNetworkChange(isOnline: boolean): void {
      onlineManager.setOnline(isOnline);
      dispatch(networkChanged(isOnline));
    }

    function handleAppStateChange(isForeground: boolean): void {
      // Timers do not run in the background, so midnight may have passed.
      updateToday();
      focusManager.setFocused(isForeground);
      dispatch(foregroundChanged(isForeground));
    }

    handleNetworkChange(network.isOnline());
    handleAppStateChange(appState.isForeground());
    const unsubscribeFromNetwork = network.subscribe(handleNetworkChange);
    const unsubscribeFromAppState = appState.subscribe(handleAppStateChange);

    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
      clearTimeout(midnightTimer);
    };
  };
}
