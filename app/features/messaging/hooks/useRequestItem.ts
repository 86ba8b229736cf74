import { useSearchPreferences } from '@app/data/businesses';
import { useInventoryList } from '@app/data/inventory';
import type { Business } from '@app/domain/businesses';
import type { Category } from '@app/domain/categories';
import type { InventoryEntry } from '@app/domain/inventoryList';
import type { RequestItem } from '@app/domain/threads';

/** The most urgent entry that `business` repairs, preferring `searchedCategory`. */
function findDefaultEntry(
  entries: readonly InventoryEntry[],
  business: Business,
  searchedCategory: Category | undefined,
): InventoryEntry | undefined {
  const repairableEntries = entries.filter(({ item }) =>
    business.categories.some(category => category === item.category),
  );
  return (
    repairableEntries.find(({ item }) => item.category === searchedCategory) ??
    repairableEntries[0]
  );
}

/**
 * The item with `itemId`, or a default without one. If `sourceItem`, the item of a
 * reused request, has been deleted, its snapshot is sent again.
 */
export function useRequestItem(
  business: Business,
  itemId: string | undefined,
  sourceItem: RequestItem | null = null,
): RequestItem | null {
  const { entries } = useInventoryList();
  const { preferences } = useSearchPreferences();
  const entry =
    itemId === undefined
      ? findDefaultEntry(entries, business, preferences?.category)
      : entries.find(({ item }) => item.id === itemId);

  if (entry) {
    const { item, warrantyStatus } = entry;
    return { ...item, warrantyStatus, issue: item.conditionNotes ?? '' };
  }
  return sourceItem?.id === itemId ? sourceItem : null;
}
