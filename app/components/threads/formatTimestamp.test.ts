import { formatListTimestamp } from './formatTimestamp';

describe('formatListTimestamp', () => {
  it.each([
    ['2024-03-08T00:05:00', '00:05'],
    ['2024-03-07T23:55:00', 'Yesterday'],
    ['2024-03-02T12:00:00', 'Sat'],
    ['2024-03-01T12:00:00', '1 Mar'],
    ['2023-12-31T12:00:00', '31 Dec 2023'],
  ])('formats %s as %s on 2024-03-08', (timestamp, expected) => {
    expect(formatListTimestamp(timestamp, '2024-03-08')).toBe(expected);
  });
});
