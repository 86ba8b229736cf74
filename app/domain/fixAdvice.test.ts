import { buildItem, buildRepair, buildWarranty } from '@test/factories/records';

import { getFixReason, getTotalRepairCost } from './fixAdvice';

const history = {
  item: buildItem({ purchasePrice: '100' }),
  warranties: [],
  repairs: [],
  today: '2027-03-01',
};

it.each([
  ['2027-03-10', 'cover_ends_soon'],
  ['2029-01-01', 'still_covered'],
  ['2026-01-01', null],
])('gives a warranty ending on %s the reason %s', (endDate, expected) => {
  const warranties = [buildWarranty({ endDate })];

  expect(getFixReason({ ...history, warranties })).toBe(expected);
});

it.each([
  ['not_fixed', 'last_repair_not_fixed'],
  ['partly_fixed', 'last_repair_partly_fixed'],
  ['fixed', null],
] as const)(
  'gives a latest outcome of %s the reason %s',
  (outcome, expected) => {
    const repairs = [
      buildRepair({ date: '2026-01-01', outcome: 'not_fixed' }),
      buildRepair({ date: '2026-06-01', outcome }),
    ];

    expect(getFixReason({ ...history, repairs })).toBe(expected);
  },
);

it.each([
  ['50.00', null],
  ['50.01', 'repairs_exceed_half_price'],
])('gives repairs of %s on a price of 100 the reason %s', (cost, expected) => {
  const repairs = [buildRepair({ cost })];

  expect(getFixReason({ ...history, repairs })).toBe(expected);
});

it('ignores repair costs when the item has no price', () => {
  const repairs = [buildRepair({ cost: '80' })];

  expect(getFixReason({ ...history, item: buildItem(), repairs })).toBeNull();
});

it.each([
  [['20', null, '0.50'], '20.50'],
  [[null], null],
])('totals the repair costs %j as %s', (costs, expected) => {
  const repairs = costs.map(cost => buildRepair({ cost }));

  expect(getTotalRepairCost(repairs)).toBe(expected);
});
