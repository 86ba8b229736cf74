import { v7 as generateTimeOrderedUuid } from 'uuid';

import { AppError } from '@app/api/errors';
import type { AppThunk } from '@app/data/types';
import { MAX_PHOTO_EDGE } from '@app/domain/limits';
import type { PhotoFile } from '@app/domain/records';
import type { FilePath } from '@app/platform';

import { removePhotoFiles } from './files';
import { getDraftFileName, getUserFilePath } from './paths';

export type PickSource = 'camera' | 'library';

/** Cancelling the picker gives `picked` with no photos. */
export type PickResult =
  | {
      status: 'picked';
      photos: PhotoFile[];
      /** Whether the user selected more than `maxCount`. */
      isTruncated: boolean;
    }
  | { status: 'denied' };

function createDrafts(sources: FilePath[]): AppThunk<Promise<PhotoFile[]>> {
  return async (dispatch, _getState, { getUserScope, services }) => {
    const scope = getUserScope();
    const drafts: PhotoFile[] = [];
    try {
      // One at a time, because a decoded camera image takes about 50 MB.
      for (const source of sources) {
        const id = generateTimeOrderedUuid();
        const fileName = getDraftFileName(id);
        const { width, height } = await services.photos.resize({
          source,
          destination: getUserFilePath(scope, fileName),
          maxLongEdge: MAX_PHOTO_EDGE,
        });
        drafts.push({ id, fileName, width, height });
      }
      return drafts;
    } catch (error) {
      await dispatch(removePhotoFiles(drafts));
      throw new AppError('photo_unusable', String(error));
    }
  };
}

export function pickDraftPhotos(
  source: PickSource,
  maxCount: number,
): AppThunk<Promise<PickResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.photos.pick(
      source === 'camera' ? 'camera' : 'photoLibrary',
      maxCount,
    );
    if (result.status === 'unavailable') {
      throw new AppError(
        'camera_unavailable',
        `Source ${source} is unavailable`,
      );
    }
    if (result.status === 'denied') {
      return { status: 'denied' };
    }
    if (result.status !== 'picked') {
      return { status: 'picked', photos: [], isTruncated: false };
    }
    const { paths, isTruncated } = result;
    try {
      const photos = await dispatch(createDrafts(paths));
      return { status: 'picked', photos, isTruncated };
    } finally {
      await Promise.allSettled(paths.map(path => services.files.remove(path)));
    }
  };
}

/** Waits for `pick` and removes its files. A rejected `pick` has none. */
export function removeDraftPhotos(
  pick: Promise<PickResult>,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const result = await pick.catch(() => null);
    if (result?.status === 'picked') {
      await dispatch(removePhotoFiles(result.photos));
    }
  };
}
