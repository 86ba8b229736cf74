import { useTranslation } from 'react-i18next';

import { REPAIR_OUTCOMES } from '@app/domain/records';
import { FormCard, SegmentedField, TextField } from '@app/ui';

import type { RepairFormControl } from '../forms/repairForm';

interface OutcomeFieldsProps {
  control: RepairFormControl;
  currency: string;
}

export function OutcomeFields({ control, currency }: OutcomeFieldsProps) {
  const { t } = useTranslation('inventory');

  return (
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
  );
}
