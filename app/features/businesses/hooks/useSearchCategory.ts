import { useEffect, useState } from 'react';

import { useSearchPreferences } from '@app/data/businesses';
import { type Category, isRepairCategory } from '@app/domain/categories';

/**
 * The chosen category, else initialCategory, else that of the last search.
 * Undefined until the preferences have loaded.
 */
export function useSearchCategory(
  initialCategory: Category | undefined,
): [Category | undefined, (category: Category) => void] {
  const { preferences, updatePreferences } = useSearchPreferences();
  const [chosenCategory, setChosenCategory] = useState<Category>();
  const category = preferences && (chosenCategory ?? initialCategory);

  // After an offline restart, the stored category selects the cached results.
  useEffect(() => {
    if (category && isRepairCategory(category)) {
      updatePreferences({ category });
    }
  }, [category, updatePreferences]);

  return [category ?? preferences?.category, setChosenCategory];
}
