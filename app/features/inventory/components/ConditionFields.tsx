import { useTranslation } from 'react-i18next';

import { FormCard, SegmentedField, TextField } from '@app/ui';

import type { ItemFormControl } from '../forms/itemForm';
import { getPriorityOptions } from '../priorities';

export function ConditionFields({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('inventory');

  return (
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
  );
}
