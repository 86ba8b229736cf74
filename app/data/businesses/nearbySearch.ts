import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type ApiClient, getResponseData } from '@app/api/client';
import { useApi } from '@app/data/hooks';
import type { Business, BusinessPage } from '@app/domain/businesses';

import { businessKeys } from './keys';
import {
  type BusinessSearch,
  businessSearchSchema,
  type SearchFilter,
  type SearchOrigin,
} from './search';

export type NearbyBusinessesQuery = ReturnType<typeof useNearbyBusinesses>;
type Cursor = string | null;
type SearchData = InfiniteData<BusinessPage, Cursor>;

const STALE_TIME_MS = 30_000;
const FIRST_PAGE_CURSOR = null as Cursor;
const QUERY_META = { persist: true };

function fetchPage(
  api: ApiClient,
  { origin, ...filter }: BusinessSearch,
  cursor: Cursor,
): Promise<BusinessPage> {
  const query = {
    ...(origin.type === 'device'
      ? origin.coordinates
      : { postcode: origin.postcode }),
    category: filter.category,
    radius: filter.radiusKm,
    includeChains: filter.includeChains,
    acceptsMessages: filter.requireMessaging,
    cursor,
  };
  return getResponseData(api.GET('/businesses', { params: { query } }));
}

function mergePages({ pages }: SearchData) {
  return {
    origin: pages[0]?.origin,
    businesses: pages.flatMap(page => page.businesses),
  };
}

/** The searches that have results in the cache, most recently fetched first. */
function listCachedSearches(queryClient: QueryClient) {
  return queryClient
    .getQueriesData<SearchData>({ queryKey: businessKeys.searches })
    .flatMap(([queryKey, data]) => {
      const search = businessSearchSchema.safeParse(queryKey.at(-1)).data;
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return data ? { search, updatedAt, ...mergePages(data) } : [];
    })
    .sort((left, right) => right.updatedAt - left.updatedAt);
}

export function findCachedBusiness(
  queryClient: QueryClient,
  businessId: string,
): { business: Business; updatedAt: number } | undefined {
  return listCachedSearches(queryClient)
    .flatMap(({ businesses, updatedAt }) =>
      businesses.map(business => ({ business, updatedAt })),
    )
    .find(({ business }) => business.id === businessId);
}

export function useNearbyBusinesses(search: BusinessSearch) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: businessKeys.search(search),
    queryFn: ({ pageParam }) => fetchPage(api, search, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    staleTime: STALE_TIME_MS,
    meta: QUERY_META,
  });
}

export function useLastCachedSearch(): BusinessSearch | undefined {
  return listCachedSearches(useQueryClient())[0]?.search;
}

/**
 * Returns a function that searches around a typed postcode and caches the
 * results. It resolves with the origin, or rejects with `postcode_not_found`.
 */
export function usePostcodeLookup(): (
  postcode: string,
  filter: SearchFilter,
) => Promise<SearchOrigin> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (postcode, filter) => {
    const typedOrigin = { type: 'postcode', postcode } as const;
    const typedSearch = { ...filter, origin: typedOrigin };
    const page = await fetchPage(api, typedSearch, FIRST_PAGE_CURSOR);
    const origin = { ...typedOrigin, postcode: page.postcode ?? postcode };
    // A query that `setQueryData` creates takes its `meta` from the defaults.
    queryClient.setQueryDefaults(businessKeys.searches, { meta: QUERY_META });
    queryClient.setQueryData<SearchData>(
      businessKeys.search({ ...filter, origin }),
      { pages: [page], pageParams: [FIRST_PAGE_CURSOR] },
    );
    return origin;
  };
}
