import { useEffect, useMemo } from 'react';
import { useInfiniteQuery } from '@tanstack/react-query';

import { selectIsForeground } from '@app/data/deviceSlice';
import {
  useApi,
  useAppDispatch,
  useAppSelector,
  useUserScope,
} from '@app/data/hooks';
import {
  getReadSequence,
  type Message,
  type Thread,
} from '@app/domain/threads';

import {
  catchUpMessages,
  flattenMessagePages,
  getMessageListQuery,
} from './messageQueries';
import { isFailed } from './queuedMessage';
import { removeFromQueue } from './queueStorage';
import { markThreadRead } from './readMarks';
import { selectThreadQueue, threadBlurred, threadFocused } from './slice';
import { useRole, useThread } from './threadHooks';

/** The thread's sent messages in sequence, and its unsent ones in queue order. */
export function useMessages(threadId: string) {
  const dispatch = useAppDispatch();
  const scope = useUserScope();
  const { thread, isPending, query: threadQuery } = useThread(threadId);
  const query = useInfiniteQuery({
    ...getMessageListQuery(useApi(), threadId),
    enabled: !isPending,
  });
  const messages = useMemo(() => flattenMessagePages(query.data), [query.data]);
  const queue = useAppSelector(state => selectThreadQueue(state, threadId));

  // `thread` is refetched after every event and reconnect, so it shows when messages are missing.
  const lastSequence = thread?.lastMessage?.sequence ?? 0;
  const hasMissingMessages = lastSequence > (messages.at(-1)?.sequence ?? 0);
  useEffect(() => {
    if (hasMissingMessages) {
      void dispatch(catchUpMessages(threadId, lastSequence));
    }
  }, [
    dispatch,
    hasMissingMessages,
    threadId,
    lastSequence,
    threadQuery.dataUpdatedAt,
  ]);

  // If every ack was lost, a message is marked as failed although the server has it.
  const deliveredId = queue.find(
    message =>
      isFailed(message) && messages.some(({ id }) => id === message.id),
  )?.id;
  useEffect(() => {
    if (deliveredId) {
      void dispatch(removeFromQueue(scope, [deliveredId]));
    }
  }, [dispatch, scope, deliveredId]);

  return { messages, queue, query };
}

/** While the thread is visible, marks messages as read and mutes its notifications. */
export function useReadTracking(
  thread: Thread,
  messages: Message[],
  isFocused: boolean,
): void {
  const dispatch = useAppDispatch();
  const role = useRole();
  const isVisible = useAppSelector(selectIsForeground) && isFocused;
  const lastReceivedSequence =
    messages.filter(message => message.senderRole !== role).at(-1)?.sequence ??
    0;

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    dispatch(threadFocused(thread.id));
    return () => {
      dispatch(threadBlurred(thread.id));
    };
  }, [dispatch, isFocused, thread.id]);

  useEffect(() => {
    if (isVisible && lastReceivedSequence > getReadSequence(thread, role)) {
      dispatch(markThreadRead(thread, role, lastReceivedSequence));
    }
  }, [dispatch, isVisible, lastReceivedSequence, role, thread]);
}
