import { getErrorCode, isTransientError } from '@app/api/errors';
import { commitChanges } from '@app/data/inventory/persistence';
import { selectPhotos } from '@app/data/inventory/selectors';
import { uploadPhotoFile } from '@app/data/photos/files';
import { getUserFilePath } from '@app/data/photos/paths';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';
import type { LocalPhoto } from '@app/domain/records';

/** The only upload failure that the next sync retries automatically. */
const INTERRUPTED_CODE = 'upload_interrupted';

function needsUpload(photo: LocalPhoto): boolean {
  return (
    photo.syncState === 'synced' &&
    (photo.uploadState === 'pending' ||
      photo.uploadErrorCode === INTERRUPTED_CODE)
  );
}

function updatePhoto(
  scope: UserScope,
  photoId: string,
  fields: Partial<LocalPhoto>,
): AppThunk<Promise<void>> {
  return commitChanges(scope, state => {
    const photo = state.inventory.photo[photoId];
    return { saved: photo ? [{ ...photo, ...fields }] : [] };
  });
}

function uploadPhoto(
  scope: UserScope,
  photo: LocalPhoto,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { files } }) => {
    // An epoch change also queues the photos whose files this device never downloaded.
    const hasFile = await files.exists(getUserFilePath(scope, photo.fileName));
    const remoteKey = hasFile ? await dispatch(uploadPhotoFile(photo)) : null;
    await dispatch(
      updatePhoto(scope, photo.id, {
        uploadState: 'uploaded',
        uploadErrorCode: null,
        remoteKey,
      }),
    );
  };
}

/** Skips a photo that the server refuses, and rejects on a transient error. */
export function uploadPendingPhotos(scope: UserScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const photos = selectPhotos(getState()).filter(needsUpload);
    // Retries go last, so that one failing photo cannot block the others.
    const queue = [
      ...photos.filter(photo => photo.uploadState === 'pending'),
      ...photos.filter(photo => photo.uploadState === 'failed'),
    ];
    for (const photo of queue) {
      try {
        await dispatch(uploadPhoto(scope, photo));
      } catch (error) {
        const isTransient = isTransientError(error);
        const uploadErrorCode = isTransient
          ? INTERRUPTED_CODE
          : getErrorCode(error);
        await dispatch(
          updatePhoto(scope, photo.id, {
            uploadState: 'failed',
            uploadErrorCode,
          }),
        );
        if (isTransient) {
          throw error;
        }
      }
    }
  };
}
