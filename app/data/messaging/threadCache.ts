import type { QueryClient } from '@tanstack/react-query';

import type { AppThunk } from '@app/data/types';
import type { Thread } from '@app/domain/threads';

import {
  flattenThreadPages,
  getThreadListQuery,
  threadKeys,
  type ThreadPages,
} from './threadQueries';

export function findListedThread(
  queryClient: QueryClient,
  threadId: string,
): Thread | undefined {
  return queryClient
    .getQueriesData<ThreadPages>({ queryKey: threadKeys.lists })
    .flatMap(([, data]) => flattenThreadPages(data))
    .find(thread => thread.id === threadId);
}

/** Keeps dataUpdatedAt, which the offline banner shows as the time of the last fetch. */
function updateListPages(
  queryClient: QueryClient,
  updatePage: (threads: Thread[], pageIndex: number) => Thread[],
): void {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: threadKeys.lists })) {
    queryClient.setQueryData<ThreadPages>(
      queryKey,
      data =>
        data && {
          ...data,
          pages: data.pages.map((page, index) => ({
            ...page,
            threads: updatePage(page.threads, index),
          })),
        },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** Writes thread to its own query and to the lists that contain it. */
export function cacheThread(queryClient: QueryClient, thread: Thread): void {
  queryClient.setQueryData(threadKeys.detail(thread.id), thread);
  updateListPages(queryClient, threads =>
    threads.map(entry => (entry.id === thread.id ? thread : entry)),
  );
}

/**
 * Lists thread at once, so that it stays visible after it leaves the queue.
 * useThreadList drops it from a list whose filter it does not match.
 */
export function cacheCreatedThread(
  queryClient: QueryClient,
  thread: Thread,
): void {
  cacheThread(queryClient, thread);
  updateListPages(queryClient, (threads, pageIndex) =>
    pageIndex === 0 ? [thread, ...threads] : threads,
  );
}

/** Refetches the thread queries in use, and the main list for offline reading. */
export function refreshThreads(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, queryClient }) => {
    // Invalidation alone would accept a first fetch that began before the change.
    await queryClient.cancelQueries({ queryKey: threadKeys.all });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: threadKeys.all }),
      queryClient.prefetchInfiniteQuery(getThreadListQuery(api)),
    ]);
  };
}
