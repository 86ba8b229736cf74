import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useUpdateBusiness } from '@app/data/businesses';
import type { Business } from '@app/domain/businesses';
import { FormCard, FormScreen, TextField } from '@app/ui';

import {
  getFieldErrors,
  getListingChanges,
  getListingFormValues,
  listingFormSchema,
  type ListingFormValues,
} from '../forms/listingForm';
import { postcodeInputProps } from '../forms/postcodeForm';
import { CategoriesField } from './CategoriesField';

export function ListingForm({ business }: { business: Business }) {
  const { t } = useTranslation('businesses', { keyPrefix: 'listingForm' });
  const { mutateAsync: updateBusiness } = useUpdateBusiness(business.id);
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    // A refetch updates the fields that the user has not edited.
    values: getListingFormValues(business),
    resetOptions: {
      keepDirtyValues: true,
      keepIsSubmitSuccessful: true,
      keepSubmitCount: true,
    },
  });
  const { control } = form;

  const handleSubmit = async (values: ListingFormValues) => {
    try {
      await updateBusiness(getListingChanges(values, business));
    } catch (error) {
      const fieldErrors = getFieldErrors(error);
      if (fieldErrors.length === 0) {
        throw error;
      }
      fieldErrors.forEach(({ name, message }) =>
        form.setError(name, { message }),
      );
    }
  };

  return (
    <FormScreen
      title={t('title')}
      form={form}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
    >
      <FormCard control={control} fieldNames={['name', 'description']}>
        <TextField
          control={control}
          name="name"
          label={t('name')}
          autoCapitalize="words"
          autoComplete="organization"
          enterKeyHint="next"
        />
        <TextField
          control={control}
          name="description"
          label={t('description')}
          placeholder={t('descriptionPlaceholder')}
          multiline
        />
      </FormCard>
      <CategoriesField control={control} />
      <FormCard
        control={control}
        fieldNames={['hoursText']}
        footer={t('hoursFooter')}
      >
        <TextField
          control={control}
          name="hoursText"
          label={t('hours')}
          placeholder={t('hoursPlaceholder')}
          multiline
        />
      </FormCard>
      <FormCard
        control={control}
        fieldNames={['phone', 'website']}
        title={t('contact')}
        footer={t('contactFooter')}
      >
        <TextField
          control={control}
          name="phone"
          label={t('phone')}
          inputMode="tel"
          autoComplete="tel"
          enterKeyHint="next"
        />
        <TextField
          control={control}
          name="website"
          label={t('website')}
          inputMode="url"
          autoComplete="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
        />
      </FormCard>
      <FormCard
        control={control}
        fieldNames={['address', 'postcode']}
        title={t('location')}
        footer={t('locationFooter')}
      >
        <TextField
          control={control}
          name="address"
          label={t('address')}
          autoCapitalize="words"
          autoComplete="street-address"
          enterKeyHint="next"
        />
        <TextField
          control={control}
          name="postcode"
          enterKeyHint="done"
          {...postcodeInputProps}
        />
      </FormCard>
    </FormScreen>
  );
}
