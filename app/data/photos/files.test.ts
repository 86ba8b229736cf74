import { deleteRecord } from '@app/data/inventory';
import { signOut } from '@app/data/session';
import { createDeferredHandler } from '@test/deferredHandler';
import { buildPhoto } from '@test/factories/records';
import { pickPhotos } from '@test/pickPhotos';
import { startTestStore } from '@test/store';

import { resolvePhotoPath } from './download';
import { copyPhoto, sharePhoto } from './files';

const photo = buildPhoto();

async function startSecondDevice() {
  const testStore = await startTestStore();
  testStore.api.on('get', '/photos/{id}', () => new Response('JPEG'));
  return testStore;
}

it('downloads a photo on first view and keeps it', async () => {
  const { services, store, restart } = await startSecondDevice();
  const path = await store.dispatch(resolvePhotoPath(photo, 'full'));
  services.network.setOnline(false);

  const restarted = await restart();

  expect(await restarted.store.dispatch(resolvePhotoPath(photo, 'full'))).toBe(
    path,
  );
});

it('downloads once for two concurrent views', async () => {
  const { api, store } = await startSecondDevice();

  await Promise.all([
    store.dispatch(resolvePhotoPath(photo, 'thumbnail')),
    store.dispatch(resolvePhotoPath(photo, 'thumbnail')),
  ]);

  expect(api.getRequests('get', '/photos/{id}')).toMatchObject([
    { query: { size: 'thumbnail' } },
  ]);
});

it('reports a photo that another device has not uploaded yet', async () => {
  const { store } = await startTestStore();

  await expect(
    store.dispatch(resolvePhotoPath(photo, 'full')),
  ).rejects.toMatchObject({ code: 'not_found' });
});

it('leaves no file from a download that finishes after sign-out', async () => {
  const { api, services, store } = await startTestStore();
  const download = createDeferredHandler<Response>();
  api.on('get', '/photos/{id}', download.handleRequest);
  const path = store.dispatch(resolvePhotoPath(photo, 'full'));
  await download.requested;
  await store.dispatch(signOut());

  download.respond(new Response('JPEG'));

  await expect(path).rejects.toMatchObject({ code: 'unauthorized' });
  expect(services.files.listAllPaths()).toEqual([]);
});

it('shares the full photo when only its thumbnail is local', async () => {
  const { services, store } = await startSecondDevice();
  await store.dispatch(resolvePhotoPath(photo, 'thumbnail'));
  const shareFile = jest.spyOn(services.sharing, 'shareFile');

  await store.dispatch(sharePhoto(photo));

  expect(shareFile.mock.lastCall?.[0].path).toContain(photo.fileName);
});

it('keeps a copy when the original photo is deleted', async () => {
  const { services, store } = await startTestStore({ photos: [photo] });
  const copy = await store.dispatch(copyPhoto(photo, 'copy-id'));

  await store.dispatch(deleteRecord({ type: 'photo', id: photo.id }));

  expect(services.files.listAllPaths()).toEqual([
    expect.stringContaining(copy.id),
  ]);
});

it('removes at start-up the drafts of a form that was open at termination', async () => {
  const testStore = await startTestStore();
  await pickPhotos(testStore);

  await testStore.restart();

  expect(testStore.services.files.listAllPaths()).toEqual([]);
});
