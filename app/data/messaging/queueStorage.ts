import { assertSessionOpen } from '@app/data/storage';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import { type QueuedMessage, queuedMessageSchema } from './queuedMessage';
import {
  queuedMessagesRemoved,
  queuedMessagesStored,
  queuedMessageUpdated,
} from './slice';

const KEY_PREFIX = 'messageQueue/';

/** Held while messages enter the queue, which keeps them in order. */
export const QUEUE_LOCK_NAME = 'messageQueue';

export function restoreQueue({
  storage,
  runExclusive,
}: UserScope): AppThunk<Promise<void>> {
  return dispatch =>
    runExclusive(QUEUE_LOCK_NAME, async () => {
      const { values: messages } = await storage.readAll(
        KEY_PREFIX,
        queuedMessageSchema,
      );
      dispatch(queuedMessagesStored(messages));
    });
}

export function addToQueue(
  { storage }: UserScope,
  message: QueuedMessage,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await storage.write({ [KEY_PREFIX + message.id]: message });
    dispatch(queuedMessagesStored([message]));
  };
}

export function updateInQueue(
  { storage, signal }: UserScope,
  message: QueuedMessage,
): AppThunk<Promise<void>> {
  return async dispatch => {
    // A failed write must not stop delivery. At worst, a step is repeated after a restart.
    await storage
      .write({ [KEY_PREFIX + message.id]: message })
      .catch(() => assertSessionOpen(signal));
    dispatch(queuedMessageUpdated(message));
  };
}

export function removeFromQueue(
  { storage }: UserScope,
  messageIds: string[],
): AppThunk<Promise<void>> {
  return async dispatch => {
    await storage.remove(messageIds.map(id => KEY_PREFIX + id));
    dispatch(queuedMessagesRemoved(messageIds));
  };
}
