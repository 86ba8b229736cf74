import { translateErrorCode } from '@app/api/errors';
import { selectPhotos } from '@app/data/inventory/selectors';
import { signOut } from '@app/data/session';
import { createDeferredHandler } from '@test/deferredHandler';
import { buildPhoto } from '@test/factories/records';
import { createFakeApi, FakeApiError, respondWithError } from '@test/fakeApi';
import { startSyncedStore, startTestStore } from '@test/store';

import { retrySync, syncNow } from './run';
import { selectSyncFailures } from './selectors';

const UPLOAD = { remoteKey: 'remote-key', width: 2048, height: 1536 };

function buildPendingPhoto(id = 'photo-1') {
  return buildPhoto({
    id,
    syncState: 'local',
    uploadState: 'pending',
    remoteKey: null,
  });
}

function failFirstUpload(error: Error, photos = [buildPendingPhoto()]) {
  const api = createFakeApi();
  api.on(
    'post',
    '/photos',
    jest.fn().mockRejectedValueOnce(error).mockReturnValue(UPLOAD),
  );
  return startSyncedStore({ api, photos });
}

it('uploads no file before its record is synced', async () => {
  const api = createFakeApi();
  api.on('put', '/sync', respondWithError(503, 'database_unavailable'));

  await startSyncedStore({ api, photos: [buildPendingPhoto()] });

  expect(api.getRequests('post', '/photos')).toEqual([]);
});

it('uploads a pending photo after the documents directory moves', async () => {
  const { services, restart } = await startSyncedStore({
    photos: [buildPendingPhoto()],
    isOnline: false,
  });
  services.files.moveDocumentsDirectory();
  const { store } = await restart();

  services.network.setOnline(true);
  await store.dispatch(syncNow());

  expect(selectPhotos(store.getState())).toMatchObject([
    { uploadState: 'uploaded', remoteKey: 'photo-1.jpg' },
  ]);
});

it('keeps a photo local and failed after an upload error', async () => {
  const { services, store } = await failFirstUpload(
    new TypeError('Network request failed'),
  );

  expect(selectPhotos(store.getState())).toMatchObject([
    { uploadState: 'failed' },
  ]);
  expect(services.files.listAllPaths()).toHaveLength(1);
});

it('repeats an interrupted upload on the next sync', async () => {
  const { store } = await failFirstUpload(
    new FakeApiError(503, 'photo_storage_unavailable'),
  );

  await store.dispatch(syncNow());

  expect(selectPhotos(store.getState())).toMatchObject([
    { uploadState: 'uploaded' },
  ]);
});

it('stores nothing from an upload that completes after sign-out', async () => {
  const api = createFakeApi();
  const upload = createDeferredHandler<typeof UPLOAD>();
  api.on('post', '/photos', upload.handleRequest);
  const { services, store } = await startTestStore({
    api,
    photos: [buildPendingPhoto()],
  });
  const sync = store.dispatch(syncNow());
  await upload.requested;
  await store.dispatch(signOut());

  upload.respond(UPLOAD);
  await sync;

  expect(services.keyValueStorage.entries.size).toBe(0);
});

describe('a photo that the server refuses', () => {
  const refusal = new FakeApiError(415, 'photo_not_jpeg');

  it('shows the reason', async () => {
    const { store } = await failFirstUpload(refusal);

    const reasons = selectSyncFailures(store.getState()).map(({ errorCode }) =>
      translateErrorCode(errorCode),
    );
    expect(reasons).toEqual(['This file isn’t a JPEG photo.']);
  });

  it('does not block the next photo', async () => {
    const { store } = await failFirstUpload(refusal, [
      buildPendingPhoto(),
      buildPendingPhoto('photo-2'),
    ]);

    expect(selectPhotos(store.getState())).toMatchObject([
      { uploadState: 'failed' },
      { uploadState: 'uploaded' },
    ]);
  });

  it('is not uploaded again by an ordinary sync', async () => {
    const { api, store } = await failFirstUpload(refusal);

    await store.dispatch(syncNow());

    expect(api.getRequests('post', '/photos')).toHaveLength(1);
  });

  it('is uploaded again by retrySync', async () => {
    const { store } = await failFirstUpload(refusal);

    await store.dispatch(retrySync());

    expect(selectPhotos(store.getState())).toMatchObject([
      { uploadState: 'uploaded', remoteKey: 'remote-key' },
    ]);
  });
});
