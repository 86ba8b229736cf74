import {
  buildPhoneUrl,
  formatPhoneNumber,
  parsePhoneNumber,
} from './phoneNumbers';

it.each([
  '07400 123456',
  '+44 (0)7400 123456',
  '0044 7400-123456',
  '\u202a+44 7400 123456\u202c',
])('parses %j to international format', text => {
  expect(parsePhoneNumber(text)).toBe('+447400123456');
});

it.each(['', 'call me', '07400 123'])('refuses %j', text => {
  expect(parsePhoneNumber(text)).toBeNull();
});

it('formats a stored number in groups', () => {
  expect(formatPhoneNumber('+447400123456')).toBe('+44 7400 123456');
});

describe('an extension', () => {
  const storedNumber = '+442079460123;ext=12';

  it.each(['020 7946 0123 ext. 12', '+44 20 7946 0123 x12'])(
    'is kept from %j',
    text => {
      expect(parsePhoneNumber(text)).toBe(storedNumber);
    },
  );

  it('is shown after the number', () => {
    expect(formatPhoneNumber(storedNumber)).toBe('+44 20 7946 0123 x12');
  });

  it('is omitted from the phone URL', () => {
    expect(buildPhoneUrl(storedNumber)).toBe('tel:+442079460123');
  });
});
