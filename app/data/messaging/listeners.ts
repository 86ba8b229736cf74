import { isAnyOf } from '@reduxjs/toolkit';
import type { QueryClient } from '@tanstack/react-query';

import { getResponseData } from '@app/api/client';
import { createSocketClient, type SocketClient } from '@app/api/socketClient';
import { isResumeAction, selectIsOnline } from '@app/data/deviceSlice';
import {
  selectUser,
  sessionStarted,
  userUpdated,
} from '@app/data/session/slice';
import type { AppStartListening, AppThunk, RootState } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import { flushMessageQueue } from './delivery';
import { messageKeys } from './messageQueries';
import {
  cancelMessageNotification,
  requestMessagePermission,
} from './notifications';
import { restoreQueue } from './queueStorage';
import {
  sendOrStoreReadMark,
  sendStoredReadMarks,
  threadRead,
} from './readMarks';
import {
  queuedMessagesRemoved,
  queuedMessagesStored,
  queuedMessageUpdated,
} from './slice';
import {
  catchUpThreads,
  handleSocketEvent,
  socketEventReceived,
  socketOpened,
} from './socketEvents';
import { threadKeys } from './threadQueries';

const isQueueChange = isAnyOf(
  queuedMessagesStored,
  queuedMessageUpdated,
  queuedMessagesRemoved,
);
const isUserChange = isAnyOf(sessionStarted, userUpdated);

function canConnect(state: RootState): boolean {
  return selectIsOnline(state) && Boolean(selectUser(state)?.role);
}

function updateConnection(socket: SocketClient, state: RootState): void {
  if (canConnect(state)) {
    socket.connect();
  } else {
    socket.disconnect();
  }
}

/** A query that `setQueryData` creates takes its `meta` from the defaults. */
function setPersistenceDefaults(queryClient: QueryClient): void {
  for (const queryKey of [threadKeys.details, messageKeys.lists]) {
    queryClient.setQueryDefaults(queryKey, { meta: { persist: true } });
  }
}

function createSessionSocket(): AppThunk<SocketClient> {
  return (dispatch, _getState, { api, apiUrl, services }) =>
    createSocketClient({
      apiUrl,
      WebSocket: services.transport.WebSocket,
      getToken: async () =>
        (await getResponseData(api.POST('/auth/socket-token'))).token,
      onOpen: () => dispatch(socketOpened()),
      onEvent: event => dispatch(socketEventReceived(event)),
    });
}

/** Adds the listeners that use `socket`, and removes them when `scope` closes. */
function startSocketListeners(
  startListening: AppStartListening,
  scope: UserScope,
  socket: SocketClient,
): void {
  const subscriptions = [
    startListening({
      predicate: (action, state, previousState) =>
        isResumeAction(action) ||
        canConnect(state) !== canConnect(previousState),
      effect: (_action, { getState }) => updateConnection(socket, getState()),
    }),
    startListening({
      predicate: action => isQueueChange(action) || isResumeAction(action),
      effect: (_action, { dispatch, delay }) =>
        dispatch(flushMessageQueue({ scope, socket, delay })),
    }),
    startListening({
      actionCreator: socketOpened,
      effect: async (_action, { dispatch }) => {
        await sendStoredReadMarks(socket, scope.storage);
        await dispatch(catchUpThreads());
      },
    }),
    startListening({
      actionCreator: threadRead,
      effect: async ({ payload: readMark }, { dispatch }) => {
        await sendOrStoreReadMark(socket, scope.storage, readMark);
        await dispatch(cancelMessageNotification(readMark.threadId));
      },
    }),
  ];
  scope.signal.addEventListener('abort', () => {
    subscriptions.forEach(unsubscribe => unsubscribe({ cancelActive: true }));
    socket.disconnect();
  });
}

export function startMessagingListeners(
  startListening: AppStartListening,
): void {
  startListening({
    actionCreator: sessionStarted,
    effect: async (_action, { dispatch, getState, extra }) => {
      const scope = extra.getUserScope();
      const socket = dispatch(createSessionSocket());
      setPersistenceDefaults(extra.queryClient);
      startSocketListeners(startListening, scope, socket);
      updateConnection(socket, getState());
      await dispatch(restoreQueue(scope));
    },
  });

  startListening({
    actionCreator: socketEventReceived,
    effect: (action, { dispatch }) =>
      dispatch(handleSocketEvent(action.payload)),
  });

  // An owner is asked at the first request, and staff when they sign in.
  startListening({
    predicate: (action, state) =>
      (queuedMessagesStored.match(action) && action.payload.length > 0) ||
      (isUserChange(action) && selectUser(state)?.role === 'business'),
    effect: (_action, { dispatch }) => dispatch(requestMessagePermission()),
  });
}
