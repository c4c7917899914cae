import assert from 'node:assert/strict';
import { test } from 'node:test';

// Hermes, the phones' engine, has only part of Intl. This leaves less than that part.
const { DateTimeFormat } = Intl;
for (const method of ['formatToParts', 'formatRange', 'formatRangeToParts']) {
  delete DateTimeFormat.prototype[method];
}
globalThis.Intl = { DateTimeFormat };

test('dates, time zones and money need no more of Intl than a plain date format', async () => {
  const { formatInstant, toInstant } = await import('#rules/dates.js');
  const { formatMoney, parsePrice } = await import('#rules/money.js');
  const { TIME_ZONES } = await import('#rules/timeZones.js');

  assert.ok(TIME_ZONES.includes('Asia/Tokyo'));
  assert.equal(
    formatInstant(toInstant('2027-07-01', '18:00', 'Europe/London'), 'Asia/Tokyo'),
    'Fri 2 Jul, 02:00',
  );
  assert.equal(formatMoney(parsePrice('1250,5', 'GBP').amount, 'GBP'), '£1,250.50');
});

test('a phone that knows a renamed zone by only one of its names tells the time under both', async (t) => {
  const { formatTime, isTimeZone } = await import('#rules/dates.js');
  t.mock.method(Intl, 'DateTimeFormat', function withShortList(locale, options) {
    if (['Asia/Kolkata', 'America/Buenos_Aires'].includes(options.timeZone)) throw new RangeError();
    return new DateTimeFormat(locale, options);
  });

  assert.equal(formatTime('2027-07-01T12:00:00Z', 'Asia/Kolkata'), '17:30');
  assert.equal(formatTime('2027-07-01T12:00:00Z', 'America/Buenos_Aires'), '09:00');
  assert.equal(isTimeZone('Europe/Nowhere'), false);
});
