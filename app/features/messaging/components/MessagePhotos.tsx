import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@app/components/photos';

import { BUBBLE_RADIUS } from './MessageBubble';

const PHOTO_SIZE = 114;
const PHOTO_GAP = 3;
const GRID_WIDTH = 2 * PHOTO_SIZE + PHOTO_GAP;

/** Two photos a row; with an odd count the first has a row to itself. */
export function MessagePhotos({ photoIds }: { photoIds: string[] }) {
  const photos = photoIds.map(id => ({ id }));

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Thumbnail
          key={photo.id}
          photo={photo}
          photos={photos}
          style={
            index === 0 && photos.length % 2 === 1
              ? styles.widePhoto
              : styles.photo
          }
        />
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
