import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/data/hooks';
import { saveItem, useItem, useItemPhotos } from '@app/data/inventory';
import { usePlatformServices } from '@app/platform';
import type { ScreenProps } from '@app/routes';
import { FormCard, TextField } from '@app/ui';

import { CategoryField } from '../components/CategoryField';
import { ConditionFields } from '../components/ConditionFields';
import { ItemPhotoFields } from '../components/ItemPhotoFields';
import { ProductFields } from '../components/ProductFields';
import { PurchaseFields } from '../components/PurchaseFields';
import { RecordFormScreen } from '../components/RecordFormScreen';
import {
  getItemFormValues,
  type ItemFormOutput,
  itemFormSchema,
} from '../forms/itemForm';
import { useRecordForm } from '../hooks/useRecordForm';
import { useRecordId } from '../hooks/useRecordId';

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>) {
  const { itemId, newItemId, category } = route.params ?? {};
  const { t } = useTranslation('inventory');
  const { locale } = usePlatformServices();
  const dispatch = useAppDispatch();
  const id = useRecordId(itemId ?? newItemId);
  const item = useItem(itemId);
  const itemPhotos = useItemPhotos(id);
  const [initialPhotos] = useState(() =>
    itemPhotos.filter(photo => photo.repairId === null),
  );
  const form = useRecordForm({
    schema: itemFormSchema,
    defaultValues: getItemFormValues(
      { category, currency: locale.getCurrency() },
      [],
    ),
    values: item && getItemFormValues(item, initialPhotos),
  });
  const { control } = form;
  const isEditing = itemId !== undefined;

  const handleSubmit = ({ fields, photos }: ItemFormOutput) =>
    dispatch(saveItem({ item: { ...fields, id }, photos, initialPhotos }));

  return (
    <RecordFormScreen
      type="item"
      editedId={itemId}
      isDeleted={isEditing && !item}
      deleteTitle={t('itemForm.deleteTitle', { name: item?.name })}
      form={form}
      onSubmit={handleSubmit}
    >
      <FormCard control={control} fieldNames={['name']}>
        <TextField
          control={control}
          name="name"
          label={t('field.name')}
          placeholder={t('itemForm.namePlaceholder')}
          autoFocus={!isEditing}
          enterKeyHint="done"
        />
      </FormCard>
      <CategoryField control={control} />
      <ItemPhotoFields
        control={control}
        repairPhotoCount={
          itemPhotos.filter(photo => photo.repairId !== null).length
        }
      />
      <ProductFields control={control} />
      <PurchaseFields control={control} />
      <ConditionFields control={control} />
    </RecordFormScreen>
  );
}
