import { deleteRecord, saveItem } from '@app/data/inventory';
import { selectInventoryRecords } from '@app/data/inventory/selectors';
import { createDeferredHandler } from '@test/deferredHandler';
import { buildItem, buildPhoto, buildWarranty } from '@test/factories/records';
import { buildPullResponse, buildPushResponse } from '@test/factories/sync';
import { createFakeApi, respondWithError } from '@test/fakeApi';
import { startSyncedStore } from '@test/store';
import { waitForSync } from '@test/waitForState';

import { retrySync } from './run';
import { selectSyncFailures } from './selectors';

const item = buildItem({ syncState: 'local' });

/** Answers 422 to a push that contains an item named Invalid. */
function createValidatingApi() {
  const api = createFakeApi();
  api.on('put', '/sync', ({ body: { items = [] } }) => {
    const index = items.findIndex(({ name }) => name === 'Invalid');
    const detail = [{ loc: ['body', 'items', index, 'name'] }];
    return index === -1
      ? buildPushResponse()
      : Response.json({ detail }, { status: 422 });
  });
  return api;
}

function pushItem(response: Parameters<typeof buildPushResponse>[0]) {
  const api = createFakeApi();
  api.on('put', '/sync', () => buildPushResponse(response));
  return startSyncedStore({ api, items: [item] });
}

it('marks an accepted record as synced', async () => {
  const { store } = await pushItem({});

  expect(store.getState().inventory.item[item.id]?.syncState).toBe('synced');
});

it.each(['syncState', 'uploadState', 'fileName'])(
  'keeps %s on the device',
  async field => {
    const { api } = await startSyncedStore({
      photos: [buildPhoto({ syncState: 'local' })],
    });

    expect(
      api.getRequests('put', '/sync')[0]?.body.photos?.[0],
    ).not.toHaveProperty(field);
  },
);

it('pushes parents first, in batches of 500', async () => {
  const { api } = await startSyncedStore({
    items: Array.from({ length: 501 }, () => buildItem({ syncState: 'local' })),
    warranties: [buildWarranty({ syncState: 'local' })],
  });

  const counts = api
    .getRequests('put', '/sync')
    .map(({ body }) => [body.items?.length, body.warranties?.length]);
  expect(counts).toEqual([
    [500, 0],
    [1, 1],
  ]);
});

it('takes the stored version of a record whose updatedAt the server clamped', async () => {
  const updatedAt = '2020-01-01T00:00:00Z';

  const { store } = await pushItem({ items: [{ ...item, updatedAt }] });

  expect(store.getState().inventory.item[item.id]?.updatedAt).toBe(updatedAt);
});

it('removes a record whose push the server answers with a deletion', async () => {
  const { store } = await pushItem({
    deletions: [{ type: 'item', id: item.id }],
  });

  expect(store.getState().inventory.item).toEqual({});
});

it('repeats the push of a deleted record whose removal was interrupted', async () => {
  const { api, services, store, restart } = await startSyncedStore();
  const push = createDeferredHandler<ReturnType<typeof buildPushResponse>>();
  const deletions = [{ type: 'item' as const, id: item.id }];
  api.on('put', '/sync', push.handleRequest);
  await store.dispatch(saveItem({ item }));
  await push.requested;
  jest
    .spyOn(services.keyValueStorage, 'removeMany')
    .mockRejectedValueOnce(new Error('Process terminated'));
  push.respond(buildPushResponse({ deletions }));
  await waitForSync(store);
  api.on('put', '/sync', () => buildPushResponse({ deletions }));

  const restarted = await restart();
  await waitForSync(restarted.store);

  expect(restarted.store.getState().inventory.item).toEqual({});
});

it('corrects an edit made on a fast clock before the first sync', async () => {
  const serverTime = '2024-03-01T11:00:00.000Z';
  const api = createFakeApi();
  api.on('get', '/sync', () => buildPullResponse({ serverTime }));

  await startSyncedStore({
    api,
    hasSynced: false,
    items: [{ ...item, updatedAt: '2024-03-01T12:00:00.000Z' }],
  });

  expect(api.getRequests('put', '/sync')).toMatchObject([
    { body: { items: [{ updatedAt: serverTime }] } },
  ]);
});

describe('while a push is in flight', () => {
  async function startPendingPush() {
    const { api, store } = await startSyncedStore();
    const push = createDeferredHandler<ReturnType<typeof buildPushResponse>>();
    api.on('put', '/sync', push.handleRequest);
    await store.dispatch(saveItem({ item }));
    await push.requested;
    api.on('put', '/sync', respondWithError(503, 'database_unavailable'));
    return { push, store };
  }

  it('keeps a record that is edited again local', async () => {
    const { push, store } = await startPendingPush();

    await store.dispatch(saveItem({ item: { ...item, name: 'Edited' } }));
    push.respond(buildPushResponse({ items: [item] }));
    await waitForSync(store);

    expect(store.getState().inventory.item[item.id]).toMatchObject({
      name: 'Edited',
      syncState: 'local',
    });
  });

  it('does not restore a record that is deleted', async () => {
    const { push, store } = await startPendingPush();

    await store.dispatch(deleteRecord({ type: 'item', id: item.id }));
    push.respond(buildPushResponse({ items: [item] }));
    await waitForSync(store);

    expect(store.getState().inventory.item).toEqual({});
  });
});

describe('a rejected record', () => {
  const rejections = [
    {
      type: 'item' as const,
      id: item.id,
      code: 'record_limit_exceeded' as const,
    },
  ];

  it('is listed with the reason', async () => {
    const { store } = await pushItem({ rejections });

    expect(selectSyncFailures(store.getState())).toMatchObject([
      { id: item.id, itemName: item.name, errorCode: 'record_limit_exceeded' },
    ]);
  });

  it('is pushed again by retrySync', async () => {
    const { api, store } = await pushItem({ rejections });
    api.on('put', '/sync', () => buildPushResponse());

    await store.dispatch(retrySync());

    expect(store.getState().inventory.item[item.id]?.syncState).toBe('synced');
  });

  it('does not block the others after a 422', async () => {
    const invalidItem = buildItem({ name: 'Invalid', syncState: 'local' });

    const { store } = await startSyncedStore({
      api: createValidatingApi(),
      items: [item, invalidItem],
    });

    expect(store.getState().inventory.item).toMatchObject({
      [item.id]: { syncState: 'synced' },
      [invalidItem.id]: {
        syncState: 'failed',
        syncErrorCode: 'validation_failed',
      },
    });
  });

  it('syncs with its rejected children once it is corrected', async () => {
    const { store } = await startSyncedStore({
      items: [
        { ...item, syncState: 'failed', syncErrorCode: 'validation_failed' },
      ],
      warranties: [
        buildWarranty({
          itemId: item.id,
          syncState: 'failed',
          syncErrorCode: 'parent_not_found',
        }),
      ],
    });

    await store.dispatch(saveItem({ item }));
    await waitForSync(store);

    expect(selectInventoryRecords(store.getState())).toMatchObject([
      { syncState: 'synced' },
      { syncState: 'synced' },
    ]);
  });
});
