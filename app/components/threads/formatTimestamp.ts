import dayjs from 'dayjs';

import {
  type CalendarDate,
  countDaysBetween,
  formatDate,
  toCalendarDate,
} from '@app/domain/dates';
import { i18n } from '@app/i18n';

const DAYS_PER_WEEK = 7;

export function formatTime(timestamp: string | number): string {
  return dayjs(timestamp).format('HH:mm');
}

export function formatDay(
  date: CalendarDate,
  today: CalendarDate,
  weekdayFormat: 'ddd' | 'dddd' = 'dddd',
): string {
  const ageInDays = countDaysBetween(date, today);
  if (ageInDays === 0) {
    return i18n.t('messaging:today');
  }
  if (ageInDays === 1) {
    return i18n.t('messaging:yesterday');
  }
  if (ageInDays > 1 && ageInDays < DAYS_PER_WEEK) {
    return dayjs(date).format(weekdayFormat);
  }
  return dayjs(date).isSame(today, 'year')
    ? dayjs(date).format('D MMM')
    : formatDate(date);
}

/** The time for today, and the day for anything older. */
export function formatListTimestamp(
  timestamp: string | number,
  today: CalendarDate,
): string {
  const date = toCalendarDate(timestamp);
  return date === today ? formatTime(timestamp) : formatDay(date, today, 'ddd');
}
