import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { type PickSource, usePhotoPicker } from '@app/data/photos';
import type { PhotoFile } from '@app/domain/records';
import { useActionSheet } from '@app/ui';

/** Why the last attempt did not add every selected photo. */
export interface AddPhotosNotice {
  type: 'limit' | 'permission' | 'error';
  message: string;
}

export interface AddPhotosOptions {
  remainingCount: number;
  /** Shown when a photo is rejected because it exceeds `remainingCount`. */
  limitMessage: string;
  /** May return a promise, whose rejection becomes the notice. */
  onAdd: (photos: PhotoFile[]) => unknown;
}

interface AddPhotosFlow {
  /** Offers the camera and the photo library. */
  addPhotos: () => void;
  addExistingPhoto: (photo: PhotoFile) => void;
  isAdding: boolean;
  notice: AddPhotosNotice | null;
}

/** The picked files are drafts, which last as long as the calling component. */
export function useAddPhotos({
  remainingCount,
  limitMessage,
  onAdd,
}: AddPhotosOptions): AddPhotosFlow {
  const { t } = useTranslation('photos');
  const pickPhotos = usePhotoPicker();
  const showActionSheet = useActionSheet();
  const [isAdding, setIsAdding] = useState(false);
  const [notice, setNotice] = useState<AddPhotosNotice | null>(null);
  const isAtLimit = remainingCount <= 0;
  const isNoticeStale = notice?.type === 'limit' && !isAtLimit;

  const showLimitNotice = () =>
    setNotice({ type: 'limit', message: limitMessage });

  const runWithinLimit = (callback: () => void) => {
    if (isAtLimit) {
      showLimitNotice();
    } else {
      setNotice(null);
      callback();
    }
  };

  const addFromSource = async (source: PickSource) => {
    setIsAdding(true);
    try {
      const result = await pickPhotos(source, remainingCount);
      if (result.status === 'denied') {
        setNotice({
          type: 'permission',
          message: t(`permissionDenied.${source}`),
        });
        return;
      }
      if (result.photos.length > 0) {
        await onAdd(result.photos);
      }
      if (result.isTruncated) {
        showLimitNotice();
      }
    } catch (error) {
      setNotice({ type: 'error', message: getErrorMessage(error) });
    } finally {
      setIsAdding(false);
    }
  };

  const showSources = () =>
    showActionSheet({
      actions: [
        { label: t('takePhoto'), onPress: () => addFromSource('camera') },
        {
          label: t('chooseFromLibrary'),
          onPress: () => addFromSource('library'),
        },
      ],
    });

  return {
    addPhotos: () => runWithinLimit(showSources),
    addExistingPhoto: photo => runWithinLimit(() => onAdd([photo])),
    isAdding,
    notice: isNoticeStale ? null : notice,
  };
}
