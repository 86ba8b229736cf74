import { buildItem } from '@test/factories/records';

import type { Item } from './records';
import { filterByQuery, getItemSearchText } from './search';

function matchesQuery(item: Item, query: string) {
  return (
    filterByQuery([{ searchText: getItemSearchText(item) }], query).length > 0
  );
}

it.each([
  'name',
  'brand',
  'modelNumber',
  'serialNumber',
  'store',
  'conditionNotes',
])('searches %s', field => {
  expect(matchesQuery(buildItem({ [field]: 'ZX81' }), 'zx8')).toBe(true);
});

it.each([
  ['Vélo pliant', 'VELO'],
  ['Velo', 'vélo'],
  ['Cafe\u0301', 'café'],
  ['Ёлка', 'елка'],
  ['Υπολογιστής', 'ΥΠΟΛΟΓΙΣ'],
  ['Straße', 'strasse'],
  ['İzmir ışık', 'izmir isik'],
  ['RØDE Łódź', 'rode lodz'],
  ['دَرَّاجَة', 'دراجة'],
  ['任天堂スイッチ', 'ｽｲｯﾁ'],
  ["Sam's phone", 'sam’s'],
  ['Phone (old)', '(old'],
  ['Road bike', ' bike  road '],
  ['Road bike', ''],
])('finds %j with the query %j', (name, query) => {
  expect(matchesQuery(buildItem({ name }), query)).toBe(true);
});

it.each(['(', '.*', 'road boots', 'null'])(
  'does not find "Road bike" with the query %j',
  query => {
    expect(matchesQuery(buildItem({ name: 'Road bike' }), query)).toBe(false);
  },
);
