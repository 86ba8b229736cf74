import type { CalendarDate } from './dates';
import { type Money, sumMoney, toScaledInteger } from './money';
import {
  compareRepairsNewestFirst,
  type Item,
  type Repair,
  type Warranty,
} from './records';
import { getItemCover } from './warranties';

type FixReason =
  | 'cover_ends_soon'
  | 'still_covered'
  | 'last_repair_not_fixed'
  | 'last_repair_partly_fixed'
  | 'repairs_exceed_half_price';

interface ItemHistory {
  item: Item;
  warranties: readonly Warranty[];
  repairs: readonly Repair[];
  today: CalendarDate;
}

/** The total for one item, in its currency; null when no repair has a cost. */
export function getTotalRepairCost(repairs: readonly Repair[]): Money | null {
  const costs = repairs.flatMap(repair => repair.cost ?? []);
  return costs.length > 0 ? sumMoney(costs) : null;
}

function exceedsHalfPrice(item: Item, repairs: readonly Repair[]): boolean {
  const price = toScaledInteger(item.purchasePrice ?? '0');
  const totalCost = toScaledInteger(getTotalRepairCost(repairs) ?? '0');
  return price > 0n && totalCost * 2n > price;
}

/** The first reason that applies to the choice between fixing and waiting. */
export function getFixReason({
  item,
  warranties,
  repairs,
  today,
}: ItemHistory): FixReason | null {
  const { warrantyStatus } = getItemCover(warranties, today);
  if (warrantyStatus === 'expiring') {
    return 'cover_ends_soon';
  }
  if (warrantyStatus === 'active') {
    return 'still_covered';
  }
  const [lastRepair] = [...repairs].sort(compareRepairsNewestFirst);
  if (lastRepair && lastRepair.outcome !== 'fixed') {
    return `last_repair_${lastRepair.outcome}`;
  }
  return exceedsHalfPrice(item, repairs) ? 'repairs_exceed_half_price' : null;
}
