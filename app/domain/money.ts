import { MAX_MONEY_INTEGER_DIGITS } from './limits';

/** A decimal string with at most 4 fraction digits, such as `1299.50`. */
export type Money = string;

export type ParseMoneyResult =
  { amount: Money } | { error: 'invalid' | 'ambiguous' | 'too_large' };

const MAX_FRACTION_DIGITS = 4;

// The first match applies. Group 1 is the integer part, group 2 the fraction.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 12, 12.34, 12,34
  /^([1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d{0,2}))?$/, // 1,299.50, 1,29,900
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/, // 1.299,50
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 299,50, 1'299.50
];
const THREE_DECIMALS_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)\.(\d{3})$/;
// In a currency with two decimals, 12.345 is either 12345 or a mistyped 12.34.
const AMBIGUOUS_AMOUNT_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const CURRENCY_SYMBOL_PATTERN = /^\p{Sc}|\p{Sc}$/u;

function createCurrencyFormat(currency: string): Intl.NumberFormat {
  return new Intl.NumberFormat('en-GB', { style: 'currency', currency });
}

function removeCurrency(text: string, currency: string): string {
  const amountText = text.normalize('NFKC').toUpperCase().trim();
  const hasCode =
    amountText.startsWith(currency) || amountText.endsWith(currency);
  return amountText
    .replace(hasCode ? currency : CURRENCY_SYMBOL_PATTERN, '')
    .trim();
}

/** currency must be three capital letters. */
export function parseMoney(text: string, currency: string): ParseMoneyResult {
  const amountText = removeCurrency(text, currency);
  const { maximumFractionDigits } =
    createCurrencyFormat(currency).resolvedOptions();
  if (
    maximumFractionDigits === 2 &&
    AMBIGUOUS_AMOUNT_PATTERN.test(amountText)
  ) {
    return { error: 'ambiguous' };
  }

  const patterns =
    maximumFractionDigits === 3
      ? [THREE_DECIMALS_PATTERN, ...AMOUNT_PATTERNS]
      : AMOUNT_PATTERNS;
  const [, integerPart = '', fraction = ''] =
    patterns.find(pattern => pattern.test(amountText))?.exec(amountText) ?? [];
  if (integerPart === '' && fraction === '') {
    return { error: 'invalid' };
  }

  const integer = Number(integerPart.replace(/\D/g, ''));
  if (integer >= 10 ** MAX_MONEY_INTEGER_DIGITS) {
    return { error: 'too_large' };
  }
  return {
    amount: fraction ? `${integer}.${fraction.padEnd(2, '0')}` : `${integer}`,
  };
}

export function formatMoney(amount: Money, currency: string): string {
  return createCurrencyFormat(currency).format(Number(amount));
}

/** amount in ten-thousandths, for exact sums and comparisons. */
export function toScaledInteger(amount: Money): bigint {
  const [integer, fraction = ''] = amount.split('.');
  return BigInt(`${integer}${fraction.padEnd(MAX_FRACTION_DIGITS, '0')}`);
}

/** The amounts must share one currency. */
export function sumMoney(amounts: Money[]): Money {
  const digits = amounts
    .reduce((sum, amount) => sum + toScaledInteger(amount), 0n)
    .toString()
    .padStart(MAX_FRACTION_DIGITS + 1, '0');
  const fraction = digits.slice(-MAX_FRACTION_DIGITS).replace(/0{1,2}$/, '');
  return `${digits.slice(0, -MAX_FRACTION_DIGITS)}.${fraction}`;
}
