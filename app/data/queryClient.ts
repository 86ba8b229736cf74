import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClient,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { isTransientError } from '@app/api/errors';

import type { UserScope } from './userScope';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { persist?: boolean };
  }
}

type PersistedQuery = PersistedClient['clientState']['queries'][number];

const MAX_QUERY_RETRIES = 2;
// AsyncStorage on Android can fail on a value over 2 MB, and a code unit takes up to 3 bytes.
const MAX_PERSISTED_LENGTH = 600_000;

const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // A garbage-collected query would also be removed from the offline cache.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < MAX_QUERY_RETRIES && isTransientError(error),
      },
      // Offline, a mutation fails with a message instead of pausing.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function keepFirstPage(query: PersistedQuery): PersistedQuery {
  const { data: infiniteData } = infiniteDataSchema.safeParse(query.state.data);
  if (!infiniteData) {
    return query;
  }
  const data = {
    pages: infiniteData.pages.slice(0, 1),
    pageParams: infiniteData.pageParams.slice(0, 1),
  };
  return { ...query, state: { ...query.state, data } };
}

/** The data of a query whose refetch failed is still valid after a restart. */
function clearError(query: PersistedQuery): PersistedQuery {
  const { state } = query;
  return {
    ...query,
    state: {
      ...state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
}

/** Keeps the most recently updated queries that fit in `MAX_PERSISTED_LENGTH`. */
function serializeClient(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(query => clearError(keepFirstPage(query)))
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter(query => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= MAX_PERSISTED_LENGTH;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** Restores the queries marked `meta.persist`, then saves them on each change. */
export function restoreQueryCache(
  queryClient: QueryClient,
  { storage, signal }: UserScope,
): Promise<void> {
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      key: 'queries',
      serialize: serializeClient,
      storage: {
        getItem: key => storage.read(key, z.string()),
        setItem: (key, value) => storage.write({ [key]: value }),
        removeItem: key => storage.remove([key]),
      },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.persist === true && query.state.data !== undefined,
    },
  });
  signal.addEventListener('abort', unsubscribe);
  return restored;
}
