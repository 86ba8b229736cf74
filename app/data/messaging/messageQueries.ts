import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
} from '@tanstack/react-query';

import { type ApiClient, getResponseData } from '@app/api/client';
import { assertSessionOpen } from '@app/data/storage';
import type { AppThunk } from '@app/data/types';
import type { Message } from '@app/domain/threads';
import type { components } from '@app/generated/api';

type MessagePage = components['schemas']['MessagePage'];

/** The newest page is first. Together the pages have no gap in sequence. */
type MessagePages = InfiniteData<MessagePage>;

export const messageKeys = {
  lists: ['messages', 'list'] as const,
  list: (threadId: string) => [...messageKeys.lists, threadId] as const,
  request: (threadId?: string) => ['messages', 'request', threadId] as const,
};

export function fetchMessagePage(
  api: ApiClient,
  id: string,
  query: { before?: number; after?: number },
): Promise<MessagePage> {
  return getResponseData(
    api.GET('/threads/{id}/messages', { params: { path: { id }, query } }),
  );
}

export function getMessageListQuery(api: ApiClient, threadId: string) {
  return infiniteQueryOptions({
    queryKey: messageKeys.list(threadId),
    queryFn: ({ pageParam: before }) =>
      fetchMessagePage(api, threadId, { before }),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ hasMore, messages }) =>
      hasMore ? messages[0]?.sequence : undefined,
    // `catchUpMessages` fetches only what is missing.
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
}

/** In ascending sequence. */
export function flattenMessagePages(data: MessagePages | undefined): Message[] {
  return [...(data?.pages ?? [])].reverse().flatMap(page => page.messages);
}

/** Undefined when the thread's messages are not cached. */
function getHighestSequence(
  queryClient: QueryClient,
  threadId: string,
): number | undefined {
  const data = queryClient.getQueryData<MessagePages>(
    messageKeys.list(threadId),
  );
  return data && (data.pages[0]?.messages.at(-1)?.sequence ?? 0);
}

/** Ignores a `message` that is already cached or that would leave a gap. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const highestSequence =
    getHighestSequence(queryClient, message.threadId) ?? 0;
  if (message.sequence !== highestSequence + 1) {
    return;
  }
  queryClient.setQueryData<MessagePages>(
    messageKeys.list(message.threadId),
    data => {
      const [page = { messages: [], hasMore: false }, ...olderPages] =
        data?.pages ?? [];
      return {
        pages: [
          { ...page, messages: [...page.messages, message] },
          ...olderPages,
        ],
        pageParams: data?.pageParams ?? [undefined],
      };
    },
  );
}

/** Fetches from the highest cached sequence to `lastSequence`. Never rejects. */
export function catchUpMessages(
  threadId: string,
  lastSequence: number,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, queryClient, getUserScope }) => {
    const { signal } = getUserScope();

    async function fetchMissingPages(): Promise<void> {
      const after = getHighestSequence(queryClient, threadId);
      if (after === undefined || after >= lastSequence) {
        return;
      }
      const { messages, hasMore } = await fetchMessagePage(api, threadId, {
        after,
      });
      assertSessionOpen(signal);
      messages.forEach(message => cacheMessage(queryClient, message));
      if (hasMore) {
        await fetchMissingPages();
      }
    }

    try {
      await queryClient.ensureInfiniteQueryData(
        getMessageListQuery(api, threadId),
      );
      await fetchMissingPages();
    } catch {
      // The next event or reconnect repeats the catch-up.
    }
  };
}
