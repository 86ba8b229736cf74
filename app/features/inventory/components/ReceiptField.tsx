import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoCard, SuggestedPhotos } from '@app/components/photos';
import { MAX_ITEM_PHOTOS } from '@app/domain/limits';
import type { LocalPhoto, PhotoKind } from '@app/domain/records';

import type { WarrantyFormControl } from '../forms/warrantyForm';
import { sortPhotosByKind } from '../sortPhotosByKind';

const KIND_ORDER: PhotoKind[] = ['receipt', 'condition', 'issue', 'repair'];

interface ReceiptFieldProps {
  control: WarrantyFormControl;
  itemPhotos: readonly LocalPhoto[];
}

export function ReceiptField({ control, itemPhotos }: ReceiptFieldProps) {
  const { t } = useTranslation('inventory');
  const { field } = useController({ control, name: 'receiptPhotos' });
  const hasReceipt = field.value.length > 0;
  const isItemAtLimit = itemPhotos.length >= MAX_ITEM_PHOTOS;

  return (
    <PhotoCard
      title={t('warrantyForm.receipt')}
      placeholder={t('itemForm.receiptsPlaceholder')}
      addLabel={t('itemForm.addReceipt')}
      photos={field.value}
      onChange={field.onChange}
      remainingCount={hasReceipt || isItemAtLimit ? 0 : 1}
      limitMessage={
        hasReceipt
          ? t('warrantyForm.receiptLimit')
          : t('photoLimit', { limit: MAX_ITEM_PHOTOS })
      }
    >
      {/* An existing photo replaces the receipt and does not count towards the limit. */}
      <SuggestedPhotos
        photos={sortPhotosByKind(itemPhotos, KIND_ORDER)}
        attachedPhotos={field.value}
        onAttach={photo => field.onChange([photo])}
      />
    </PhotoCard>
  );
}
