import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useAppDispatch, useToday } from '@app/data/hooks';
import {
  saveWarranty,
  useItem,
  useItemPhotos,
  useWarranty,
} from '@app/data/inventory';
import { requestReminderPermission } from '@app/data/reminders';
import type { ScreenProps } from '@app/routes';
import { FormCard, FormScreen, TextField, useSnackbar } from '@app/ui';

import { DeleteRecordCard } from '../components/DeleteRecordCard';
import { ReceiptField } from '../components/ReceiptField';
import { ReminderField } from '../components/ReminderField';
import { WarrantyTermFields } from '../components/WarrantyTermFields';
import {
  getNewWarrantyFormValues,
  getWarrantyFormValues,
  type WarrantyFormOutput,
  warrantyFormSchema,
} from '../forms/warrantyForm';
import { useReminderState } from '../hooks/useReminderState';

export function WarrantyFormScreen({ route }: ScreenProps<'WarrantyForm'>) {
  const { itemId, warrantyId } = route.params;
  const { t } = useTranslation('inventory', { keyPrefix: 'warrantyForm' });
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const item = useItem(itemId);
  const itemPhotos = useItemPhotos(itemId);
  const warranty = useWarranty(warrantyId);
  const form = useForm({
    resolver: zodResolver(warrantyFormSchema),
    defaultValues: warranty
      ? getWarrantyFormValues(warranty, itemPhotos)
      : getNewWarrantyFormValues(item, today),
  });
  const { control } = form;
  const reminderState = useReminderState(control);
  const isEditing = warrantyId !== undefined;

  const handleSubmit = async ({
    term,
    receiptPhotos,
    ...fields
  }: WarrantyFormOutput) => {
    await dispatch(
      saveWarranty({
        warranty: { ...fields, ...term, id: warrantyId, itemId },
        receiptPhoto: receiptPhotos[0] ?? null,
      }),
    );
    if (reminderState.type === 'scheduled') {
      const isGranted = await dispatch(requestReminderPermission());
      if (!isGranted) {
        showSnackbar(t('savedWithoutReminder'));
      }
    }
  };

  return (
    <FormScreen
      title={isEditing ? t('editTitle') : t('newTitle')}
      form={form}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
      shouldClose={isEditing ? !warranty : !item}
    >
      <FormCard control={control} fieldNames={['provider', 'coverage']}>
        <TextField
          control={control}
          name="provider"
          label={t('provider')}
          placeholder={t('providerPlaceholder')}
          autoCapitalize="words"
          enterKeyHint="next"
        />
        <TextField
          control={control}
          name="coverage"
          label={t('coverage')}
          placeholder={t('coveragePlaceholder')}
          multiline
        />
      </FormCard>
      <WarrantyTermFields control={control} />
      <ReceiptField control={control} itemPhotos={itemPhotos} />
      <ReminderField control={control} state={reminderState} />
      {warranty && (
        <DeleteRecordCard
          type="warranty"
          id={warranty.id}
          confirmationTitle={t('deleteTitle')}
        />
      )}
    </FormScreen>
  );
}
