import { StyleSheet } from 'react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoReference } from '@app/data/photos';
import type { PhotoFile } from '@app/domain/records';
import { usePlatformServices } from '@app/platform';
import { ButtonRow, Card, RowContainer, useSubmitLock } from '@app/ui';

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
  addLabel,
  photos,
  onChange,
  remainingCount,
  limitMessage,
  suggestedPhotos = [],
  children,
}: PhotoCardProps<Photo>) {
  const { t } = useTranslation(['photos', 'common']);
  const { permissions } = usePlatformServices();
  const { addPhotos, addExistingPhoto, isAdding, notice } = useAddPhotos({
    remainingCount,
    limitMessage,
    onAdd: addedPhotos => onChange([...photos, ...addedPhotos]),
  });
  // The cards of one form share a limit, so only one of them adds at a time.
  const isAnyCardAdding = useSubmitLock(isAdding);

  // `photos` must not change while picked files are resized, because onAdd appends to it.
  return (
    <Card title={title} footer={footer} errors={[notice?.message]}>
      <RowContainer style={styles.row}>
        <PhotoStrip
          photos={photos}
          canRemove={!isAdding}
          onRemove={photoId =>
            onChange(photos.filter(photo => photo.id !== photoId))
          }
        />
        <AddPhotoTile
          label={addLabel ?? t('addPhoto')}
          isBusy={isAdding}
          isDisabled={isAnyCardAdding}
          onPress={addPhotos}
        />
      </RowContainer>
      {!isAdding && (
        <SuggestedPhotos
          photos={suggestedPhotos}
          attachedPhotos={photos}
          onAttach={addExistingPhoto}
        />
      )}
      {children}
      {notice?.type === 'permission' && (
        <ButtonRow
          label={t('common:openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    paddingVertical: 0,
  },
});
