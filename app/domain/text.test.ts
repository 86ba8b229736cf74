import { countCodePoints, trimToNull, truncateText } from './text';

it('counts an emoji as one code point', () => {
  expect(countCodePoints('a🚲')).toBe(2);
});

it('truncates without splitting a surrogate pair', () => {
  expect(truncateText('🚲🚲🚲', 2)).toBe('🚲🚲');
});

it.each([
  [' X13 ', 'X13'],
  ['  ', null],
])('trims %j to %j', (text, expected) => {
  expect(trimToNull(text)).toBe(expected);
});
