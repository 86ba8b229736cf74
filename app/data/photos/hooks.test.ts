import { waitFor } from '@testing-library/react-native';

import { saveItem } from '@app/data/inventory';
import type { PhotoFile } from '@app/domain/records';
import { buildItem, buildPhoto } from '@test/factories/records';
import { renderAppHook } from '@test/render';

import { usePhotoPicker, usePhotoUri } from './hooks';

describe('usePhotoPicker', () => {
  async function pickTwoPhotos() {
    const hook = await renderAppHook(usePhotoPicker, { isOnline: false });
    hook.services.photos.queuePhotos(2);
    const { photos } = (await hook.result.current('library', 2)) as {
      photos: PhotoFile[];
    };
    return { ...hook, photos };
  }

  it('resizes to a long edge of 2,048 px', async () => {
    const { photos } = await pickTwoPhotos();

    expect(photos[0]).toMatchObject({ width: 2048, height: 1536 });
  });

  it('leaves no file after the form is cancelled', async () => {
    const { services, unmount } = await pickTwoPhotos();

    unmount();

    await waitFor(() => expect(services.files.listAllPaths()).toEqual([]));
  });

  it('leaves one file per photo after the form is saved', async () => {
    const { photos, services, store, unmount } = await pickTwoPhotos();

    await store.dispatch(
      saveItem({
        item: buildItem(),
        photos: photos.map(photo => ({ ...photo, kind: 'receipt' })),
      }),
    );
    unmount();

    const expectedPaths = photos.map(({ id }) =>
      expect.stringContaining(`/photos/${id}`),
    );
    await waitFor(() =>
      expect(services.files.listAllPaths()).toEqual(expectedPaths),
    );
  });

  it('reports a denied permission', async () => {
    const { result, services } = await renderAppHook(usePhotoPicker);
    services.permissions.setStatus('camera', 'blocked');

    expect(await result.current('camera', 1)).toEqual({ status: 'denied' });
  });

  it('leaves no file when a photo cannot be resized', async () => {
    const { result, services } = await renderAppHook(usePhotoPicker);
    services.photos.queuePhotos(1);
    jest
      .spyOn(services.photos, 'resize')
      .mockRejectedValue(new Error('Cannot decode image'));

    await expect(result.current('library', 1)).rejects.toMatchObject({
      code: 'photo_unusable',
    });

    expect(services.files.listAllPaths()).toEqual([]);
  });
});

describe('usePhotoUri', () => {
  it('shows a pending photo offline after the documents directory moves', async () => {
    const photo = buildPhoto({ uploadState: 'pending' });
    const { rerender, result, services } = await renderAppHook(
      () => usePhotoUri(photo, 'thumbnail'),
      {
        photos: [photo],
        isOnline: false,
      },
    );

    services.files.moveDocumentsDirectory();
    rerender({});

    await waitFor(() =>
      expect(services.files.readUri(result.current.uri ?? '')).toBeDefined(),
    );
  });

  it('reports an error for a photo that cannot be downloaded', async () => {
    const { result } = await renderAppHook(
      () => usePhotoUri({ id: 'remote' }, 'full'),
      { isOnline: false },
    );

    await waitFor(() => expect(result.current.isError).toBe(true));
  });
});
