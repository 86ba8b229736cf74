import { useRef, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { ScreenProps } from '@app/routes';
import { useTheme } from '@app/theme';

import { ViewerControls } from '../components/ViewerControls';
import { ViewerPage } from '../components/ViewerPage';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>) {
  const { photos, initialIndex } = route.params;
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const { width, height } = useWindowDimensions();
  const [frameSize, setFrameSize] = useState({ width, height });
  const currentPhoto = photos[currentIndex];

  const showPhoto = (index: number) => {
    galleryRef.current?.setIndex(index);
    setCurrentIndex(index);
  };

  return (
    <View
      onLayout={event => setFrameSize(event.nativeEvent.layout)}
      style={[styles.screen, { backgroundColor: colors.photoBackdrop }]}
    >
      <StatusBar barStyle="light-content" />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        windowSize={3}
        maxScale={4}
        keyExtractor={photo => photo.id}
        onIndexChange={setCurrentIndex}
        renderItem={(photo, index) => (
          <ViewerPage
            frameSize={frameSize}
            photo={photo}
            label={t('photoLabel', { number: index + 1, total: photos.length })}
          />
        )}
      />
      {currentPhoto && (
        <ViewerControls
          photo={currentPhoto}
          index={currentIndex}
          photoCount={photos.length}
          onIndexChange={showPhoto}
          onClose={navigation.goBack}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
