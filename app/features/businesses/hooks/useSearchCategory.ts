import { useEffect, useState } from 'react';

import { useSearchPreferences } from '@app/data/businesses';
import { useInventoryList } from '@app/data/inventory';
import { type Category, isRepairCategory } from '@app/domain/categories';

function useMostUrgentCategory(): Category | undefined {
  const { entries } = useInventoryList();
  return entries.find(({ item }) => isRepairCategory(item.category))?.item
    .category;
}

/**
 * The chosen category, else `initialCategory`, else that of the last search or,
 * before the first search, of the most urgent item. Undefined while loading.
 */
export function useSearchCategory(
  initialCategory: Category | undefined,
): [Category | undefined, (category: Category) => void] {
  const { preferences, updatePreferences } = useSearchPreferences();
  const [chosenCategory, setChosenCategory] = useState<Category>();
  const mostUrgentCategory = useMostUrgentCategory();
  const isFirstSearch = preferences?.origin === null;
  const defaultCategory = isFirstSearch ? mostUrgentCategory : undefined;
  const category =
    preferences && (chosenCategory ?? initialCategory ?? defaultCategory);

  // After an offline restart, the stored category selects the cached results.
  useEffect(() => {
    if (category && isRepairCategory(category)) {
      updatePreferences({ category });
    }
  }, [category, updatePreferences]);

  return [category ?? preferences?.category, setChosenCategory];
}
