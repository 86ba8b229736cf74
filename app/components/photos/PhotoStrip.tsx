import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { PhotoReference } from '@app/data/photos';
import { radii, sizes, spacing, useTheme } from '@app/theme';
import {
  HorizontalScrollView,
  Icon,
  type ScrollViewRef,
  Touchable,
} from '@app/ui';

import { Thumbnail } from './Thumbnail';
import { UploadRetryButton } from './UploadRetryButton';

interface PhotoStripProps {
  photos: readonly PhotoReference[];
  canRemove: boolean;
  onRemove: (photoId: string) => void;
}

export function PhotoStrip({ photos, canRemove, onRemove }: PhotoStripProps) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const scrollViewRef = useRef<ScrollViewRef>(null);
  const scrollToLastPhoto = () =>
    scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <HorizontalScrollView
      ref={scrollViewRef}
      onLayout={scrollToLastPhoto}
      onContentSizeChange={scrollToLastPhoto}
      style={styles.strip}
    >
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <View style={styles.thumbnail}>
            <Thumbnail photo={photo} photos={photos} style={styles.thumbnail} />
            <UploadRetryButton photoId={photo.id} />
          </View>
          <Touchable
            aria-label={t('removeLabel', { number: index + 1 })}
            disabled={!canRemove}
            onPress={() => onRemove(photo.id)}
            style={styles.removeTarget}
          >
            <View
              style={[
                styles.removeIcon,
                {
                  backgroundColor: colors.secondaryText,
                  borderColor: colors.card,
                },
              ]}
            >
              <Icon name="close" color="card" size={14} />
            </View>
          </Touchable>
        </View>
      ))}
    </HorizontalScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  cell: { paddingVertical: spacing.md, paddingRight: spacing.sm },
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.tile,
    overflow: 'hidden',
  },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    paddingTop: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderWidth: 2, borderRadius: radii.pill },
});
