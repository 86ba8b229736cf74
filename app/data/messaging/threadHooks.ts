import { useMemo } from 'react';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { getResponseData } from '@app/api/client';
import { useApi, useAppSelector } from '@app/data/hooks';
import { useUser } from '@app/data/session';
import type { Role } from '@app/domain/threads';
import type { components } from '@app/generated/api';

import { selectQueuedMessages, selectThreadQueue } from './slice';
import { cacheThread, findListedThread } from './threadCache';
import {
  buildPendingThread,
  buildThreadList,
  matchesFilter,
} from './threadList';
import {
  flattenThreadPages,
  getThreadListQuery,
  getThreadQuery,
  getUnreadCountQuery,
  type ThreadFilter,
} from './threadQueries';

type Schemas = components['schemas'];

export function useRole(): Role {
  const { role } = useUser();
  if (role === null) {
    throw new Error('useRole requires user.role to be set');
  }
  return role;
}

export function useUnreadCount(): number {
  return useQuery(getUnreadCountQuery(useApi())).data ?? 0;
}

/** The server's threads, merged with the requests that are still queued. */
export function useThreadList({
  unreadOnly,
  itemId,
  businessId,
}: ThreadFilter) {
  const api = useApi();
  const user = useUser();
  const role = useRole();
  const queuedMessages = useAppSelector(selectQueuedMessages);
  const query = useInfiniteQuery(
    getThreadListQuery(api, { unreadOnly, itemId, businessId }),
  );
  const unfilteredQuery = useInfiniteQuery({
    ...getThreadListQuery(api),
    enabled: false,
  });
  const pages = query.data ?? unfilteredQuery.data;

  const entries = useMemo(
    () =>
      buildThreadList(flattenThreadPages(pages), queuedMessages, user).filter(
        ({ thread }) =>
          matchesFilter(thread, { unreadOnly, itemId, businessId }, role),
      ),
    [pages, queuedMessages, user, role, unreadOnly, itemId, businessId],
  );
  return { entries, isLoaded: pages !== undefined, query };
}

/** Whether the owner or the business has blocked the other. A block covers all their threads. */
export function useIsBusinessBlocked(businessId: string): boolean {
  return useThreadList({ businessId }).entries.some(
    ({ thread }) => thread.isBlockedByOwner || thread.isBlockedByBusiness,
  );
}

/** While `isPending`, the request is queued and the server may not have the thread. */
export function useThread(threadId: string) {
  const queryClient = useQueryClient();
  const user = useUser();
  const [queuedMessage] = useAppSelector(state =>
    selectThreadQueue(state, threadId),
  );
  const pendingThread = useMemo(
    () =>
      queuedMessage?.request
        ? buildPendingThread(queuedMessage, queuedMessage.request, user)
        : undefined,
    [queuedMessage, user],
  );
  const isPending = pendingThread !== undefined;
  const query = useQuery({
    ...getThreadQuery(useApi(), threadId),
    initialData: () => findListedThread(queryClient, threadId),
    enabled: !isPending,
  });
  return { thread: query.data ?? pendingThread, isPending, query };
}

export function useUpdateSharing(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: Schemas['ThreadUpdate']) =>
      getResponseData(
        api.PATCH('/threads/{id}', { params: { path: { id } }, body }),
      ),
    onSuccess: thread => cacheThread(queryClient, thread),
  });
}

export function useSetBlocked(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const options = { params: { path: { id } } };
  return useMutation({
    mutationFn: (isBlocked: boolean) =>
      getResponseData(
        isBlocked
          ? api.PUT('/threads/{id}/block', options)
          : api.DELETE('/threads/{id}/block', options),
      ),
    onSuccess: thread => cacheThread(queryClient, thread),
  });
}

export function useReportThread(id: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: Schemas['ReportCreate']) =>
      api.POST('/threads/{id}/reports', { params: { path: { id } }, body }),
  });
}
