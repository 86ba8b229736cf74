import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { Button, FormCard, Section, TextField } from '@app/ui';

import { postcodeFormSchema, postcodeInputProps } from '../forms/postcodeForm';

interface PostcodeFormProps {
  /** False while the device's location is offered first. */
  isPrimary: boolean;
  /** A rejection is shown under the field. */
  onSubmit: (postcode: string) => Promise<void>;
}

export function PostcodeForm({ isPrimary, onSubmit }: PostcodeFormProps) {
  const { t } = useTranslation('businesses', { keyPrefix: 'origin' });
  const form = useForm({
    resolver: zodResolver(postcodeFormSchema),
    defaultValues: { postcode: '' },
  });

  const handleSubmit = form.handleSubmit(async ({ postcode }) => {
    try {
      await onSubmit(postcode);
    } catch (error) {
      form.setError('postcode', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <FormCard
        control={form.control}
        fieldNames={['postcode']}
        title={isPrimary ? undefined : t('postcodeHeading')}
        footer={t('postcodeFooter')}
      >
        <TextField
          control={form.control}
          name="postcode"
          enterKeyHint="search"
          onSubmitEditing={() => handleSubmit()}
          {...postcodeInputProps}
        />
      </FormCard>
      <Section>
        <Button
          label={t('search')}
          icon="magnify"
          variant={isPrimary ? 'filled' : 'tinted'}
          isBusy={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      </Section>
    </>
  );
}
