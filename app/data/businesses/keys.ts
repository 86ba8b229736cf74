import type { BusinessSearch } from './search';

export const businessKeys = {
  preferences: ['businesses', 'preferences'] as const,
  searches: ['businesses', 'search'] as const,
  search: (search: BusinessSearch) => ['businesses', 'search', search] as const,
  nameSearch: (name: string) => ['businesses', 'nameSearch', name] as const,
  detail: (businessId: string) => ['businesses', 'detail', businessId] as const,
};
