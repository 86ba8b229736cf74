import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { getErrorMessage } from '@app/api/errors';
import { PhotoCard } from '@app/components/photos';
import { useAppDispatch, useToday } from '@app/data/hooks';
import {
  saveRepair,
  useItem,
  useItemPhotos,
  useRepair,
} from '@app/data/inventory';
import { MAX_ITEM_PHOTOS } from '@app/domain/limits';
import { REPAIR_OUTCOMES } from '@app/domain/records';
import { usePlatformServices } from '@app/platform';
import type { ScreenProps } from '@app/routes';
import {
  DateField,
  FormCard,
  FormScreen,
  SegmentedField,
  TextField,
} from '@app/ui';

import { BusinessField } from '../components/BusinessField';
import { DeleteRecordCard } from '../components/DeleteRecordCard';
import {
  createRepairFormSchema,
  getRepairFormValues,
  type RepairFormOutput,
} from '../forms/repairForm';
import { useMarkFineOffer } from '../hooks/useMarkFineOffer';

export function RepairFormScreen({ route }: ScreenProps<'RepairForm'>) {
  const { itemId, repairId, business } = route.params;
  const { t } = useTranslation('inventory');
  const { locale } = usePlatformServices();
  const dispatch = useAppDispatch();
  const offerToMarkFine = useMarkFineOffer();
  const today = useToday();
  const item = useItem(itemId);
  const repair = useRepair(repairId);
  const itemPhotos = useItemPhotos(itemId);
  const [id] = useState(() => repairId ?? generateUuid());
  const [initialPhotos] = useState(() =>
    itemPhotos.filter(photo => photo.repairId === id),
  );
  const currency = item?.currency ?? locale.getCurrency();
  const form = useForm({
    resolver: zodResolver(createRepairFormSchema(currency)),
    defaultValues: getRepairFormValues(
      repair ?? { businessId: business?.id, businessName: business?.name },
      initialPhotos,
      today,
    ),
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
    if (item && fields.outcome === 'fixed' && repair?.outcome !== 'fixed') {
      await offerToMarkFine(item);
    }
  };

  return (
    <FormScreen
      title={isEditing ? t('repairForm.editTitle') : t('repairForm.newTitle')}
      form={form}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
      shouldClose={isEditing ? !repair : !item}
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
      <FormCard
        control={control}
        fieldNames={['cost']}
        title={t('repairForm.outcome')}
        footer={t('repairForm.costFooter')}
      >
        <SegmentedField
          control={control}
          name="outcome"
          label={t('repairForm.outcome')}
          options={REPAIR_OUTCOMES.map(value => ({
            value,
            label: t(`outcome.${value}`),
          }))}
        />
        <TextField
          control={control}
          name="cost"
          label={t('repairForm.cost', { currency })}
          placeholder={t('itemForm.optional')}
          inputMode="decimal"
          enterKeyHint="done"
        />
      </FormCard>
      <PhotoCard
        title={t('repairForm.photos')}
        photos={photosField.value}
        onChange={photosField.onChange}
        remainingCount={
          MAX_ITEM_PHOTOS - otherPhotoCount - photosField.value.length
        }
        limitMessage={t('photoLimit', { limit: MAX_ITEM_PHOTOS })}
      />
      {repair && (
        <DeleteRecordCard
          type="repair"
          id={repair.id}
          confirmationTitle={t('repairForm.deleteTitle')}
        />
      )}
    </FormScreen>
  );
}
