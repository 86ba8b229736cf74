import { createSelector } from '@reduxjs/toolkit';

import { selectToday } from '@app/data/deviceSlice';
import type { RootState } from '@app/data/types';
import {
  buildInventorySections,
  countInventory,
} from '@app/domain/inventoryList';
import {
  compareRepairsNewestFirst,
  compareUpdatedAt,
  getCascadeIds,
  groupByItemId,
  type InventoryRecord,
  type LocalRecord,
} from '@app/domain/records';
import { compareStrings } from '@app/domain/text';

const selectItems = createSelector(
  (state: RootState) => state.inventory.item,
  table => Object.values(table),
);

export const selectWarranties = createSelector(
  (state: RootState) => state.inventory.warranty,
  table => Object.values(table),
);

const selectRepairs = createSelector(
  (state: RootState) => state.inventory.repair,
  table => Object.values(table).sort(compareRepairsNewestFirst),
);

// Photo ids are UUIDv7, so photos with equal `updatedAt` stay in the order they were picked.
export const selectPhotos = createSelector(
  (state: RootState) => state.inventory.photo,
  table =>
    Object.values(table).sort(
      (left, right) =>
        compareUpdatedAt(left, right) || compareStrings(left.id, right.id),
    ),
);

/** Parents precede their children. */
export const selectInventoryRecords = createSelector(
  [selectItems, selectWarranties, selectRepairs, selectPhotos],
  (...tables): InventoryRecord[] => tables.flat(),
);

/** In push order. Tombstones go first, because deletions free the account's record quota. */
export const selectLocalRecords = createSelector(
  [(state: RootState) => state.inventory.tombstone, selectInventoryRecords],
  (tombstones, records): LocalRecord[] => [
    ...Object.values(tombstones),
    ...records,
  ],
);

export const selectWarrantiesByItemId = createSelector(
  selectWarranties,
  warranties =>
    groupByItemId(
      [...warranties].sort(
        (left, right) =>
          compareStrings(right.startDate, left.startDate) ||
          compareStrings(left.id, right.id),
      ),
    ),
);

export const selectRepairsByItemId = createSelector(selectRepairs, repairs =>
  groupByItemId(repairs),
);

export const selectPhotosByItemId = createSelector(selectPhotos, photos =>
  groupByItemId(photos),
);

export const selectInventorySections = createSelector(
  [selectItems, selectWarranties, selectToday],
  buildInventorySections,
);

export const selectInventoryCounts = createSelector(
  selectInventorySections,
  countInventory,
);

/** Includes item ids, which Fixfolio's own export uses as import keys. */
export const selectImportKeys = createSelector(
  selectItems,
  items => new Set(items.flatMap(({ id, importKey }) => [id, importKey ?? id])),
);

/** The records whose id is in `deletedIds`, and their children. */
export function findCascadedRecords(
  state: RootState,
  deletedIds: string[],
): InventoryRecord[] {
  if (deletedIds.length === 0) {
    return [];
  }
  const deletedIdSet = new Set(deletedIds);
  return selectInventoryRecords(state).filter(record =>
    getCascadeIds(record).some(id => deletedIdSet.has(id)),
  );
}
