import { useCallback } from 'react';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useUserScope } from '@app/data/hooks';

import { businessKeys } from './keys';
import {
  DEFAULT_RADIUS_KM,
  type SearchPreferences,
  searchPreferencesSchema,
} from './search';

interface SearchPreferencesState {
  /** Undefined until read from storage. */
  preferences: SearchPreferences | undefined;
  updatePreferences: (changes: Partial<SearchPreferences>) => void;
}

const STORAGE_KEY = 'searchPreferences';

const DEFAULT_PREFERENCES: SearchPreferences = {
  origin: null,
  category: 'phone',
  radiusKm: DEFAULT_RADIUS_KM,
  includeChains: false,
  requireMessaging: false,
};

/** The origin and filter of the user's last search, kept across restarts. */
export function useSearchPreferences(): SearchPreferencesState {
  const queryClient = useQueryClient();
  const { storage, runExclusive } = useUserScope();

  const { data, isError } = useQuery({
    queryKey: businessKeys.preferences,
    queryFn: async () =>
      (await storage.read(STORAGE_KEY, searchPreferencesSchema)) ??
      DEFAULT_PREFERENCES,
    networkMode: 'always',
    staleTime: Infinity,
  });

  const updatePreferences = useCallback(
    (changes: Partial<SearchPreferences>) => {
      const updated = queryClient.setQueryData<SearchPreferences>(
        businessKeys.preferences,
        (current = DEFAULT_PREFERENCES) => ({ ...current, ...changes }),
      );
      // If the write fails, the preferences still apply until the app restarts.
      runExclusive(STORAGE_KEY, () =>
        storage.write({ [STORAGE_KEY]: updated }),
      ).catch(() => undefined);
    },
    [queryClient, runExclusive, storage],
  );

  return {
    preferences: isError ? DEFAULT_PREFERENCES : data,
    updatePreferences,
  };
}
