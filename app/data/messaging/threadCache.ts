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

/** Keeps `dataUpdatedAt`, which the offline banner shows as the time of the last fetch. */
function updateListPages(
  queryClient: QueryClient,
  updatePage: (threads: Thread[], pageIndex: number) => Thread[],
): void {
  const listQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey: threadKeys.lists });
  for (const { queryKey, state } of listQueries) {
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

/** Updates `thread` in its detail query and in every list query that contains it. */
export function cacheThread(queryClient: QueryClient, thread: Thread): void {
  queryClient.setQueryData(threadKeys.detail(thread.id), thread);
  updateListPages(queryClient, threads =>
    threads.map(entry => (entry.id === thread.id ? thread : entry)),
  );
}

/**
 * Adds `thread` to every list query, so that it stays visible between leaving
 * the queue and the next refetch. `useThreadList` applies each list's filter.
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
    // Invalidation does not restart a query's first fetch, whose result may already be stale.
    await queryClient.cancelQueries({ queryKey: threadKeys.all });
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: threadKeys.all }),
      queryClient.prefetchInfiniteQuery(getThreadListQuery(api)),
    ]);
  };
}
