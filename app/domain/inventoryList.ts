import type { Category } from './categories';
import type { CalendarDate } from './dates';
import {
  type FixPriority,
  groupByItemId,
  type LocalItem,
  type Warranty,
} from './records';
import { filterByQuery, getItemSearchText } from './search';
import { compareStrings } from './text';
import { getItemCover, type ItemCover } from './warranties';

export const FIX_PRIORITIES = [
  'fix_now',
  'fix_later',
  'fine',
] as const satisfies FixPriority[];

export interface InventoryEntry extends ItemCover {
  item: LocalItem;
  searchText: string;
}

export interface InventorySection {
  fixPriority: FixPriority;
  entries: InventoryEntry[];
}

export interface InventoryFilter {
  query?: string;
  category?: Category | null;
  fixPriority?: FixPriority | null;
  /** An expiring warranty still covers its item. */
  cover?: 'expiring' | 'covered' | null;
}

export interface InventoryCounts {
  total: number;
  fixNow: number;
  expiring: number;
  covered: number;
}

const compareNames = new Intl.Collator('en-GB', { numeric: true }).compare;

function isExpiring(entry: InventoryEntry): boolean {
  return entry.warrantyStatus === 'expiring';
}

function isCovered(entry: InventoryEntry): boolean {
  return entry.warrantyStatus === 'active' || isExpiring(entry);
}

function compareItems(left: LocalItem, right: LocalItem): number {
  return (
    compareNames(left.name, right.name) || compareStrings(left.id, right.id)
  );
}

/** A section per priority, each with expiring items first, then by name. */
export function buildInventorySections(
  items: LocalItem[],
  warranties: Warranty[],
  today: CalendarDate,
): InventorySection[] {
  const warrantiesByItemId = groupByItemId(warranties);

  return FIX_PRIORITIES.map(fixPriority => {
    const entries = items
      .filter(item => item.fixPriority === fixPriority)
      .sort(compareItems)
      .map(item => ({
        item,
        searchText: getItemSearchText(item),
        ...getItemCover(warrantiesByItemId.get(item.id) ?? [], today),
      }));
    return {
      fixPriority,
      entries: [
        ...entries.filter(isExpiring),
        ...entries.filter(entry => !isExpiring(entry)),
      ],
    };
  });
}

function filterEntries(
  entries: InventoryEntry[],
  { query = '', category, cover }: InventoryFilter,
): InventoryEntry[] {
  const hasCover = cover === 'expiring' ? isExpiring : isCovered;
  return filterByQuery(entries, query).filter(
    entry =>
      (!category || entry.item.category === category) &&
      (!cover || hasCover(entry)),
  );
}

/** Omits the sections that have no match. */
export function filterInventorySections(
  sections: InventorySection[],
  filter: InventoryFilter,
): InventorySection[] {
  return sections
    .filter(
      ({ fixPriority }) =>
        !filter.fixPriority || fixPriority === filter.fixPriority,
    )
    .map(({ fixPriority, entries }) => ({
      fixPriority,
      entries: filterEntries(entries, filter),
    }))
    .filter(({ entries }) => entries.length > 0);
}

export function countInventory(sections: InventorySection[]): InventoryCounts {
  const entries = sections.flatMap(section => section.entries);
  return {
    total: entries.length,
    fixNow: entries.filter(({ item }) => item.fixPriority === 'fix_now').length,
    expiring: entries.filter(isExpiring).length,
    covered: entries.filter(isCovered).length,
  };
}
