import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoCard } from '@app/components/photos';
import { useItemPhotos } from '@app/data/inventory';
import { MAX_MESSAGE_PHOTOS } from '@app/domain/limits';
import { ButtonRow } from '@app/ui';

import type { RequestFormValues } from '../forms/requestForm';

interface RequestPhotosCardProps {
  control: Control<RequestFormValues>;
  itemId: string | undefined;
}

export function RequestPhotosCard({ control, itemId }: RequestPhotosCardProps) {
  const { t } = useTranslation(['messaging', 'errors']);
  const { value: photos, onChange } = useController({
    control,
    name: 'photos',
  }).field;
  const itemPhotos = useItemPhotos(itemId);
  const remainingCount = MAX_MESSAGE_PHOTOS - photos.length;
  // A receipt can show an address, so it has a named button instead of a thumbnail.
  const nextReceipt = itemPhotos.find(
    ({ id, kind }) =>
      kind === 'receipt' && !photos.some(photo => photo.id === id),
  );

  return (
    <PhotoCard
      title={t('compose.photos', {
        photoCount: photos.length,
        maxCount: MAX_MESSAGE_PHOTOS,
      })}
      placeholder={t('compose.photosPlaceholder')}
      photos={photos}
      onChange={onChange}
      remainingCount={remainingCount}
      limitMessage={t('errors:too_many_photos')}
      suggestedPhotos={itemPhotos.filter(({ kind }) => kind !== 'receipt')}
    >
      {nextReceipt && remainingCount > 0 && (
        <ButtonRow
          icon="receipt-text-outline"
          label={t('compose.attachReceipt')}
          onPress={() => onChange([...photos, nextReceipt])}
        />
      )}
    </PhotoCard>
  );
}
