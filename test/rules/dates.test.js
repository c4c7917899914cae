import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as dates from '#rules/dates.js';
import { TIME_ZONES } from '#rules/timeZones.js';

const LONDON = 'Europe/London';

/** Runs a check as devices around the world would, including one whose clocks change at midnight. */
const everywhere = (check) => (t) => {
  const before = dates.deviceTimeZone();
  t.after(() => (process.env.TZ = before));
  for (const zone of ['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago']) {
    process.env.TZ = zone;
    check();
  }
};

test(
  'D1: a month from 31 January, and twelve from 29 February, end on the last day of February',
  everywhere(() => {
    assert.equal(dates.addMonths('2027-01-31', 1), '2027-02-28');
    assert.equal(dates.addMonths('2028-01-31', 1), '2028-02-29');
    assert.equal(dates.addMonths('2028-02-29', 12), '2029-02-28');
  }),
);

test(
  'a day without a time never shifts, wherever the device is',
  everywhere(() => {
    assert.equal(dates.formatDay('2027-09-05'), '5 Sep 2027');
    assert.equal(dates.addDays('2027-09-04', 1), '2027-09-05');
    assert.equal(dates.addDays('2028-01-01', -1), '2027-12-31');
    assert.equal(dates.daysBetween('2027-01-01', '2028-01-01'), 365);
    assert.equal(dates.ageOn('2017-09-05', '2027-09-04'), 9);
    assert.equal(dates.ageOn('2017-09-05', '2027-09-05'), 10);
  }),
);

test(
  'D3: a weekly 18:00 in London stays at 18:00 when the clocks go forward',
  everywhere(() => {
    const first = { startsAt: '2027-03-21T18:00:00.000Z', endsAt: '2027-03-21T19:30:00.000Z' };
    assert.deepEqual(dates.repeatWeekly(first, '2027-04-04', LONDON), [
      first,
      { startsAt: '2027-03-28T17:00:00.000Z', endsAt: '2027-03-28T18:30:00.000Z' },
      { startsAt: '2027-04-04T17:00:00.000Z', endsAt: '2027-04-04T18:30:00.000Z' },
    ]);
  }),
);

test("a weekly repeat counts up to its last day by the club's calendar", () => {
  const earlyOnTheEighth = '2027-01-07T19:00:00Z';
  assert.equal(dates.countWeekly(earlyOnTheEighth, '2027-01-07', 'Pacific/Auckland'), 0);
  assert.equal(dates.countWeekly(earlyOnTheEighth, '2027-01-14', 'Pacific/Auckland'), 1);
  assert.equal(dates.countWeekly(earlyOnTheEighth, '2027-01-15', 'Pacific/Auckland'), 2);
});

test('a time that the clocks skip moves forward, and one that happens twice means the first', () => {
  assert.equal(dates.toInstant('2027-03-28', '01:30', LONDON), '2027-03-28T01:30:00.000Z');
  assert.equal(dates.toInstant('2027-10-31', '01:30', LONDON), '2027-10-31T00:30:00.000Z');
  assert.equal(dates.startOfDay('2027-09-05', 'America/Santiago'), '2027-09-05T04:00:00.000Z');
});

test('midnight is 00:00 of the new day', () => {
  assert.deepEqual(dates.toLocal('2027-06-30T23:00:00Z', LONDON), { day: '2027-07-01', time: '00:00' });
});

test("what any zone's clocks show turns into an instant at which they show it", () => {
  const instants = fc.integer({ min: Date.parse('2000-01-01'), max: Date.parse('2100-01-01') });
  fc.assert(
    fc.property(instants, fc.constantFrom(...TIME_ZONES), (instant, zone) => {
      const shown = dates.toLocal(instant, zone);
      assert.deepEqual(dates.toLocal(dates.toInstant(shown.day, shown.time, zone), zone), shown);
    }),
    { numRuns: 1000 },
  );
});

test('every offered time zone is a real one, and an offset or a made-up name is not', () => {
  assert.deepEqual(TIME_ZONES.filter(dates.isTimeZone), [...new Set(TIME_ZONES)]);
  assert.deepEqual(['+01:00', 'Europe/Ambridge', '', null, undefined].filter(dates.isTimeZone), []);
});

test('a day is named from today, with its year only when that is another', () => {
  const headings = ['2027-01-06', '2027-01-07', '2027-01-08', '2027-01-14', '2028-01-14'].map((day) =>
    dates.dayHeading(day, '2027-01-07'),
  );
  assert.deepEqual(headings, [
    'Yesterday',
    'Today',
    'Tomorrow',
    'Thursday 14 January',
    'Friday 14 January 2028',
  ]);
});

test('a session that runs past midnight names the day it ends', () => {
  const start = '2027-01-07T22:00:00Z';
  assert.equal(dates.formatWhen(start, '2027-01-07T23:30:00Z', LONDON), 'Thu 7 Jan, 22:00–23:30');
  assert.equal(dates.formatTimeRange(start, '2027-01-08T01:00:00Z', LONDON), '22:00 – Fri 8 Jan, 01:00');
});

test("a club's zone is named only when its clocks differ from the device's", () => {
  assert.equal(dates.zoneNote('2027-07-01T12:00:00Z', LONDON, 'Europe/Lisbon'), null);
  assert.equal(dates.zoneNote('2027-07-01T12:00:00Z', 'America/New_York', LONDON), 'New York time');
});
