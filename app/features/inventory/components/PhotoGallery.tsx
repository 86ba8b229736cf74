import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { PhotoImage, useOpenPhotoViewer } from '@app/components/photos';
import type { LocalPhoto, PhotoKind } from '@app/domain/records';
import { radii, spacing } from '@app/theme';
import { Section, Touchable } from '@app/ui';

import { sortPhotosByKind } from '../sortPhotosByKind';
import { GalleryCaption } from './GalleryCaption';

const KIND_ORDER: PhotoKind[] = ['condition', 'issue', 'receipt', 'repair'];
const ASPECT_RATIO = 16 / 9;

export function PhotoGallery({ photos }: { photos: readonly LocalPhoto[] }) {
  const openPhotoViewer = useOpenPhotoViewer();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * spacing.lg);
  const sortedPhotos = sortPhotosByKind(photos, KIND_ORDER);

  const renderPage = (photo: LocalPhoto, index: number) => (
    <Touchable onPress={() => openPhotoViewer(sortedPhotos, index)}>
      <PhotoImage
        photo={photo}
        size="full"
        style={{ width, height: width / ASPECT_RATIO }}
      />
      <GalleryCaption photo={photo} index={index} photoCount={photos.length} />
    </Touchable>
  );

  return (
    <Section
      style={styles.gallery}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <FlatList
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        data={sortedPhotos}
        renderItem={({ item, index }) => renderPage(item, index)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  gallery: {
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
