import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusinessNameSearch } from '@app/data/businesses';
import { Avatar, FormCard, Row, TextFieldRow } from '@app/ui';

import type { RepairFormControl } from '../forms/repairForm';

const MAX_SUGGESTION_COUNT = 4;

/** Free text, which links to a directory business when a suggestion is chosen. */
export function BusinessField({ control }: { control: RepairFormControl }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'repairForm' });
  const { field: idField } = useController({ control, name: 'businessId' });
  const { field: nameField, fieldState } = useController({
    control,
    name: 'businessName',
  });
  const isLinked = idField.value !== null;
  const isSearching = fieldState.isDirty && !isLinked;
  const { data: businesses = [] } = useBusinessNameSearch(
    isSearching ? nameField.value : '',
  );

  const setBusiness = (name: string, id: string | null) => {
    nameField.onChange(name);
    idField.onChange(id);
  };

  return (
    <FormCard
      control={control}
      fieldNames={['businessName']}
      footer={isLinked ? t('businessLinked') : undefined}
    >
      <TextFieldRow
        ref={nameField.ref}
        label={t('business')}
        placeholder={t('businessPlaceholder')}
        value={nameField.value}
        onChangeText={name => setBusiness(name, null)}
        isInvalid={fieldState.invalid}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {isSearching &&
        businesses
          .slice(0, MAX_SUGGESTION_COUNT)
          .map(({ id, name, address, postcode }) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={[address, postcode].filter(Boolean).join(', ')}
              hasChevron={false}
              onPress={() => setBusiness(name, id)}
            />
          ))}
    </FormCard>
  );
}
