import type { Item } from './records';

// Characters that people type as plain ones, but Unicode does not decompose.
const PLAIN_EQUIVALENTS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  ẞ: 'SS',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER_PATTERN = /[\p{Mn}ÆĐĦŁØŒẞ‘’“”]/gu;

const searchTextCache = new WeakMap<Item, string>();

function normalizeSearchText(text: string): string {
  // Upper case merges ß with ss, ς with σ and ı with i; lower case does not.
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(
      FOLDED_CHARACTER_PATTERN,
      character => PLAIN_EQUIVALENTS[character] ?? '',
    );
}

export function getItemSearchText(item: Item): string {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    searchText = normalizeSearchText(
      [
        item.name,
        item.brand,
        item.modelNumber,
        item.serialNumber,
        item.store,
        item.conditionNotes,
      ].join(' '),
    );
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

/** Keeps the entries that contain every word of `query`, in any order. */
export function filterByQuery<Entry extends { searchText: string }>(
  entries: Entry[],
  query: string,
): Entry[] {
  const words: string[] = normalizeSearchText(query).match(/\S+/g) ?? [];
  return words.reduce(
    (matches, word) => matches.filter(entry => entry.searchText.includes(word)),
    entries,
  );
}
