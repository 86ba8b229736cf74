import { useTranslation } from 'react-i18next';

import { useAppDispatch, useToday } from '@app/data/hooks';
import {
  saveWarranty,
  useItem,
  useItemPhotos,
  useWarranty,
} from '@app/data/inventory';
import { requestNotificationPermission } from '@app/data/permissions';
import type { ScreenProps } from '@app/routes';
import { FormCard, TextField, useSnackbar } from '@app/ui';

import { ReceiptField } from '../components/ReceiptField';
import { RecordFormScreen } from '../components/RecordFormScreen';
import { ReminderField } from '../components/ReminderField';
import { WarrantyTermFields } from '../components/WarrantyTermFields';
import {
  getNewWarrantyFormValues,
  getWarrantyFormValues,
  type WarrantyFormOutput,
  warrantyFormSchema,
} from '../forms/warrantyForm';
import { useRecordForm } from '../hooks/useRecordForm';
import { useRecordId } from '../hooks/useRecordId';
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
  const id = useRecordId(warrantyId);
  const form = useRecordForm({
    schema: warrantyFormSchema,
    defaultValues: getNewWarrantyFormValues(item, today),
    values: warranty && getWarrantyFormValues(warranty, itemPhotos),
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
        warranty: { ...fields, ...term, id, itemId },
        receiptPhoto: receiptPhotos[0] ?? null,
      }),
    );
    if (reminderState.type === 'scheduled') {
      const isGranted = await dispatch(requestNotificationPermission());
      if (!isGranted) {
        showSnackbar(t('savedWithoutReminder'));
      }
    }
  };

  return (
    <RecordFormScreen
      type="warranty"
      editedId={warrantyId}
      isDeleted={isEditing ? !warranty : !item}
      deleteTitle={t('deleteTitle')}
      form={form}
      onSubmit={handleSubmit}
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
    </RecordFormScreen>
  );
}
