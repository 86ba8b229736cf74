import type { AppThunk, RootState } from '@app/data/types';
import {
  groupByItemId,
  type InventoryRecord,
  type Item,
  type Warranty,
} from '@app/domain/records';

import { getEditFields } from './localChanges';
import { commitChanges } from './persistence';
import { selectImportKeys } from './selectors';
import { inventoryEdited } from './slice';

// With their warranties, these fit in one storage transaction.
const ITEMS_PER_BATCH = 250;

export function isNewImport(
  item: Item,
  importKeys: ReadonlySet<string>,
): boolean {
  return !importKeys.has(item.importKey ?? item.id);
}

/**
 * Saves the `items` that no earlier import added and resolves to their count.
 * An item is committed together with its warranties, so repeating an
 * interrupted import adds exactly what is missing.
 */
export function importItems(
  { items, warranties }: { items: Item[]; warranties: Warranty[] },
  onProgress?: (fraction: number) => void,
): AppThunk<Promise<number>> {
  return async (dispatch, getState, { getUserScope }) => {
    const scope = getUserScope();
    const importKeys = selectImportKeys(getState());
    const newItems = items.filter(item => isNewImport(item, importKeys));
    const warrantiesByItemId = groupByItemId(warranties);

    function buildRecords(state: RootState, item: Item): InventoryRecord[] {
      const editFields = getEditFields(state);
      return [
        { ...item, ...editFields, type: 'item' },
        ...(warrantiesByItemId.get(item.id) ?? []).map(warranty => ({
          ...warranty,
          ...editFields,
          type: 'warranty' as const,
        })),
      ];
    }

    try {
      for (let start = 0; start < newItems.length; start += ITEMS_PER_BATCH) {
        const batch = newItems.slice(start, start + ITEMS_PER_BATCH);
        await dispatch(
          commitChanges(scope, state => ({
            saved: batch.flatMap(item => buildRecords(state, item)),
          })),
        );
        onProgress?.((start + batch.length) / newItems.length);
      }
    } finally {
      dispatch(inventoryEdited());
    }
    return newItems.length;
  };
}
