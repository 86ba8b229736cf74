import { formatPhoneNumber, parsePhoneNumber } from './phoneNumbers';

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
