import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';

import { createApiClient } from '@app/api/client';
import { SessionClosedError } from '@app/api/errors';
import type { Unsubscribe } from '@app/platform';

import { startMessagingListeners } from './messaging/listeners';
import { createQueryClient } from './queryClient';
import { startReminderListeners } from './reminders/listeners';
import { rootReducer } from './rootReducer';
import { endRefusedSession, restoreSession } from './session/lifecycle';
import { startSessionListeners } from './session/listeners';
import { startSyncListeners } from './sync/listeners';
import type {
  AppDispatch,
  RootState,
  StoreExtra,
  StoreServices,
} from './types';
import { createUserScope, type UserScope } from './userScope';
import { watchDevice } from './watchDevice';

export interface DataLayerOptions {
  services: StoreServices;
  apiUrl: string;
}

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface DataLayer {
  store: AppStore;
  extra: StoreExtra;
  /** Resolves once the stored session, if any, is restored. */
  start(): Promise<void>;
  /** Releases subscriptions, timers and sockets. Stored data stays. */
  stop(): void;
}

/** A background task is expected to stop with `SessionClosedError` at sign-out. */
function logBackgroundError(error: unknown): void {
  if (!(error instanceof SessionClosedError)) {
    console.error(error);
  }
}

function createStore(extra: StoreExtra): AppStore {
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreExtra
  >({ extra, onError: logBackgroundError });
  startSessionListeners(startListening);
  startSyncListeners(startListening);
  startReminderListeners(startListening);
  startMessagingListeners(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // These development checks traverse every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}

export function createDataLayer({
  services,
  apiUrl,
}: DataLayerOptions): DataLayer {
  let scope: UserScope | undefined;
  let stopWatchingDevice: Unsubscribe | undefined;

  const extra: StoreExtra = {
    services,
    apiUrl,
    queryClient: createQueryClient(),
    api: createApiClient({
      apiUrl,
      fetch: services.transport.fetch,
      getToken: () => (scope && !scope.signal.aborted ? scope.token : null),
      onUnauthorized: error =>
        store.dispatch(endRefusedSession(error.code)).catch(logBackgroundError),
    }),
    getUserScope() {
      if (scope === undefined) {
        throw new Error('getUserScope was called before a session started');
      }
      return scope;
    },
    openUserScope(userId, token) {
      scope?.close();
      scope = createUserScope(services.keyValueStorage, userId, token);
      return scope;
    },
  };
  const store = createStore(extra);

  return {
    store,
    extra,
    start() {
      stopWatchingDevice = store.dispatch(watchDevice());
      return store.dispatch(restoreSession());
    },
    stop() {
      stopWatchingDevice?.();
      scope?.close();
    },
  };
}
