import { z } from 'zod';

import { selectIsForeground } from '@app/data/deviceSlice';
import { requestNotificationPermission } from '@app/data/permissions/notifications';
import { selectUser } from '@app/data/session/slice';
import type { AppThunk, RootState } from '@app/data/types';
import { getOtherRole, type Message } from '@app/domain/threads';
import { i18n } from '@app/i18n';

import { formatMessagePreview, formatThreadTitle } from './formatting';
import { selectFocusedThreadId } from './slice';
import { findListedThread } from './threadCache';
import { fetchThread } from './threadQueries';

const PERMISSION_REQUESTED_KEY = 'messagePermissionRequested';

/** One id per thread, so that a new message replaces the earlier notification. */
function getNotificationId(threadId: string): string {
  return `thread-${threadId}`;
}

function shouldNotify(state: RootState, message: Message): boolean {
  const user = selectUser(state);
  const isThreadVisible =
    selectIsForeground(state) &&
    selectFocusedThreadId(state) === message.threadId;
  return (
    user !== null &&
    user.messageNotificationsEnabled &&
    user.role !== message.senderRole &&
    !isThreadVisible
  );
}

export function displayMessageNotification(
  message: Message,
): AppThunk<Promise<void>> {
  return async (
    _dispatch,
    getState,
    { api, queryClient, services, getUserScope },
  ) => {
    const { signal } = getUserScope();
    if ((await services.permissions.check('notifications')) !== 'granted') {
      return;
    }
    const thread =
      findListedThread(queryClient, message.threadId) ??
      (await fetchThread(api, message.threadId).catch(() => null));
    if (signal.aborted || !shouldNotify(getState(), message)) {
      return;
    }
    await services.notifications.display({
      id: getNotificationId(message.threadId),
      title: thread
        ? formatThreadTitle(thread, getOtherRole(message.senderRole))
        : i18n.t('messaging:newMessage'),
      body: formatMessagePreview(message),
      target: { type: 'thread', id: message.threadId },
    });
  };
}

export function cancelMessageNotification(
  threadId: string,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services }) =>
    services.notifications.cancel(getNotificationId(threadId));
}

/** Shows the system prompt at most once per sign-in. */
export function requestMessagePermission(): AppThunk<Promise<void>> {
  return (dispatch, getState, { getUserScope }) => {
    const { storage, runExclusive } = getUserScope();
    return runExclusive(PERMISSION_REQUESTED_KEY, async () => {
      const wasRequested = await storage.read(
        PERMISSION_REQUESTED_KEY,
        z.boolean(),
      );
      if (
        !wasRequested &&
        selectUser(getState())?.messageNotificationsEnabled
      ) {
        await storage.write({ [PERMISSION_REQUESTED_KEY]: true });
        await dispatch(requestNotificationPermission());
      }
    });
  };
}
