import { shallowEqual } from 'react-redux';
import { z } from 'zod';

import { ApiError, getErrorMessage } from '@app/api/errors';
import type { Business } from '@app/domain/businesses';
import { REPAIR_CATEGORIES } from '@app/domain/categories';
import { MAX_LINE_LENGTH, MAX_TEXT_LENGTH } from '@app/domain/limits';
import { formatPhoneNumber } from '@app/domain/phoneNumbers';
import { i18n } from '@app/i18n';
import { createTextSchema } from '@app/ui';

import { postcodeSchema } from './postcodeForm';

const t = i18n.getFixedT(null, 'businesses', 'listingForm');

// The server alone validates phone, website and postcode: see `getFieldErrors`.
export const listingFormSchema = z.object({
  name: createTextSchema(t('name'), MAX_LINE_LENGTH).min(1, t('nameRequired')),
  description: createTextSchema(t('description'), MAX_TEXT_LENGTH),
  categories: z.array(z.enum(REPAIR_CATEGORIES)).min(1, t('categoryRequired')),
  hoursText: createTextSchema(t('hours'), MAX_TEXT_LENGTH),
  phone: createTextSchema(t('phone'), MAX_LINE_LENGTH),
  website: createTextSchema(t('website'), MAX_LINE_LENGTH),
  address: createTextSchema(t('address'), MAX_LINE_LENGTH),
  postcode: postcodeSchema,
});

export type ListingFormValues = z.infer<typeof listingFormSchema>;

interface FieldError {
  name: keyof ListingFormValues;
  message: string;
}

const FORMAT_ERRORS: FieldError[] = [
  { name: 'phone', message: t('invalidPhone') },
  { name: 'website', message: t('invalidWebsite') },
];

export function getListingFormValues(business: Business): ListingFormValues {
  return {
    name: business.name,
    description: business.description,
    categories: business.categories,
    hoursText: business.hoursText,
    phone: business.phone ? formatPhoneNumber(business.phone) : '',
    website: business.website ?? '',
    address: business.address,
    postcode: business.postcode,
  };
}

/** Omits unchanged fields, so that a save does not undo an edit by other staff. */
export function getListingChanges(
  values: ListingFormValues,
  business: Business,
): Partial<ListingFormValues> {
  const storedValues: Record<string, unknown> = getListingFormValues(business);
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => !shallowEqual(value, storedValues[name]),
  );
  return Object.fromEntries(changedEntries);
}

/** The fields that the server refused. Empty when `error` concerns no field. */
export function getFieldErrors(error: unknown): FieldError[] {
  if (!(error instanceof ApiError)) {
    return [];
  }
  if (error.code === 'postcode_not_found') {
    return [{ name: 'postcode', message: getErrorMessage(error) }];
  }
  return FORMAT_ERRORS.filter(({ name }) =>
    error.locations.some(location => location.includes(name)),
  );
}
