import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { PhotoImage, useOpenPhotoViewer } from '@app/components/photos';
import type { LocalPhoto, PhotoKind } from '@app/domain/records';
import { radii, spacing, useTheme } from '@app/theme';
import { Section, Text, Touchable } from '@app/ui';

const KIND_ORDER: PhotoKind[] = ['condition', 'issue', 'receipt', 'repair'];
const ASPECT_RATIO = 16 / 9;

export function PhotoGallery({ photos }: { photos: readonly LocalPhoto[] }) {
  const { t } = useTranslation('inventory');
  const { colors } = useTheme();
  const openPhotoViewer = useOpenPhotoViewer();
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth - 2 * spacing.lg);
  const sortedPhotos = KIND_ORDER.flatMap(kind =>
    photos.filter(photo => photo.kind === kind),
  );

  const renderPage = (photo: LocalPhoto, index: number) => (
    <Touchable onPress={() => openPhotoViewer(sortedPhotos, index)}>
      <PhotoImage
        photo={photo}
        size="full"
        style={{ width, height: width / ASPECT_RATIO }}
      />
      <View style={[styles.caption, { backgroundColor: colors.scrim }]}>
        <Text variant="badge" color="onScrim">
          {t('detail.photoCaption', {
            kind: t(`detail.photoKind.${photo.kind}`),
            number: index + 1,
            total: photos.length,
          })}
        </Text>
      </View>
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
  caption: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
