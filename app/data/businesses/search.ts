import { z } from 'zod';

import { REPAIR_CATEGORIES } from '@app/domain/categories';

export const DEFAULT_RADIUS_KM = 25;
export const MAX_RADIUS_KM = 50;
export const RADIUS_OPTIONS_KM = [10, DEFAULT_RADIUS_KM, MAX_RADIUS_KM];

export const searchOriginSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('postcode'), postcode: z.string() }),
  z.object({
    type: z.literal('device'),
    coordinates: z.object({ lat: z.number(), lng: z.number() }),
  }),
]);

export const searchFilterSchema = z.object({
  category: z.enum(REPAIR_CATEGORIES),
  radiusKm: z.number(),
  includeChains: z.boolean(),
  requireMessaging: z.boolean(),
});

export const businessSearchSchema = searchFilterSchema.extend({
  origin: searchOriginSchema,
});

export const searchPreferencesSchema = searchFilterSchema.extend({
  origin: searchOriginSchema.nullable(),
});

export type SearchOrigin = z.infer<typeof searchOriginSchema>;
export type SearchFilter = z.infer<typeof searchFilterSchema>;
export type BusinessSearch = z.infer<typeof businessSearchSchema>;
export type SearchPreferences = z.infer<typeof searchPreferencesSchema>;
