export { useBusiness, useUpdateBusiness } from './details';
export { useBusinessNameSearch } from './nameSearch';
export {
  type NearbyBusinessesQuery,
  useLastCachedSearch,
  useNearbyBusinesses,
  usePostcodeLookup,
} from './nearbySearch';
export { useSearchPreferences } from './preferences';
export {
  type BusinessSearch,
  MAX_RADIUS_KM,
  RADIUS_OPTIONS_KM,
  type SearchFilter,
  searchFilterSchema,
  type SearchOrigin,
  searchOriginSchema,
  type SearchPreferences,
} from './search';
