import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@app/domain/dates';
import { DateField, FormCard, SegmentedField, TextField } from '@app/ui';

import {
  TERM_TYPES,
  termSchema,
  type WarrantyFormControl,
} from '../forms/warrantyForm';

export function WarrantyTermFields({
  control,
}: {
  control: WarrantyFormControl;
}) {
  const { t } = useTranslation('inventory', { keyPrefix: 'warrantyForm' });
  const termValues = useWatch({ control, name: 'term' });
  const endDate = termSchema.safeParse(termValues).data?.endDate;
  const hasLength = termValues.type === 'length';

  return (
    <FormCard
      control={control}
      fieldNames={['term.lengthMonths', 'term.endDate']}
      title={t('cover')}
      footer={
        hasLength && endDate
          ? t('endsOn', { date: formatDate(endDate) })
          : undefined
      }
    >
      <DateField
        control={control}
        name="term.startDate"
        rules={{ deps: 'term' }}
        label={t('startDate')}
      />
      <SegmentedField
        control={control}
        name="term.type"
        rules={{ deps: 'term' }}
        label={t('termType')}
        options={TERM_TYPES.map(value => ({
          value,
          label: t(`termTypes.${value}`),
        }))}
      />
      {hasLength && (
        <TextField
          control={control}
          name="term.lengthMonths"
          label={t('lengthMonths')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      )}
      {termValues.type === 'endDate' && (
        <DateField control={control} name="term.endDate" label={t('endDate')} />
      )}
    </FormCard>
  );
}
