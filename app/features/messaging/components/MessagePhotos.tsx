import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PhotoImage, useOpenPhotoViewer } from '@app/components/photos';
import { Touchable } from '@app/ui';

import { BUBBLE_RADIUS } from './MessageBubble';

const PHOTO_SIZE = 114;
const PHOTO_GAP = 3;
const GRID_WIDTH = 2 * PHOTO_SIZE + PHOTO_GAP;

/** Two photos a row; with an odd count the first has a row to itself. */
export function MessagePhotos({ photoIds }: { photoIds: string[] }) {
  const { t } = useTranslation('photos');
  const openPhotoViewer = useOpenPhotoViewer();
  const photos = photoIds.map(id => ({ id }));

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('photoLabel', {
            number: index + 1,
            total: photos.length,
          })}
          onPress={() => openPhotoViewer(photos, index)}
        >
          <PhotoImage
            photo={photo}
            size="thumbnail"
            style={
              index === 0 && photos.length % 2 === 1
                ? styles.widePhoto
                : styles.photo
            }
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: GRID_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: PHOTO_GAP,
    borderRadius: BUBBLE_RADIUS,
    overflow: 'hidden',
  },
  photo: { width: PHOTO_SIZE, aspectRatio: 1 },
  widePhoto: { width: GRID_WIDTH, aspectRatio: 3 / 2 },
});
