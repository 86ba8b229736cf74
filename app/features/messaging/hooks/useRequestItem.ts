import { useSearchPreferences } from '@app/data/businesses';
import { useInventoryList } from '@app/data/inventory';
import type { Business } from '@app/domain/businesses';
import type { InventoryEntry } from '@app/domain/inventoryList';

/**
 * The entry of itemId. Without one, the most urgent item that business repairs,
 * preferring the category that the owner searched for.
 */
export function useRequestItem(
  business: Business,
  itemId: string | undefined,
): InventoryEntry | undefined {
  const { entries } = useInventoryList();
  const { preferences } = useSearchPreferences();

  if (itemId !== undefined) {
    return entries.find(({ item }) => item.id === itemId);
  }
  const repairableEntries = entries.filter(({ item }) =>
    business.categories.some(category => category === item.category),
  );
  return (
    repairableEntries.find(
      ({ item }) => item.category === preferences?.category,
    ) ?? repairableEntries[0]
  );
}
