import dayjs from 'dayjs';

/** A `YYYY-MM-DD` string. It has no time zone and compares as a string. */
export type CalendarDate = string;

interface TimeSpan {
  unit: 'day' | 'month' | 'year';
  count: number;
}

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** The date of `instant` in the device's time zone. */
export function toCalendarDate(instant: Date | string | number): CalendarDate {
  return dayjs(instant).format(CALENDAR_DATE_FORMAT);
}

/** Local midnight; `new Date(date)` would be midnight in UTC. */
export function toLocalDate(date: CalendarDate): Date {
  return dayjs(date).toDate();
}

export function getToday(): CalendarDate {
  return toCalendarDate(Date.now());
}

export function addDays(date: CalendarDate, count: number): CalendarDate {
  return dayjs(date).add(count, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Clamps to the last day of the resulting month. */
export function addMonths(date: CalendarDate, count: number): CalendarDate {
  return dayjs(date).add(count, 'month').format(CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  // Where daylight saving skips midnight, the difference is not whole days.
  return Math.round(dayjs(to).diff(from, 'day', true));
}

/** The span in the largest unit that gives a count of at least 2. */
export function getTimeSpan(from: CalendarDate, to: CalendarDate): TimeSpan {
  const monthCount = dayjs(to).diff(from, 'month');
  if (monthCount >= 24) {
    return { unit: 'year', count: Math.floor(monthCount / 12) };
  }
  if (monthCount >= 2) {
    return { unit: 'month', count: monthCount };
  }
  return { unit: 'day', count: countDaysBetween(from, to) };
}

export function formatDate(date: CalendarDate): string {
  return dayjs(date).format('D MMM YYYY');
}
