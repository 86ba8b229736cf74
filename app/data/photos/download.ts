import { getAuthHeaders } from '@app/api/client';
import { ApiError, createNetworkError } from '@app/api/errors';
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

/** A photo in a message has no record, and so no fileName. */
export interface PhotoReference {
  id: string;
  fileName?: string;
}

function downloadPhoto(
  scope: UserScope,
  photoId: string,
  size: PhotoSize,
): AppThunk<Promise<FilePath>> {
  return (_dispatch, _getState, { apiUrl, services: { files } }) => {
    const isThumbnail = size === 'thumbnail';
    const getFileName = isThumbnail ? getThumbnailFileName : getPhotoFileName;
    const destination = getUserFilePath(scope, getFileName(photoId));
    const url = `${apiUrl}/photos/${photoId}?size=${size}`;

    return scope.runExclusive(destination, async () => {
      if (await files.exists(destination)) {
        return destination;
      }
      const { status } = await files
        .download({ url, headers: getAuthHeaders(scope.token), destination })
        .catch(error => Promise.reject(createNetworkError(error)));
      if (scope.signal.aborted) {
        // The session ended meanwhile, so the wipe may have missed this file.
        await files.remove(destination);
      }
      if (status !== 200) {
        throw new ApiError({
          code: status === 404 ? 'photo_not_found' : 'server_error',
          message: `Download of photo ${photoId} failed with status ${status}`,
          status,
        });
      }
      return destination;
    });
  };
}

/** The path of a local file of at least size, downloaded if there is none. */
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
