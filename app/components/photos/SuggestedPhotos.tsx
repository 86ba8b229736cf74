import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { PhotoReference } from '@app/data/photos';
import type { PhotoFile } from '@app/domain/records';
import { radii, spacing } from '@app/theme';
import { HorizontalScrollView, RowContainer, Text, Touchable } from '@app/ui';

import { PhotoImage } from './PhotoImage';

interface SuggestedPhotosProps {
  photos: readonly PhotoFile[];
  attachedPhotos: readonly PhotoReference[];
  onAttach: (photo: PhotoFile) => void;
}

/** A card row that offers those of an item's photos that are not attached yet. */
export function SuggestedPhotos({
  photos,
  attachedPhotos,
  onAttach,
}: SuggestedPhotosProps) {
  const { t } = useTranslation('photos');
  const attachedIds = new Set(attachedPhotos.map(photo => photo.id));
  const unattachedPhotos = photos.filter(photo => !attachedIds.has(photo.id));

  if (unattachedPhotos.length === 0) {
    return null;
  }

  return (
    <RowContainer style={styles.row}>
      <Text variant="label" color="secondaryText">
        {t('suggestedTitle')}
      </Text>
      <HorizontalScrollView contentContainerStyle={styles.thumbnails}>
        {unattachedPhotos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('attachLabel', { number: index + 1 })}
            onPress={() => onAttach(photo)}
          >
            <PhotoImage
              photo={photo}
              size="thumbnail"
              style={styles.thumbnail}
            />
          </Touchable>
        ))}
      </HorizontalScrollView>
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  thumbnails: { gap: spacing.sm },
  thumbnail: { width: 52, height: 52, borderRadius: radii.tile },
});
