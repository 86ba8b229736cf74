import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoCard } from '@app/components/photos';
import { MAX_ITEM_PHOTOS } from '@app/domain/limits';

import type { ItemFormControl } from '../forms/itemForm';

interface ItemPhotoFieldsProps {
  control: ItemFormControl;
  /** Repair photos are edited with their repair, but count towards the item's limit. */
  repairPhotoCount: number;
}

export function ItemPhotoFields({
  control,
  repairPhotoCount,
}: ItemPhotoFieldsProps) {
  const { t } = useTranslation('inventory');
  const conditionField = useController({
    control,
    name: 'conditionPhotos',
  }).field;
  const receiptField = useController({ control, name: 'receiptPhotos' }).field;
  const photoCount =
    conditionField.value.length + receiptField.value.length + repairPhotoCount;
  const limitProps = {
    remainingCount: MAX_ITEM_PHOTOS - photoCount,
    limitMessage: t('photoLimit', { limit: MAX_ITEM_PHOTOS }),
  };

  return (
    <>
      <PhotoCard
        title={t('itemForm.receipts')}
        placeholder={t('itemForm.receiptsPlaceholder')}
        addLabel={t('itemForm.addReceipt')}
        photos={receiptField.value}
        onChange={receiptField.onChange}
        {...limitProps}
      />
      <PhotoCard
        title={t('itemForm.conditionPhotos')}
        placeholder={t('itemForm.conditionPhotosPlaceholder')}
        footer={
          photoCount > 0
            ? t('itemForm.photoCount', { photoCount, limit: MAX_ITEM_PHOTOS })
            : undefined
        }
        photos={conditionField.value}
        onChange={conditionField.onChange}
        {...limitProps}
      />
    </>
  );
}
