import { formatMoney, parseMoney, sumMoney } from './money';

describe('parseMoney', () => {
  it.each([
    ['12,34', 'GBP', '12.34'],
    ['12.5', 'GBP', '12.50'],
    ['.99', 'GBP', '0.99'],
    ['0', 'GBP', '0'],
    ['1,299', 'GBP', '1299'],
    ['1,299.50', 'GBP', '1299.50'],
    [' £1,299.50 ', 'GBP', '1299.50'],
    ['gbp 20', 'GBP', '20'],
    ['1.299,50 €', 'EUR', '1299.50'],
    ['1\u202f299,50', 'EUR', '1299.50'],
    ['1’299.50', 'CHF', '1299.50'],
    ['1,29,900', 'INR', '129900'],
    ['6,000', 'JPY', '6000'],
    ['６０００', 'JPY', '6000'],
    ['12.345', 'KWD', '12.345'],
    ['$20', 'AUD', '20'],
    ['US$20', 'USD', '20'],
    ['JP¥6,000', 'JPY', '6000'],
    ['20 zł', 'PLN', '20'],
    ['£20 GBP', 'GBP', '20'],
  ])('reads %j in %s as %s', (text, currency, amount) => {
    expect(parseMoney(text, currency)).toEqual({ amount });
  });

  it.each([
    'abc',
    '',
    '£',
    '.',
    '-5',
    '1e3',
    '12.34.56',
    '1,2,3',
    '0,500',
    '12 34',
    '20k',
    '-£5',
  ])('refuses %j', text => {
    expect(parseMoney(text, 'GBP')).toEqual({ error: 'invalid' });
  });

  it.each([
    ['$20', 'GBP'],
    ['20 €', 'GBP'],
    ['20 usd', 'GBP'],
    ['£20', 'EUR'],
    ['US$20', 'AUD'],
    ['$20 USD', 'AUD'],
  ])('refuses %j in %s as another currency', (text, currency) => {
    expect(parseMoney(text, currency)).toEqual({ error: 'wrong_currency' });
  });

  it('reports a point before three digits as ambiguous', () => {
    expect(parseMoney('12.345', 'GBP')).toEqual({ error: 'ambiguous' });
  });

  it('refuses an amount that the server cannot store', () => {
    expect(parseMoney('1000000000000', 'GBP')).toEqual({ error: 'too_large' });
  });
});

it.each([
  ['1299.5', 'GBP', '£1,299.50'],
  ['6000', 'JPY', 'JP¥6,000'],
])('formats %s %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it.each([
  [['0.1', '0.2'], '0.30'],
  [['20', '19.99'], '39.99'],
  [['1.005', '1'], '2.005'],
])('sums %j exactly', (amounts, expected) => {
  expect(sumMoney(amounts)).toBe(expected);
});
