import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CURRENCIES } from '#rules/currencies.js';
import { LIMITS } from '#rules/limits.js';
import { formatMoney, formatPrice, isCurrency, parsePrice, plainAmount } from '#rules/money.js';

test('pounds have two decimal places, yen none and dinars three', () => {
  assert.equal(formatMoney(125_005, 'GBP'), '£1,250.05');
  assert.equal(formatMoney(125_005, 'JPY'), '¥125,005');
  assert.equal(formatMoney(125_005, 'KWD'), 'KWD\u00a0125.005');
  assert.equal(formatMoney(-5, 'GBP'), '−£0.05');
  assert.equal(plainAmount(-125_005, 'GBP'), '-1250.05');
});

test('a price of nothing is Free', () => {
  assert.equal(formatPrice(0, 'GBP'), 'Free');
  assert.equal(formatPrice(1, 'GBP'), '£0.01');
});

test('a price is read in the ways that people type one', () => {
  const readings = [
    ['5', 'GBP', 500],
    ['5.5', 'GBP', 550],
    ['5,50', 'GBP', 550],
    ['£5.50', 'GBP', 550],
    [' 5.50 gbp ', 'GBP', 550],
    ['.5', 'GBP', 50],
    ['0', 'GBP', 0],
    ['19.99', 'GBP', 1999],
    ['1,250.00', 'GBP', 125_000],
    ['1.250,00 €', 'EUR', 125_000],
    ['1 250', 'EUR', 125_000],
    ['¥1,500', 'JPY', 1500],
    ['5.5', 'KWD', 5500],
    ['1.250', 'KWD', 1250],
  ];
  for (const [typed, currency, amount] of readings) {
    assert.deepEqual(parsePrice(typed, currency), { amount }, typed);
  }
});

test('a price is refused with its reason, never rounded or guessed', () => {
  const refusals = [
    [' ', 'GBP', 'empty'],
    ['-5', 'GBP', 'negative'],
    ['£-5', 'GBP', 'negative'],
    ['1,250', 'GBP', 'ambiguous'],
    ['0.005', 'GBP', 'too_precise'],
    ['5.5', 'JPY', 'too_precise'],
    ['five', 'GBP', 'unreadable'],
    ['1e3', 'GBP', 'unreadable'],
    ['$5', 'GBP', 'unreadable'],
    ['5.5.5', 'GBP', 'unreadable'],
    ['9'.repeat(20), 'GBP', 'unreadable'],
  ];
  for (const [typed, currency, problem] of refusals) {
    assert.equal(parsePrice(typed, currency).problem, problem, typed);
  }
});

test('any amount in any currency reads back as itself', () => {
  const currencies = fc.constantFrom(...CURRENCIES.map(({ code }) => code));
  fc.assert(
    fc.property(fc.nat(LIMITS.amount), currencies, (amount, currency) => {
      assert.deepEqual(parsePrice(plainAmount(amount, currency), currency), { amount });
      assert.deepEqual(parsePrice(formatMoney(amount, currency), currency), { amount });
    }),
    { numRuns: 5000 },
  );
});

test('only a listed code is a currency', () => {
  assert.deepEqual(['GBP', 'gbp', 'XXX', 'constructor'].filter(isCurrency), ['GBP']);
});
