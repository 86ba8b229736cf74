import { downloadFile } from '@app/data/downloadFile';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';
import type { FilePath } from '@app/platform';

import {
  getDraftFileName,
  getPhotoFileName,
  getThumbnailFileName,
  getUserFilePath,
} from './paths';

export type PhotoSize = 'thumbnail' | 'full';

/** A photo in a message has no record, and so no `fileName`. */
export interface PhotoReference {
  id: string;
  fileName?: string;
}

function downloadPhoto(
  scope: UserScope,
  photoId: string,
  size: PhotoSize,
): AppThunk<Promise<FilePath>> {
  return (dispatch, _getState, { services }) => {
    const isThumbnail = size === 'thumbnail';
    const getFileName = isThumbnail ? getThumbnailFileName : getPhotoFileName;
    const destination = getUserFilePath(scope, getFileName(photoId));
    const apiPath = `/photos/${photoId}?size=${size}`;

    return scope.runExclusive(destination, async () => {
      if (!(await services.files.exists(destination))) {
        await dispatch(downloadFile(scope, apiPath, destination));
      }
      return destination;
    });
  };
}

/** The path of the full-size local file if there is one, else of a download in `size`. */
export function resolvePhotoPath(
  { id, fileName = getPhotoFileName(id) }: PhotoReference,
  size: PhotoSize,
): AppThunk<Promise<FilePath>> {
  return async (dispatch, _getState, { getUserScope, services }) => {
    const scope = getUserScope();
    for (const candidate of [fileName, getDraftFileName(id)]) {
      const path = getUserFilePath(scope, candidate);
      if (await services.files.exists(path)) {
        return path;
      }
    }
    return dispatch(downloadPhoto(scope, id, size));
  };
}
