import cldr from 'cldr-core/supplemental/currencyData.json';

import { MAX_MONEY_INTEGER_DIGITS } from './limits';

/** A decimal string with at most 4 fraction digits, such as `1299.50`. */
export type Money = string;

type ParseMoneyResult =
  | { amount: Money }
  | { error: 'invalid' | 'ambiguous' | 'too_large' | 'wrong_currency' };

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
// A label is a currency symbol or a word at either end, such as £, US$ or GBP.
const LABEL_PATTERN = /^[\p{L}\p{Sc}]+|[\p{L}\p{Sc}]+$/gu;
const CURRENCY_LABEL_PATTERN = /\p{Sc}|^[A-Z]{3}$/u;

function createCurrencyFormat(
  currency: string,
  options?: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  return new Intl.NumberFormat('en-GB', {
    style: 'currency',
    currency,
    ...options,
  });
}

function splitLabels(text: string): { labels: string[]; amountText: string } {
  const normalizedText = text.normalize('NFKC').toUpperCase().trim();
  return {
    labels: normalizedText.match(LABEL_PATTERN) ?? [],
    amountText: normalizedText.replace(LABEL_PATTERN, '').trim(),
  };
}

function getCurrencySymbol(
  currency: string,
  currencyDisplay: 'symbol' | 'narrowSymbol',
): string {
  const format = createCurrencyFormat(currency, { currencyDisplay });
  return splitLabels(format.format(0)).labels[0] ?? currency;
}

/** The code and symbols of `currency`: for USD, they are USD, US$ and $. */
function getCurrencyLabels(currency: string): string[] {
  const symbol = getCurrencySymbol(currency, 'symbol');
  // Hermes ignores `narrowSymbol` on some phones, where US$ must still give $.
  const symbolWithoutCountry = symbol.replace(/^[A-Z]+/, '');
  return [
    currency,
    symbol,
    symbolWithoutCountry,
    getCurrencySymbol(currency, 'narrowSymbol'),
  ];
}

function parseAmount(amountText: string, currency: string): ParseMoneyResult {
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

/** Withdrawn currencies count too, because a purchase can predate the withdrawal. */
export function isCurrencyCode(text: string): boolean {
  const { region } = cldr.supplemental.currencyData;
  return Object.values(region).flat().flatMap(Object.keys).includes(text);
}

/** `currency` must be three capital letters. */
export function parseMoney(text: string, currency: string): ParseMoneyResult {
  const { labels, amountText } = splitLabels(text);
  const result = parseAmount(amountText, currency);
  const expectedLabels = getCurrencyLabels(currency);
  const unexpectedLabel = labels.find(label => !expectedLabels.includes(label));
  if ('error' in result || unexpectedLabel === undefined) {
    return result;
  }
  const isCurrency = CURRENCY_LABEL_PATTERN.test(unexpectedLabel);
  return { error: isCurrency ? 'wrong_currency' : 'invalid' };
}

export function formatMoney(amount: Money, currency: string): string {
  return createCurrencyFormat(currency).format(Number(amount));
}

/** `amount` in ten-thousandths, for exact sums and comparisons. */
export function toScaledInteger(amount: Money): bigint {
  const [integer, fraction = ''] = amount.split('.');
  return BigInt(`${integer}${fraction.padEnd(MAX_FRACTION_DIGITS, '0')}`);
}

/** All `amounts` must share one currency. */
export function sumMoney(amounts: Money[]): Money {
  const digits = amounts
    .reduce((sum, amount) => sum + toScaledInteger(amount), 0n)
    .toString()
    .padStart(MAX_FRACTION_DIGITS + 1, '0');
  const fraction = digits.slice(-MAX_FRACTION_DIGITS).replace(/0{1,2}$/, '');
  return `${digits.slice(0, -MAX_FRACTION_DIGITS)}.${fraction}`;
}
