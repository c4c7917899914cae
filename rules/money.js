// An amount is always a whole number of a currency's minor units.
import { CURRENCIES } from './currencies.js';

const BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

export const isCurrency = (code) => BY_CODE.has(code);

/** Decimal places: 2 for pounds, 0 for yen, 3 for Kuwaiti dinars. */
export const minorDigits = (currency) => BY_CODE.get(currency).digits;

export const currencySymbol = (currency) => BY_CODE.get(currency).symbol;

/** 1250.00: no symbol and no grouping, for an input or a spreadsheet. */
export function plainAmount(amount, currency) {
  const digits = minorDigits(currency);
  const figures = String(Math.abs(amount)).padStart(digits + 1, '0');
  const unsigned = digits ? `${figures.slice(0, -digits)}.${figures.slice(-digits)}` : figures;
  return amount < 0 ? `-${unsigned}` : unsigned;
}

/** £1,250.00. It avoids Intl, so that a phone, a browser and a receipt all write an amount alike. */
export function formatMoney(amount, currency) {
  const symbol = currencySymbol(currency);
  const gap = /\p{L}$/u.test(symbol) ? '\u00a0' : '';
  const [whole, ...fraction] = plainAmount(Math.abs(amount), currency).split('.');
  const figures = [whole.replace(/\B(?=(\d{3})+$)/g, ','), ...fraction].join('.');
  return `${amount < 0 ? '−' : ''}${symbol}${gap}${figures}`;
}

/** Like formatMoney, but nothing is "Free". */
export const formatPrice = (amount, currency) => (amount === 0 ? 'Free' : formatMoney(amount, currency));

// Each gives the whole part and the fraction: 5 or 5.50 or 5,50; 1,250.00; 1.250,00; 1 250,00.
const SHAPES = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^(\d{1,3}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d{1,3}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d{1,3}(?:\s\d{3})+)(?:[.,](\d*))?$/,
];
const ONE_MARK_THEN_THREE = /^([1-9]\d{0,2})([.,])(\d{3})$/;

function withoutCurrency(typed, currency) {
  const text = typed.trim().toUpperCase();
  for (const mark of [currency, currencySymbol(currency).toUpperCase()]) {
    if (text.startsWith(mark)) return text.slice(mark.length).trim();
    if (text.endsWith(mark)) return text.slice(0, -mark.length).trim();
  }
  return text;
}

/**
 * Reads a typed price as `{ amount }`, or as `{ problem, message }` where the problem is
 * 'empty', 'negative', 'ambiguous', 'too_precise' or 'unreadable'. It never rounds or guesses.
 */
export function parsePrice(typed, currency) {
  const digits = minorDigits(currency);
  const text = withoutCurrency(typed, currency);
  const ask = `Enter a price, like ${digits ? `5 or ${'5.5'.padEnd(digits + 2, '0')}` : '500'}`;
  if (!text) return { problem: 'empty', message: ask };
  if (/^[-−–]/.test(text)) return { problem: 'negative', message: 'The price must be 0 or more' };

  // 1,250 is a thousand and more in London, and one and a quarter in Paris.
  const [, before, mark, after] = text.match(ONE_MARK_THEN_THREE) ?? [];
  if (mark === ',' && digits === 0) return { amount: Number(before + after) };
  if (mark && !(mark === '.' && digits === 3)) {
    const small = plainAmount(Number(before + after.slice(0, digits)), currency);
    return { problem: 'ambiguous', message: `Do you mean ${before}${after} or ${small}? Enter it that way` };
  }

  const [, whole, fraction = ''] = SHAPES.map((shape) => text.match(shape)).find(Boolean) ?? [];
  if (!whole && !fraction) return { problem: 'unreadable', message: ask };
  if (/[1-9]/.test(fraction.slice(digits))) {
    const message = digits ? `Use at most ${digits} decimal places` : 'Use a whole number';
    return { problem: 'too_precise', message };
  }
  const amount = Number(whole.replace(/\D/g, '') + fraction.slice(0, digits).padEnd(digits, '0'));
  return Number.isSafeInteger(amount) ? { amount } : { problem: 'unreadable', message: ask };
}
