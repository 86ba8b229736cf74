import { z } from 'zod';

import {
  searchFilterSchema,
  type SearchOrigin,
  searchOriginSchema,
  type SearchPreferences,
} from '@app/data/businesses';
import { i18n } from '@app/i18n';

export const searchOptionsFormSchema = z
  .object({
    filter: searchFilterSchema,
    postcode: z.string().trim(),
    deviceOrigin: searchOriginSchema.nullable(),
  })
  .refine(
    ({ postcode, deviceOrigin }) => postcode !== '' || deviceOrigin !== null,
    {
      path: ['postcode'],
      error: i18n.t('businesses:origin.postcodeRequired'),
    },
  );

export type SearchOptionsFormValues = z.infer<typeof searchOptionsFormSchema>;

export function getSearchOptionsFormValues({
  origin,
  ...filter
}: SearchPreferences): SearchOptionsFormValues {
  return origin?.type === 'postcode'
    ? { filter, postcode: origin.postcode, deviceOrigin: null }
    : { filter, postcode: '', deviceOrigin: origin };
}

/** A typed postcode overrides `deviceOrigin`. */
export function getActiveDeviceOrigin({
  postcode,
  deviceOrigin,
}: SearchOptionsFormValues): SearchOrigin | null {
  return postcode.trim() === '' ? deviceOrigin : null;
}
