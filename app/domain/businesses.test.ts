import {
  getWebsiteHost,
  getWebsiteUrl,
  parseHoursLine,
  splitHoursLines,
} from './businesses';

describe('splitHoursLines', () => {
  it('splits at line breaks and semicolons, and drops blank lines', () => {
    expect(splitHoursLines('Mon 9–5; Tue 9–1\n\nSun closed ')).toEqual([
      'Mon 9–5',
      'Tue 9–1',
      'Sun closed',
    ]);
  });
});

describe('parseHoursLine', () => {
  it.each([
    ['Mon–Sat 9:00–18:00', 'Mon–Sat', '9:00–18:00'],
    ['Monday to Friday: 9am to 5pm', 'Monday to Friday', '9am to 5pm'],
    ['Sun, Bank holidays closed', 'Sun, Bank holidays', 'closed'],
    ['Open 24 hours', 'Open 24 hours', null],
    ['By appointment', 'By appointment', null],
  ])('parses %j', (line, label, times) => {
    expect(parseHoursLine(line)).toEqual({ label, times });
  });
});

describe('getWebsiteUrl', () => {
  it.each(['http://example.com', 'HTTPS://example.com'])(
    'accepts %s',
    website => {
      expect(getWebsiteUrl({ website })).toBe(website);
    },
  );

  it.each(['intent://scan#https://example.com', 'tel:999', null])(
    'rejects %s',
    website => {
      expect(getWebsiteUrl({ website })).toBeNull();
    },
  );
});

describe('getWebsiteHost', () => {
  it('drops the scheme, www and the path', () => {
    expect(getWebsiteHost('https://www.example.co.uk/shops?id=1')).toBe(
      'example.co.uk',
    );
  });
});
