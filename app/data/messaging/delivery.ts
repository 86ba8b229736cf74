import { getResponseData } from '@app/api/client';
import { getErrorCode, isTransientError } from '@app/api/errors';
import type { SocketClient } from '@app/api/socketClient';
import { selectIsOnline } from '@app/data/deviceSlice';
import { uploadPhotoFile } from '@app/data/photos/files';
import { updateAccount } from '@app/data/session/account';
import { selectUser } from '@app/data/session/slice';
import { assertSessionOpen } from '@app/data/storage';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import { cacheMessage, catchUpMessages } from './messageQueries';
import {
  isFailed,
  type QueuedMessage,
  type ThreadRequest,
} from './queuedMessage';
import { removeFromQueue, updateInQueue } from './queueStorage';
import {
  selectQueuedMessage,
  selectQueuedMessages,
  selectThreadQueue,
} from './slice';
import { cacheCreatedThread, refreshThreads } from './threadCache';

interface DeliveryContext {
  scope: UserScope;
  socket: SocketClient;
  /** Resolves after `durationMs`, or rejects if the session ends earlier. */
  delay: (durationMs: number) => Promise<void>;
}

const MAX_SEND_ATTEMPTS = 3;
const RETRY_DELAY_MS = 2000;

function createThread(
  scope: UserScope,
  id: string,
  request: ThreadRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, queryClient }) => {
    // The server shares the number in the profile, so `newPhone` is saved there first.
    if (
      request.newPhone &&
      request.newPhone !== selectUser(getState())?.phone
    ) {
      await dispatch(updateAccount({ phone: request.newPhone }));
      assertSessionOpen(scope.signal);
    }
    const thread = await getResponseData(
      api.PUT('/threads/{id}', {
        params: { path: { id } },
        body: request.body,
      }),
    );
    assertSessionOpen(scope.signal);
    cacheCreatedThread(queryClient, thread);
  };
}

/** Every step is idempotent, so an attempt can be repeated from any point. */
function attemptDelivery(
  { scope, socket }: DeliveryContext,
  message: QueuedMessage,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { queryClient }) => {
    const { id, threadId, body, photoIds, request } = message;
    for (const [index, photoId] of photoIds.entries()) {
      if (index >= message.uploadedPhotoCount) {
        await dispatch(uploadPhotoFile({ id: photoId }));
        await dispatch(
          updateInQueue(scope, { ...message, uploadedPhotoCount: index + 1 }),
        );
      }
    }
    if (request) {
      await dispatch(createThread(scope, threadId, request));
    }
    const sentMessage = await socket.sendMessage({
      id,
      threadId,
      body,
      photoIds,
    });
    cacheMessage(queryClient, sentMessage);
    await dispatch(catchUpMessages(threadId, sentMessage.sequence));
    await dispatch(removeFromQueue(scope, [id]));
  };
}

function applyFailure(message: QueuedMessage, error: unknown): QueuedMessage {
  const errorCode = getErrorCode(error);
  // The server removes a photo that no message refers to after 7 days.
  const isPhotoMissing = errorCode === 'photo_not_found';
  const failedAttemptCount = message.delivery.failedAttemptCount + 1;
  const canRetry =
    (isTransientError(error) || isPhotoMissing) &&
    failedAttemptCount < MAX_SEND_ATTEMPTS;
  return {
    ...message,
    uploadedPhotoCount: isPhotoMissing ? 0 : message.uploadedPhotoCount,
    delivery: canRetry
      ? { state: 'queued', failedAttemptCount }
      : { state: 'failed', failedAttemptCount, errorCode },
  };
}

function recordFailure(
  { scope, delay }: DeliveryContext,
  messageId: string,
  error: unknown,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    assertSessionOpen(scope.signal);
    const message = selectQueuedMessage(getState(), messageId);
    // An attempt that fails because the device went offline is not counted.
    if (!message || !selectIsOnline(getState())) {
      return;
    }
    const updatedMessage = applyFailure(message, error);
    await dispatch(updateInQueue(scope, updatedMessage));
    if (!isFailed(updatedMessage)) {
      await delay(RETRY_DELAY_MS * updatedMessage.delivery.failedAttemptCount);
    }
  };
}

/** Stops at a failed message, because a later one must not be delivered before it. */
function flushThreadQueue(
  context: DeliveryContext,
  threadId: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectIsOnline(getState())) {
      const [message] = selectThreadQueue(getState(), threadId);
      if (!message || isFailed(message)) {
        return;
      }
      try {
        await dispatch(attemptDelivery(context, message));
        void dispatch(refreshThreads());
      } catch (error) {
        await dispatch(recordFailure(context, message.id, error));
      }
    }
  };
}

/** Sends each thread's messages in order, and the threads concurrently. */
export function flushMessageQueue(
  context: DeliveryContext,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const threadIds = new Set(
      selectQueuedMessages(getState()).map(({ threadId }) => threadId),
    );
    await Promise.all(
      [...threadIds].map(threadId =>
        context.scope.runExclusive(`delivery/${threadId}`, () =>
          dispatch(flushThreadQueue(context, threadId)),
        ),
      ),
    );
  };
}
