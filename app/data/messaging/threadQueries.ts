import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query';

import { type ApiClient, getResponseData } from '@app/api/client';
import type { Thread } from '@app/domain/threads';
import type { components } from '@app/generated/api';

export type ThreadPages = InfiniteData<components['schemas']['ThreadPage']>;

export interface ThreadFilter {
  unreadOnly?: boolean;
  itemId?: string;
  businessId?: string;
}

export const threadKeys = {
  all: ['threads'] as const,
  lists: ['threads', 'list'] as const,
  list: ({ unreadOnly = false, itemId, businessId }: ThreadFilter = {}) =>
    [...threadKeys.lists, { unreadOnly, itemId, businessId }] as const,
  details: ['threads', 'detail'] as const,
  detail: (threadId: string) => [...threadKeys.details, threadId] as const,
  unreadCount: ['threads', 'unreadCount'] as const,
};

/** Updates an existing detail query, so that offline it is as recent as the list. */
function updateThreadDetail(queryClient: QueryClient, thread: Thread): void {
  queryClient.setQueryData<Thread>(
    threadKeys.detail(thread.id),
    cachedThread => cachedThread && thread,
  );
}

export function getThreadListQuery(api: ApiClient, filter: ThreadFilter = {}) {
  return infiniteQueryOptions({
    queryKey: threadKeys.list(filter),
    async queryFn({ client, pageParam: cursor, signal }) {
      const page = await getResponseData(
        api.GET('/threads', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      );
      if (!signal.aborted) {
        page.threads.forEach(thread => updateThreadDetail(client, thread));
      }
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // Offline, a filtered list is derived from the unfiltered one.
    meta: { persist: !Object.values(filter).some(Boolean) },
  });
}

export function fetchThread(api: ApiClient, id: string): Promise<Thread> {
  return getResponseData(
    api.GET('/threads/{id}', { params: { path: { id } } }),
  );
}

export function getThreadQuery(api: ApiClient, threadId: string) {
  return queryOptions({
    queryKey: threadKeys.detail(threadId),
    queryFn: () => fetchThread(api, threadId),
  });
}

export function getUnreadCountQuery(api: ApiClient) {
  return queryOptions({
    queryKey: threadKeys.unreadCount,
    queryFn: async ({ signal }) =>
      (await getResponseData(api.GET('/threads/unread-count', { signal })))
        .unreadCount,
    meta: { persist: true },
  });
}

export function flattenThreadPages(data: ThreadPages | undefined): Thread[] {
  return data?.pages.flatMap(page => page.threads) ?? [];
}
