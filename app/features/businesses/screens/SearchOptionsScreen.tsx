import { useSearchPreferences } from '@app/data/businesses';

import { SearchOptionsForm } from '../components/SearchOptionsForm';

export function SearchOptionsScreen() {
  const { preferences, updatePreferences } = useSearchPreferences();

  return (
    preferences && (
      <SearchOptionsForm
        preferences={preferences}
        onSubmit={updatePreferences}
      />
    )
  );
}
