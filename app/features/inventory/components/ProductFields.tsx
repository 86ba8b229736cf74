import { useTranslation } from 'react-i18next';

import { FormCard, TextField } from '@app/ui';

import type { ItemFormControl } from '../forms/itemForm';

const FIELD_NAMES = ['brand', 'modelNumber', 'serialNumber'] as const;

export function ProductFields({ control }: { control: ItemFormControl }) {
  const { t } = useTranslation('inventory');

  return (
    <FormCard
      control={control}
      fieldNames={FIELD_NAMES}
      title={t('detail.details')}
    >
      {FIELD_NAMES.map(name => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(`field.${name}`)}
          placeholder={t('itemForm.optional')}
          autoCapitalize={name === 'brand' ? 'words' : 'characters'}
          autoCorrect={false}
          enterKeyHint="next"
        />
      ))}
    </FormCard>
  );
}
