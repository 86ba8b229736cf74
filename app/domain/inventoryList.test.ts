import { buildItem, buildWarranty } from '@test/factories/records';

import {
  buildInventorySections,
  countInventory,
  filterInventorySections,
  type InventoryFilter,
  type InventorySection,
} from './inventoryList';

const TODAY = '2027-03-01';

function getNames(sections: InventorySection[]) {
  return sections.map(({ entries }) => entries.map(({ item }) => item.name));
}

function buildSampleSections() {
  const tablet = buildItem({ name: 'Tablet' });
  const phone = buildItem({ name: 'Phone', category: 'phone' });
  const bike = buildItem({
    name: 'Bike',
    category: 'bike',
    fixPriority: 'fix_now',
  });
  const warranties = [
    buildWarranty({ itemId: tablet.id, endDate: '2027-03-10' }),
    buildWarranty({ itemId: phone.id, endDate: null }),
  ];
  return buildInventorySections([tablet, phone, bike], warranties, TODAY);
}

it('orders the sections fix_now, fix_later, fine', () => {
  const items = [
    buildItem({ name: 'A', fixPriority: 'fine' }),
    buildItem({ name: 'B', fixPriority: 'fix_now' }),
    buildItem({ name: 'C', fixPriority: 'fix_later' }),
  ];

  expect(getNames(buildInventorySections(items, [], TODAY))).toEqual([
    ['B'],
    ['C'],
    ['A'],
  ]);
});

it('puts an expiring item first in its section', () => {
  expect(getNames(buildSampleSections())).toContainEqual(['Tablet', 'Phone']);
});

it('sorts names by letter and number, whatever their case or accents', () => {
  const items = ['Phone 10', 'phone 2', 'Écran'].map(name =>
    buildItem({ name }),
  );

  expect(getNames(buildInventorySections(items, [], TODAY)).flat()).toEqual([
    'Écran',
    'phone 2',
    'Phone 10',
  ]);
});

it.each<[InventoryFilter, string[][]]>([
  [{}, [['Bike'], ['Tablet', 'Phone']]],
  [{ category: 'phone' }, [['Phone']]],
  [{ fixPriority: 'fix_now' }, [['Bike']]],
  [{ cover: 'expiring' }, [['Tablet']]],
  [{ cover: 'covered' }, [['Tablet', 'Phone']]],
  [{ cover: 'covered', query: 'bike' }, []],
])('filters by %j', (filter, expected) => {
  const sections = filterInventorySections(buildSampleSections(), filter);

  expect(getNames(sections)).toEqual(expected);
});

it('counts an expiring item as covered too', () => {
  expect(countInventory(buildSampleSections())).toEqual({
    total: 3,
    fixNow: 1,
    expiring: 1,
    covered: 2,
  });
});
