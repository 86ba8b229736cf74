import {
  type InfiniteQueryObserverBaseResult,
  onlineManager,
  type QueryObserverBaseResult,
} from '@tanstack/react-query';

/** For the end of a list. It neither cancels a running fetch nor repeats a failed one. */
export function loadNextPage(query: InfiniteQueryObserverBaseResult): void {
  if (query.hasNextPage && !query.isFetching && !query.isError) {
    void query.fetchNextPage();
  }
}

/** For pull-to-refresh. Offline, `refetch` would stay pending until the device reconnects. */
export async function refetchIfOnline(
  query: QueryObserverBaseResult,
): Promise<void> {
  if (onlineManager.isOnline()) {
    await query.refetch();
  }
}
