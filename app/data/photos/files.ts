import { getResponseData } from '@app/api/client';
import { throwStorageError } from '@app/data/storage';
import type { AppThunk } from '@app/data/types';
import type { FilePath, LocalFile } from '@app/platform';

import { type PhotoReference, resolvePhotoPath } from './download';
import {
  getPhotoFileName,
  getThumbnailFileName,
  getUserFilePath,
} from './paths';

function describeJpeg(path: FilePath): LocalFile {
  return { path, name: 'photo.jpg', mimeType: 'image/jpeg' };
}

/** Copies the file of `photo`, which may be a draft, to the permanent file name for `id`. */
export function copyPhoto(
  photo: PhotoReference,
  id: string,
): AppThunk<Promise<Required<PhotoReference>>> {
  return async (dispatch, _getState, { getUserScope, services }) => {
    const fileName = getPhotoFileName(id);
    const destination = getUserFilePath(getUserScope(), fileName);
    const source = await dispatch(resolvePhotoPath(photo, 'full'));
    await services.files.copy(source, destination).catch(throwStorageError);
    return { id, fileName };
  };
}

/** Resolves to the photo's `remoteKey`. */
export function uploadPhotoFile({
  id,
  fileName = getPhotoFileName(id),
}: PhotoReference): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { api, getUserScope, services }) => {
    const path = getUserFilePath(getUserScope(), fileName);
    const form = new FormData();
    form.append('id', id);
    await services.files.appendToForm(form, 'file', describeJpeg(path));
    const { remoteKey } = await getResponseData(
      api.POST('/photos', {
        body: { id, file: fileName },
        bodySerializer: () => form,
      }),
    );
    return remoteKey;
  };
}

/** Never rejects, because a leftover file is no reason to report a saved change as failed. */
export function removePhotoFiles(
  photos: readonly PhotoReference[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { getUserScope, services }) => {
    const paths = photos
      .flatMap(({ id, fileName = getPhotoFileName(id) }) => [
        fileName,
        getThumbnailFileName(id),
      ])
      .map(fileName => getUserFilePath(getUserScope(), fileName));
    await Promise.allSettled(paths.map(path => services.files.remove(path)));
  };
}

export function sharePhoto(photo: PhotoReference): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const path = await dispatch(resolvePhotoPath(photo, 'full'));
    await services.sharing.shareFile(describeJpeg(path));
  };
}
