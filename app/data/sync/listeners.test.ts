import { saveItem } from '@app/data/inventory';
import { buildItem, buildUser } from '@test/factories/records';
import { buildPullResponse, buildPushResponse } from '@test/factories/sync';
import { createFakeApi, respondWithError } from '@test/fakeApi';
import { startSyncedStore } from '@test/store';
import { waitForSync } from '@test/waitForState';

import { syncNow } from './run';
import { selectSyncStatus } from './selectors';

const items = [buildItem({ syncState: 'local' })];

afterEach(() => jest.useRealTimers());

it('sends an edit in one request', async () => {
  const { api, store } = await startSyncedStore();
  const pullCount = api.getRequests('get', '/sync').length;

  await store.dispatch(saveItem({ item: buildItem() }));
  await waitForSync(store);

  expect(api.getRequests('put', '/sync')).toHaveLength(1);
  expect(api.getRequests('get', '/sync')).toHaveLength(pullCount);
});

it('does not pull after consecutive edits on this device', async () => {
  const { api, store } = await startSyncedStore();
  api.on('put', '/sync', () =>
    buildPushResponse({ previousCursor: 1, cursor: 2 }),
  );
  await store.dispatch(saveItem({ item: buildItem() }));
  await waitForSync(store);
  api.on('put', '/sync', () =>
    buildPushResponse({ previousCursor: 2, cursor: 3 }),
  );

  await store.dispatch(saveItem({ item: buildItem() }));
  await waitForSync(store);

  expect(api.getRequests('get', '/sync')).toHaveLength(1);
});

it('pulls after an edit when another device has made changes', async () => {
  const otherItem = buildItem();
  const { api, store } = await startSyncedStore();
  api.on('put', '/sync', () =>
    buildPushResponse({ previousCursor: 2, cursor: 3 }),
  );
  api.on('get', '/sync', () =>
    buildPullResponse({ items: [otherItem], cursor: 3 }),
  );

  await store.dispatch(saveItem({ item: buildItem() }));
  await waitForSync(store);

  expect(store.getState().inventory.item[otherItem.id]).toEqual(otherItem);
});

it('pushes pending changes on reconnect', async () => {
  const { services, store } = await startSyncedStore({
    items,
    isOnline: false,
  });

  services.network.setOnline(true);
  await waitForSync(store);

  expect(selectSyncStatus(store.getState()).pendingCount).toBe(0);
});

it('pulls on foreground', async () => {
  const { api, services, store } = await startSyncedStore();
  services.appState.setForeground(false);

  services.appState.setForeground(true);
  await waitForSync(store);

  expect(api.getRequests('get', '/sync')).toHaveLength(2);
});

it('retries after a server error', async () => {
  jest.useFakeTimers();
  const api = createFakeApi();
  api.on('put', '/sync', respondWithError(503, 'database_unavailable'));
  const { store } = await startSyncedStore({ api, items });
  api.on('put', '/sync', () => buildPushResponse());

  await jest.advanceTimersByTimeAsync(2_000);
  await waitForSync(store);

  expect(selectSyncStatus(store.getState())).toMatchObject({
    pendingCount: 0,
    errorCode: null,
  });
});

it('has no lastSyncedAt until a pull succeeds', async () => {
  const api = createFakeApi();
  api.on('get', '/sync', respondWithError(503, 'database_unavailable'));

  const { store } = await startSyncedStore({ api, items, hasSynced: false });

  expect(selectSyncStatus(store.getState()).lastSyncedAt).toBeNull();
});

it('reports pending changes when syncNow runs offline', async () => {
  const { store } = await startSyncedStore({ items, isOnline: false });

  expect(await store.dispatch(syncNow())).toEqual({ hasPendingChanges: true });
});

it('does not sync a business account', async () => {
  const { api, store } = await startSyncedStore({
    user: buildUser({ role: 'business' }),
  });

  await store.dispatch(syncNow());

  expect(api.getRequests('get', '/sync')).toEqual([]);
});
