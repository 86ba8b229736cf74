import {
  type InfiniteData,
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
} from '@tanstack/react-query';

import { type ApiClient, getResponseData } from '@app/api/client';
import type { Thread } from '@app/domain/threads';
import type { components } from '@app/generated/api';

type ThreadPages = InfiniteData<components['schemas']['ThreadPage']>;

export interface ThreadFilter {
  unreadOnly?: boolean;
  itemId?: string;
}

export const threadKeys = {
  all: ['threads'] as const,
  lists: ['threads', 'list'] as const,
  list: ({ unreadOnly = false, itemId }: ThreadFilter = {}) =>
    [...threadKeys.lists, { unreadOnly, itemId }] as const,
  details: ['threads', 'detail'] as const,
  detail: (threadId: string) => [...threadKeys.details, threadId] as const,
  unreadCount: ['threads', 'unreadCount'] as const,
};

export function getThreadListQuery(api: ApiClient, filter: ThreadFilter = {}) {
  return infiniteQueryOptions({
    queryKey: threadKeys.list(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      getResponseData(
        api.GET('/threads', {
          params: { query: { ...filter, cursor } },
          signal,
        }),
      ),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
    // Offline, a filtered list is derived from the unfiltered one.
    meta: { persist: !filter.unreadOnly && !filter.itemId },
  });
}

export function getThreadQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: threadKeys.detail(id),
    queryFn: ({ signal }) =>
      getResponseData(
        api.GET('/threads/{id}', { params: { path: { id } }, signal }),
      ),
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

export function findListedThread(
  queryClient: QueryClient,
  threadId: string,
): Thread | undefined {
  return queryClient
    .getQueriesData<ThreadPages>({ queryKey: threadKeys.lists })
    .flatMap(([, data]) => flattenThreadPages(data))
    .find(thread => thread.id === threadId);
}

/** Writes thread to its own query and to the lists that contain it. */
export function cacheThread(queryClient: QueryClient, thread: Thread): void {
  queryClient.setQueryData(threadKeys.detail(thread.id), thread);
  queryClient.setQueriesData<ThreadPages>(
    { queryKey: threadKeys.lists },
    data =>
      data && {
        ...data,
        pages: data.pages.map(page => ({
          ...page,
          threads: page.threads.map(entry =>
            entry.id === thread.id ? thread : entry,
          ),
        })),
      },
  );
}

/** Lists thread at once, so that it stays visible after it leaves the queue. */
export function cacheCreatedThread(
  queryClient: QueryClient,
  thread: Thread,
): void {
  queryClient.setQueryData(threadKeys.detail(thread.id), thread);
  queryClient.setQueryData<ThreadPages>(
    threadKeys.list(),
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, index) =>
          index === 0 ? { ...page, threads: [thread, ...page.threads] } : page,
        ),
      },
  );
}

/** Refetches the thread queries in use and marks the others stale. */
export async function invalidateThreads(
  queryClient: QueryClient,
): Promise<void> {
  // Invalidation alone would accept a first fetch that began before the change.
  await queryClient.cancelQueries({ queryKey: threadKeys.all, type: 'active' });
  await queryClient.invalidateQueries({ queryKey: threadKeys.all });
}
