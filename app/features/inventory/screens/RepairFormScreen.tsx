import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PhotoCard } from '@app/components/photos';
import { useAppDispatch, useToday } from '@app/data/hooks';
import {
  saveRepair,
  useItem,
  useItemPhotos,
  useRepair,
} from '@app/data/inventory';
import { MAX_ITEM_PHOTOS } from '@app/domain/limits';
import { usePlatformServices } from '@app/platform';
import type { ScreenProps } from '@app/routes';
import { DateField, FormCard, TextField, useSnackbar } from '@app/ui';

import { BusinessField } from '../components/BusinessField';
import { OutcomeFields } from '../components/OutcomeFields';
import { RecordFormScreen } from '../components/RecordFormScreen';
import {
  createRepairFormSchema,
  getRepairFormValues,
  type RepairFormOutput,
} from '../forms/repairForm';
import { useMarkFineOffer } from '../hooks/useMarkFineOffer';
import { useRecordForm } from '../hooks/useRecordForm';
import { useRecordId } from '../hooks/useRecordId';

export function RepairFormScreen({ route }: ScreenProps<'RepairForm'>) {
  const { itemId, repairId, business } = route.params;
  const { t } = useTranslation('inventory');
  const { locale } = usePlatformServices();
  const dispatch = useAppDispatch();
  const offerToMarkFine = useMarkFineOffer();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const item = useItem(itemId);
  const repair = useRepair(repairId);
  const itemPhotos = useItemPhotos(itemId);
  const id = useRecordId(repairId);
  const [initialPhotos] = useState(() =>
    itemPhotos.filter(photo => photo.repairId === id),
  );
  const currency = item?.currency ?? locale.getCurrency();
  const form = useRecordForm({
    schema: createRepairFormSchema(currency),
    defaultValues: getRepairFormValues(
      { date: today, businessId: business?.id, businessName: business?.name },
      [],
    ),
    values: repair && getRepairFormValues(repair, initialPhotos),
  });
  const { control } = form;
  const photosField = useController({ control, name: 'photos' }).field;
  const otherPhotoCount = itemPhotos.filter(
    photo => photo.repairId !== id,
  ).length;
  const isEditing = repairId !== undefined;

  const handleSubmit = async ({ photos, ...fields }: RepairFormOutput) => {
    await dispatch(
      saveRepair({ repair: { ...fields, id, itemId }, photos, initialPhotos }),
    );
    const isNewlyFixed =
      fields.outcome === 'fixed' && repair?.outcome !== 'fixed';
    if (item && isNewlyFixed) {
      await offerToMarkFine(item);
    }
    // The form also opens from a thread, which does not list repairs.
    showSnackbar(t('repairForm.saved'));
  };

  return (
    <RecordFormScreen
      type="repair"
      editedId={repairId}
      isDeleted={isEditing ? !repair : !item}
      deleteTitle={t('repairForm.deleteTitle')}
      form={form}
      onSubmit={handleSubmit}
    >
      <FormCard
        control={control}
        fieldNames={['description']}
        title={item?.name}
      >
        <TextField
          control={control}
          name="description"
          label={t('repairForm.description')}
          placeholder={t('repairForm.descriptionPlaceholder')}
          autoFocus={!isEditing}
          multiline
        />
        <DateField control={control} name="date" label={t('repairForm.date')} />
      </FormCard>
      <BusinessField control={control} />
      <OutcomeFields control={control} currency={currency} />
      <PhotoCard
        title={t('repairForm.photos')}
        placeholder={t('repairForm.photosPlaceholder')}
        photos={photosField.value}
        onChange={photosField.onChange}
        remainingCount={
          MAX_ITEM_PHOTOS - otherPhotoCount - photosField.value.length
        }
        limitMessage={t('photoLimit', { limit: MAX_ITEM_PHOTOS })}
      />
    </RecordFormScreen>
  );
}
