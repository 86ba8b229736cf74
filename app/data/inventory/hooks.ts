import { useMemo } from 'react';

import { useAppSelector } from '@app/data/hooks';
import {
  filterInventorySections,
  type InventoryCounts,
  type InventoryEntry,
  type InventoryFilter,
  type InventorySection,
} from '@app/domain/inventoryList';
import type {
  LocalItem,
  LocalPhoto,
  LocalRepair,
  LocalWarranty,
} from '@app/domain/records';

import {
  selectImportKeys,
  selectInventoryCounts,
  selectInventorySections,
  selectPhotosByItemId,
  selectRepairsByItemId,
  selectWarrantiesByItemId,
} from './selectors';

interface InventoryList {
  sections: InventorySection[];
  entries: InventoryEntry[];
  /** Counts the whole inventory and ignores the filter. */
  counts: InventoryCounts;
}

type OptionalId = string | null | undefined;

const NO_RECORDS: never[] = [];

export function useInventoryList({
  query,
  category,
  fixPriority,
  cover,
}: InventoryFilter = {}): InventoryList {
  const allSections = useAppSelector(selectInventorySections);
  const counts = useAppSelector(selectInventoryCounts);

  return useMemo(() => {
    const filter = { query, category, fixPriority, cover };
    const sections = filterInventorySections(allSections, filter);
    const entries = sections.flatMap(section => section.entries);
    return { sections, entries, counts };
  }, [allSections, counts, query, category, fixPriority, cover]);
}

export function useItem(id: OptionalId): LocalItem | undefined {
  return useAppSelector(state => (id ? state.inventory.item[id] : undefined));
}

export function useWarranty(id: OptionalId): LocalWarranty | undefined {
  return useAppSelector(state =>
    id ? state.inventory.warranty[id] : undefined,
  );
}

export function useRepair(id: OptionalId): LocalRepair | undefined {
  return useAppSelector(state => (id ? state.inventory.repair[id] : undefined));
}

export function usePhoto(id: OptionalId): LocalPhoto | undefined {
  return useAppSelector(state => (id ? state.inventory.photo[id] : undefined));
}

/** Latest start date first. */
export function useItemWarranties(itemId: OptionalId): LocalWarranty[] {
  return (
    useAppSelector(selectWarrantiesByItemId).get(itemId ?? '') ?? NO_RECORDS
  );
}

/** Newest first. */
export function useItemRepairs(itemId: OptionalId): LocalRepair[] {
  return useAppSelector(selectRepairsByItemId).get(itemId ?? '') ?? NO_RECORDS;
}

/** Oldest first, including the photos of the item's repairs. */
export function useItemPhotos(itemId: OptionalId): LocalPhoto[] {
  return useAppSelector(selectPhotosByItemId).get(itemId ?? '') ?? NO_RECORDS;
}

export function useImportKeys(): ReadonlySet<string> {
  return useAppSelector(selectImportKeys);
}
