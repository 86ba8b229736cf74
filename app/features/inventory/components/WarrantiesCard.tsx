import { Fragment } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useOpenPhotoViewer } from '@app/components/photos';
import { useItemWarranties, usePhoto } from '@app/data/inventory';
import { ButtonRow, Card, Row } from '@app/ui';

import { WarrantyRow } from './WarrantyRow';

function ReceiptRow({ photoId }: { photoId: string | null }) {
  const { t } = useTranslation('inventory');
  const openPhotoViewer = useOpenPhotoViewer();
  const photo = usePhoto(photoId);

  return (
    photo && (
      <ButtonRow
        icon="receipt-text-outline"
        label={t('warranty.viewReceipt')}
        onPress={() => openPhotoViewer([photo], 0)}
      />
    )
  );
}

export function WarrantiesCard({ itemId }: { itemId: string }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const warranties = useItemWarranties(itemId);
  const openForm = (warrantyId?: string) =>
    navigation.navigate('WarrantyForm', { itemId, warrantyId });

  return (
    <Card
      title={t('detail.warranties')}
      titleSize="large"
      action={{
        icon: 'plus',
        label: t('detail.addWarranty'),
        onPress: () => openForm(),
      }}
    >
      {warranties.length === 0 && (
        <Row
          icon="shield-off-outline"
          iconColor="gray"
          title={t('detail.noWarranties')}
          subtitle={t('detail.noWarrantiesHint')}
        />
      )}
      {warranties.map(warranty => (
        <Fragment key={warranty.id}>
          <WarrantyRow
            warranty={warranty}
            onPress={() => openForm(warranty.id)}
          />
          <ReceiptRow photoId={warranty.receiptPhotoId} />
        </Fragment>
      ))}
    </Card>
  );
}
