import {
  addMonths,
  countDaysBetween,
  formatDate,
  getTimeSpan,
  toCalendarDate,
  toLocalDate,
} from './dates';

it.each([
  ['2024-01-31', 1, '2024-02-29'],
  ['2024-02-29', 12, '2025-02-28'],
  ['2024-03-15', 24, '2026-03-15'],
])('adds to %s %i months and gives %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

it('reads a calendar date as local midnight', () => {
  expect(toLocalDate('2024-03-01')).toEqual(new Date(2024, 2, 1));
});

it('takes the local date of an instant late in the evening', () => {
  expect(toCalendarDate(new Date(2024, 2, 1, 23, 30))).toBe('2024-03-01');
});

it('counts the leap day between two dates', () => {
  expect(countDaysBetween('2024-02-28', '2024-03-01')).toBe(2);
});

it.each([
  ['2027-01-01', { unit: 'day', count: 0 }],
  ['2027-02-28', { unit: 'day', count: 58 }],
  ['2027-03-01', { unit: 'month', count: 2 }],
  ['2028-12-31', { unit: 'month', count: 23 }],
  ['2029-01-01', { unit: 'year', count: 2 }],
])('measures the span from 2027-01-01 to %s as %j', (date, expected) => {
  expect(getTimeSpan('2027-01-01', date)).toEqual(expected);
});

it('formats a date with the day first', () => {
  expect(formatDate('2029-03-01')).toBe('1 Mar 2029');
});
