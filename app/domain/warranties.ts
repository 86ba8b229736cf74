import {
  addDays,
  addMonths,
  type CalendarDate,
  countDaysBetween,
  toCalendarDate,
  toLocalDate,
} from './dates';
import type { Warranty } from './records';

export type WarrantyStatus = 'expiring' | 'active' | 'expired' | 'none';

/** An item's badge, with the end date of the warranty that decided it. */
export interface ItemCover {
  warrantyStatus: WarrantyStatus;
  warrantyEndDate: CalendarDate | null;
}

type WarrantyTerm = Pick<Warranty, 'endDate' | 'lengthMonths'>;

/** The latest end dates that count as expiring on `today`. */
interface ExpiryThresholds {
  today: CalendarDate;
  byEndDate: CalendarDate;
  byLength: CalendarDate;
}

const EXPIRING_DAYS = 30;
const REMINDER_HOUR = 9;
const NO_COVER: ItemCover = { warrantyStatus: 'none', warrantyEndDate: null };
const STATUS_RANKS = { expiring: 0, active: 1, expired: 2, none: 3 };

let cachedThresholds: ExpiryThresholds | undefined;

// Cached because date arithmetic costs far more than comparing the results.
function getExpiryThresholds(today: CalendarDate): ExpiryThresholds {
  if (cachedThresholds?.today !== today) {
    cachedThresholds = {
      today,
      byEndDate: addDays(today, EXPIRING_DAYS),
      byLength: addMonths(today, 1),
    };
  }
  return cachedThresholds;
}

export function getWarrantyStatus(
  { endDate, lengthMonths }: WarrantyTerm,
  today: CalendarDate,
): Exclude<WarrantyStatus, 'none'> {
  if (endDate === null) {
    return 'active';
  }
  if (endDate < today) {
    return 'expired';
  }
  // The last month of a warranty entered in months can have 31 days.
  const { byEndDate, byLength } = getExpiryThresholds(today);
  const isInLastMonth = lengthMonths !== null && endDate <= byLength;
  return endDate <= byEndDate || isInLastMonth ? 'expiring' : 'active';
}

/** Of two expiring warranties, the one that ends first wins. In any other tie, the one that ends last wins. */
function takesPrecedence(cover: ItemCover, other: ItemCover): boolean {
  if (cover.warrantyStatus !== other.warrantyStatus) {
    return (
      STATUS_RANKS[cover.warrantyStatus] < STATUS_RANKS[other.warrantyStatus]
    );
  }
  if (cover.warrantyEndDate === null || other.warrantyEndDate === null) {
    return cover.warrantyEndDate === null;
  }
  return cover.warrantyStatus === 'expiring'
    ? cover.warrantyEndDate < other.warrantyEndDate
    : cover.warrantyEndDate > other.warrantyEndDate;
}

export function getItemCover(
  warranties: readonly WarrantyTerm[],
  today: CalendarDate,
): ItemCover {
  return warranties.reduce((itemCover, warranty) => {
    const cover = {
      warrantyStatus: getWarrantyStatus(warranty, today),
      warrantyEndDate: warranty.endDate,
    };
    return takesPrecedence(cover, itemCover) ? cover : itemCover;
  }, NO_COVER);
}

/** From 0 to 1; null for a lifetime warranty. */
export function getElapsedFraction(
  { startDate, endDate }: Pick<Warranty, 'startDate' | 'endDate'>,
  today: CalendarDate,
): number | null {
  if (endDate === null) {
    return null;
  }
  if (today >= endDate) {
    return 1;
  }
  if (today <= startDate) {
    return 0;
  }
  return (
    countDaysBetween(startDate, today) / countDaysBetween(startDate, endDate)
  );
}

export function getReminderTime(endDate: CalendarDate): Date {
  const time = toLocalDate(addDays(endDate, -EXPIRING_DAYS));
  time.setHours(REMINDER_HOUR);
  return time;
}

/** The first end date whose reminder time is after `now`. */
export function getFirstRemindableEndDate(now: Date): CalendarDate {
  const endDate = addDays(toCalendarDate(now), EXPIRING_DAYS);
  return getReminderTime(endDate) > now ? endDate : addDays(endDate, 1);
}
