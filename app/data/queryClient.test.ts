import { startTestStore, type TestStore } from '@test/store';

import { signOut } from './session';

const PERSISTER_DELAY_MS = 3_000;

async function cacheQuery(
  { extra }: TestStore,
  name: string,
  queryFn: () => unknown,
  persist = true,
) {
  await extra.queryClient.prefetchQuery({
    queryKey: [name],
    queryFn,
    meta: { persist },
  });
  await jest.advanceTimersByTimeAsync(PERSISTER_DELAY_MS);
}

async function readAfterRestart(testStore: TestStore, name: string) {
  const { extra } = await testStore.restart();
  return extra.queryClient.getQueryData([name]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restores a persisted query a year later', async () => {
  const testStore = await startTestStore();
  await cacheQuery(testStore, 'search', () => 'results');

  jest.setSystemTime(Date.now() + 365 * 24 * 60 * 60 * 1000);

  expect(await readAfterRestart(testStore, 'search')).toBe('results');
});

it('does not restore a query without meta.persist', async () => {
  const testStore = await startTestStore();

  await cacheQuery(testStore, 'search', () => 'results', false);

  expect(await readAfterRestart(testStore, 'search')).toBeUndefined();
});

it('restores only the first page of a paged query', async () => {
  const testStore = await startTestStore();

  await cacheQuery(testStore, 'threads', () => ({
    pages: ['first', 'second'],
    pageParams: [null, 'next'],
  }));

  expect(await readAfterRestart(testStore, 'threads')).toEqual({
    pages: ['first'],
    pageParams: [null],
  });
});

it('restores the data of a query whose refetch failed', async () => {
  const testStore = await startTestStore();
  await cacheQuery(testStore, 'search', () => 'results');

  await cacheQuery(testStore, 'search', () =>
    Promise.reject(new Error('Refetch failed')),
  );

  expect(await readAfterRestart(testStore, 'search')).toBe('results');
});

it('drops the oldest query when the cache exceeds the storage limit', async () => {
  const testStore = await startTestStore();
  await cacheQuery(testStore, 'older', () => 'x'.repeat(400_000));

  await cacheQuery(testStore, 'newer', () => 'x'.repeat(400_000));

  expect(await readAfterRestart(testStore, 'older')).toBeUndefined();
  expect(await readAfterRestart(testStore, 'newer')).toHaveLength(400_000);
});

it('clears the cache on sign-out', async () => {
  const testStore = await startTestStore();
  await cacheQuery(testStore, 'search', () => 'results');

  await testStore.store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(PERSISTER_DELAY_MS);

  expect(testStore.extra.queryClient.getQueryData(['search'])).toBeUndefined();
  expect(testStore.services.keyValueStorage.entries.size).toBe(0);
});
