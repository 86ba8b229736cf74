import { useTranslation } from 'react-i18next';

import { DateField, FormCard, SegmentedField, TextField } from '@app/ui';

import type { ItemFormControl } from '../forms/itemForm';
import { getPriorityOptions } from '../priorities';

const codeInputProps = {
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

export function ItemDetailFields({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('inventory');
  const optionalFieldProps = {
    control,
    placeholder: t('itemForm.optional'),
    enterKeyHint: 'next',
  } as const;

  return (
    <>
      <FormCard
        control={control}
        fieldNames={['brand', 'modelNumber', 'serialNumber']}
        title={t('detail.details')}
      >
        <TextField
          {...optionalFieldProps}
          name="brand"
          label={t('field.brand')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          {...optionalFieldProps}
          {...codeInputProps}
          name="modelNumber"
          label={t('field.modelNumber')}
        />
        <TextField
          {...optionalFieldProps}
          {...codeInputProps}
          name="serialNumber"
          label={t('field.serialNumber')}
        />
      </FormCard>
      <FormCard
        control={control}
        fieldNames={['price.amount', 'price.currency', 'store']}
        title={t('itemForm.purchase')}
      >
        <DateField
          control={control}
          name="purchaseDate"
          label={t('field.purchaseDate')}
          isOptional
        />
        <TextField
          {...optionalFieldProps}
          name="price.amount"
          label={t('field.price')}
          inputMode="decimal"
        />
        <TextField
          {...codeInputProps}
          control={control}
          name="price.currency"
          label={t('field.currency')}
          enterKeyHint="next"
          selectTextOnFocus
        />
        <TextField
          {...optionalFieldProps}
          name="store"
          label={t('field.store')}
          autoCapitalize="words"
        />
      </FormCard>
      <FormCard
        control={control}
        fieldNames={['conditionNotes']}
        title={t('itemForm.condition')}
      >
        <SegmentedField
          control={control}
          name="fixPriority"
          label={t('field.fixPriority')}
          options={getPriorityOptions()}
        />
        <TextField
          control={control}
          name="conditionNotes"
          label={t('field.conditionNotes')}
          placeholder={t('itemForm.notesPlaceholder')}
          multiline
        />
      </FormCard>
    </>
  );
}
