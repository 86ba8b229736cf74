import { createAction } from '@reduxjs/toolkit';

import type { BroadcastEvent } from '@app/api/socketClient';
import { selectUser } from '@app/data/session/slice';
import type { AppThunk } from '@app/data/types';
import { getUnreadCount } from '@app/domain/threads';

import { cacheMessage, catchUpMessages, messageKeys } from './messageQueries';
import {
  cancelMessageNotification,
  displayMessageNotification,
} from './notifications';
import { refreshThreads } from './threadCache';
import { flattenThreadPages, threadKeys } from './threadQueries';

export const socketOpened = createAction('messaging/socketOpened');
export const socketEventReceived = createAction<BroadcastEvent>(
  'messaging/socketEventReceived',
);

export function handleSocketEvent(
  event: BroadcastEvent,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queryClient }) => {
    void dispatch(refreshThreads());
    switch (event.type) {
      case 'message.new':
        cacheMessage(queryClient, event.message);
        void dispatch(
          catchUpMessages(event.message.threadId, event.message.sequence),
        );
        return dispatch(displayMessageNotification(event.message));
      case 'thread.read':
        if (event.readerRole === selectUser(getState())?.role) {
          await dispatch(cancelMessageNotification(event.threadId));
        }
        return;
      case 'thread.updated':
        // An erasure changes messages that are already cached.
        return queryClient.invalidateQueries({
          queryKey: messageKeys.list(event.threadId),
          refetchType: 'all',
        });
    }
  };
}

/** Fetches the messages that arrived while the socket was closed, so that they can be read offline. */
export function catchUpThreads(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { queryClient }) => {
    await dispatch(refreshThreads());

    const role = selectUser(getState())?.role;
    const threads = flattenThreadPages(
      queryClient.getQueryData(threadKeys.list()),
    );
    for (const thread of threads) {
      if (role && thread.lastMessage && getUnreadCount(thread, role) > 0) {
        await dispatch(catchUpMessages(thread.id, thread.lastMessage.sequence));
      }
    }
  };
}
