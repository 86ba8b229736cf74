import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PhotoReference } from '@app/data/photos';
import { Touchable } from '@app/ui';

import { PhotoImage } from './PhotoImage';
import { useOpenPhotoViewer } from './useOpenPhotoViewer';

interface ThumbnailProps {
  photo: PhotoReference;
  /** What the viewer pages through, including `photo`. */
  photos: readonly PhotoReference[];
  style: StyleProp<ViewStyle>;
}

export function Thumbnail({ photo, photos, style }: ThumbnailProps) {
  const { t } = useTranslation('photos');
  const openPhotoViewer = useOpenPhotoViewer();
  const index = photos.indexOf(photo);

  return (
    <Touchable
      aria-label={t('photoLabel', { number: index + 1, total: photos.length })}
      onPress={() => openPhotoViewer(photos, index)}
    >
      <PhotoImage photo={photo} size="thumbnail" style={style} />
    </Touchable>
  );
}
