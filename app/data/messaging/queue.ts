import { v4 as generateUuid } from 'uuid';

import type { PhotoReference } from '@app/data/photos/download';
import { copyPhoto, removePhotoFiles } from '@app/data/photos/files';
import type { AppThunk } from '@app/data/types';

import type { QueuedMessage, ThreadRequest } from './queuedMessage';
import {
  addToQueue,
  QUEUE_LOCK_NAME,
  removeFromQueue,
  updateInQueue,
} from './queueStorage';
import {
  selectQueuedMessage,
  selectQueuedMessages,
  selectThreadQueue,
} from './slice';

export interface NewMessage {
  /** A message whose `id` is already queued is ignored. */
  id: string;
  threadId: string;
  body: string;
  photos: readonly PhotoReference[];
  request?: ThreadRequest;
}

const INITIAL_DELIVERY = { state: 'queued', failedAttemptCount: 0 } as const;

function removeAttachments(photoIds: string[]): AppThunk<Promise<void>> {
  return removePhotoFiles(photoIds.map(id => ({ id })));
}

/** Resolves once the message and copies of its photos are on disk. */
export function enqueueMessage({
  photos,
  request,
  ...content
}: NewMessage): AppThunk<Promise<void>> {
  return (dispatch, getState, { getUserScope }) => {
    const scope = getUserScope();
    const copies = photos.map(photo => ({ photo, id: generateUuid() }));
    const photoIds = copies.map(({ id }) => id);

    async function storeMessage(): Promise<void> {
      for (const { photo, id } of copies) {
        await dispatch(copyPhoto(photo, id));
      }
      const lastQueuedAt =
        selectQueuedMessages(getState()).at(-1)?.queuedAt ?? 0;
      await dispatch(
        addToQueue(scope, {
          ...content,
          photoIds,
          request: request ?? null,
          queuedAt: Math.max(Date.now(), lastQueuedAt + 1),
          uploadedPhotoCount: 0,
          delivery: INITIAL_DELIVERY,
        }),
      );
    }

    return scope.runExclusive(QUEUE_LOCK_NAME, async () => {
      if (selectQueuedMessage(getState(), content.id)) {
        return;
      }
      try {
        await storeMessage();
      } catch (error) {
        // If the session expired, the message may be stored, and then it needs its files.
        if (!scope.signal.aborted) {
          await dispatch(removeAttachments(photoIds));
        }
        throw error;
      }
    });
  };
}

export function retryFailedMessage(
  message: QueuedMessage,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { getUserScope }) =>
    dispatch(
      updateInQueue(getUserScope(), { ...message, delivery: INITIAL_DELIVERY }),
    );
}

/** Deleting a request also deletes the messages that were waiting for its thread. */
export function deleteFailedMessage(
  message: QueuedMessage,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getUserScope }) => {
    const messages = message.request
      ? selectThreadQueue(getState(), message.threadId)
      : [message];
    await dispatch(
      removeFromQueue(
        getUserScope(),
        messages.map(({ id }) => id),
      ),
    );
    await dispatch(
      removeAttachments(messages.flatMap(({ photoIds }) => photoIds)),
    );
  };
}
