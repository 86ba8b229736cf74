import { skipToken, useQuery } from '@tanstack/react-query';

import { useAppDispatch } from '@app/data/hooks';
import type { PhotoReference } from '@app/data/photos';
import type { AppThunk } from '@app/data/types';
import {
  getRequestNotes,
  type Message,
  type RequestItem,
  type Thread,
} from '@app/domain/threads';

import {
  fetchMessagePage,
  flattenMessagePages,
  messageKeys,
} from './messageQueries';
import { selectThreadQueue } from './slice';
import { getThreadQuery } from './threadQueries';

export interface RequestContent {
  item: RequestItem | null;
  issue: string;
  notes: string;
  photos: PhotoReference[];
}

function buildRequestContent(
  { itemId, itemSnapshot }: Pick<Thread, 'itemId' | 'itemSnapshot'>,
  firstMessage: Pick<Message, 'body' | 'photoIds'> = { body: '', photoIds: [] },
): RequestContent {
  const issue = itemSnapshot?.issue ?? '';
  return {
    item: itemId && itemSnapshot ? { ...itemSnapshot, id: itemId } : null,
    issue,
    notes: getRequestNotes(firstMessage.body, issue),
    photos: firstMessage.photoIds.map(id => ({ id })),
  };
}

/** Prefers the queue and the cache, so that it also works offline. */
function loadRequestContent(
  threadId: string,
): AppThunk<Promise<RequestContent>> {
  return async (_dispatch, getState, { api, queryClient }) => {
    const [queuedMessage] = selectThreadQueue(getState(), threadId);
    if (queuedMessage?.request) {
      return buildRequestContent(queuedMessage.request.body, queuedMessage);
    }
    const thread = await queryClient.ensureQueryData(
      getThreadQuery(api, threadId),
    );
    const cachedMessages = flattenMessagePages(
      queryClient.getQueryData(messageKeys.list(threadId)),
    );
    const firstMessage =
      cachedMessages.find(message => message.sequence === 1) ??
      (await fetchMessagePage(api, threadId, { before: 2 })).messages[0];
    return buildRequestContent(thread, firstMessage);
  };
}

/** What the owner wrote and attached in the request that started a thread. */
export function useRequestContent(threadId: string | undefined) {
  const dispatch = useAppDispatch();
  return useQuery({
    queryKey: messageKeys.request(threadId),
    queryFn: threadId
      ? () => dispatch(loadRequestContent(threadId))
      : skipToken,
    networkMode: 'always',
    retry: false,
  });
}
