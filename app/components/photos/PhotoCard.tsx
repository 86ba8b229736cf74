import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoReference } from '@app/data/photos';
import type { PhotoFile } from '@app/domain/records';
import { spacing } from '@app/theme';
import {
  ButtonRow,
  Card,
  RowContainer,
  Text,
  useOpenSettingsAction,
  useSubmitLock,
} from '@app/ui';

import { AddPhotoTile } from './AddPhotoTile';
import { PhotoStrip } from './PhotoStrip';
import { SuggestedPhotos } from './SuggestedPhotos';
import { type AddPhotosOptions, useAddPhotos } from './useAddPhotos';

interface PhotoCardProps<Photo> extends Pick<
  AddPhotosOptions,
  'remainingCount' | 'limitMessage'
> {
  title: string;
  footer?: string;
  /** Shown beside the add button while there are no photos. */
  placeholder?: string;
  /** Names the add button for screen readers. */
  addLabel?: string;
  photos: readonly Photo[];
  onChange: (photos: (Photo | PhotoFile)[]) => void;
  /** An item's own photos, each attached with one tap. */
  suggestedPhotos?: readonly PhotoFile[];
  children?: ReactNode;
}

export function PhotoCard<Photo extends PhotoReference>({
  title,
  footer,
  placeholder,
  addLabel,
  photos,
  onChange,
  remainingCount,
  limitMessage,
  suggestedPhotos = [],
  children,
}: PhotoCardProps<Photo>) {
  const { t } = useTranslation('photos');
  const settingsAction = useOpenSettingsAction();
  const { addPhotos, addExistingPhoto, isAdding, notice } = useAddPhotos({
    remainingCount,
    limitMessage,
    onAdd: addedPhotos => onChange([...photos, ...addedPhotos]),
  });
  // The cards of one form share a limit, so only one of them adds at a time.
  const isAnyCardAdding = useSubmitLock(isAdding);
  // onAdd appends to the `photos` of the render in which picking started.
  const canChangePhotos = !isAdding;
  const hasPhotos = photos.length > 0;

  return (
    <Card title={title} footer={footer} errors={[notice?.message]}>
      <RowContainer style={styles.row}>
        {hasPhotos && (
          <PhotoStrip
            photos={photos}
            canRemove={canChangePhotos}
            onRemove={photoId =>
              onChange(photos.filter(photo => photo.id !== photoId))
            }
          />
        )}
        <AddPhotoTile
          label={addLabel ?? t('addPhoto')}
          isBusy={isAdding}
          isDisabled={isAnyCardAdding}
          onPress={addPhotos}
        />
        {!hasPhotos && (
          <Text
            variant="footnote"
            color="secondaryText"
            style={styles.placeholder}
          >
            {placeholder}
          </Text>
        )}
      </RowContainer>
      {canChangePhotos && (
        <SuggestedPhotos
          photos={suggestedPhotos}
          attachedPhotos={photos}
          onAttach={addExistingPhoto}
        />
      )}
      {children}
      {notice?.type === 'permission' && <ButtonRow {...settingsAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.xs,
    paddingVertical: 0,
  },
  placeholder: { flex: 1, padding: spacing.sm },
});
