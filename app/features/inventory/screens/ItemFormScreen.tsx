import { useState } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { saveItem, useItem, useItemPhotos } from '@app/data/inventory';
import { usePlatformServices } from '@app/platform';
import type { ScreenProps } from '@app/routes';
import { FormCard, FormScreen, TextField } from '@app/ui';

import { CategoryField } from '../components/CategoryField';
import { DeleteRecordCard } from '../components/DeleteRecordCard';
import { ItemDetailFields } from '../components/ItemDetailFields';
import { ItemPhotoFields } from '../components/ItemPhotoFields';
import {
  getItemFormValues,
  type ItemFormOutput,
  itemFormSchema,
} from '../forms/itemForm';

export function ItemFormScreen({ route }: ScreenProps<'ItemForm'>) {
  const { itemId, newItemId } = route.params ?? {};
  const { t } = useTranslation('inventory');
  const { locale } = usePlatformServices();
  const dispatch = useAppDispatch();
  const [id] = useState(() => itemId ?? newItemId ?? generateUuid());
  const item = useItem(itemId);
  const itemPhotos = useItemPhotos(id);
  const [initialPhotos] = useState(() =>
    itemPhotos.filter(photo => photo.repairId === null),
  );
  const form = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: getItemFormValues(item, initialPhotos, locale.getCurrency()),
  });
  const { control } = form;
  const isEditing = itemId !== undefined;

  const handleSubmit = ({ fields, photos }: ItemFormOutput) =>
    dispatch(saveItem({ item: { ...fields, id }, photos, initialPhotos }));

  return (
    <FormScreen
      title={isEditing ? t('itemForm.editTitle') : t('itemForm.newTitle')}
      form={form}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
      shouldClose={isEditing && !item}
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
      <FormCard
        control={control}
        fieldNames={['category']}
        title={t('field.category')}
      >
        <CategoryField control={control} />
      </FormCard>
      <ItemDetailFields control={control} />
      <ItemPhotoFields
        control={control}
        repairPhotoCount={
          itemPhotos.filter(photo => photo.repairId !== null).length
        }
      />
      {item && (
        <DeleteRecordCard
          type="item"
          id={item.id}
          confirmationTitle={t('itemForm.deleteTitle', { name: item.name })}
        />
      )}
    </FormScreen>
  );
}
