import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { book, cancelBooking, editSession, readSession } from '../support/bookings.js';
import { assertPlacesGoInOrder, assertTapsMakeOneBooking } from '../support/bookingRaces.js';
import { addSession, createAccount, enrol, startClub } from '../support/people.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(server.stop);
const club = await startClub(await createAccount(server));
const committee = club.founder;
const members = await Promise.all(Array.from({ length: 50 }, () => enrol(club)));

test('P1: fifty people take the last place at once, and one gets it', () =>
  assertPlacesGoInOrder(club, members, 1));

test('P1: two taps on Book make one booking', () => assertTapsMakeOneBooking(club, [members[0], members[0]]));

const person = fc.nat(5);
const capacity = fc.integer({ min: 1, max: 4 });
const step = fc.oneof(
  { weight: 5, arbitrary: fc.tuple(fc.constant('book'), person) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('cancel'), person) },
  { weight: 2, arbitrary: fc.tuple(fc.constant('resize'), capacity) },
  { weight: 1, arbitrary: fc.tuple(fc.constant('reprice'), fc.constantFrom(0, 500)) },
  // No sum of these comes near 15, so no hold lapses between a step and its check.
  { weight: 2, arbitrary: fc.tuple(fc.constant('wait'), fc.constantFrom(8, 16)) },
);

const hasPlace = ({ status }) => status !== 'waitlisted';
const idsOf = (bookings) => bookings.map(({ id }) => id);
const bookingOf = (line, index) => line.find(({ personRef }) => personRef === members[index].id);

/** Each takes a step, given the line of live bookings before it, and gives the line that should follow. */
const STEPS = {
  async book(session, line, index) {
    const attempt = book(committee, session, members[index]);
    if (!bookingOf(line, index)) return [...line, await attempt];
    await assert.rejects(attempt, { code: 'already_booked' });
    return line;
  },
  async cancel(session, line, index) {
    const booking = line[index % line.length];
    if (booking) await cancelBooking(committee, booking);
    return line.filter((each) => each !== booking);
  },
  async resize(session, line, places) {
    const attempt = editSession(committee, session, { capacity: places });
    await (places < line.filter(hasPlace).length
      ? assert.rejects(attempt, { code: 'places_taken' })
      : attempt);
    return line;
  },
  async reprice(session, line, price) {
    await editSession(committee, session, { price });
    return line;
  },
  async wait(session, line, minutes) {
    server.clock.advance({ minutes });
    await server.sweep();
    return line.filter(({ heldUntil }) => !heldUntil || new Date(heldUntil) > server.clock());
  },
};

test('no sequence of steps overbooks, books anyone twice, or leaves a place free while someone waits', async () => {
  const steps = fc.array(step, { minLength: 8, maxLength: 20 });
  const property = fc.asyncProperty(
    capacity,
    fc.constantFrom(0, 500),
    steps,
    async (places, price, sequence) => {
      const session = await addSession(club, {
        capacity: places,
        price,
        startsAt: server.clock.after({ days: 60 }),
      });
      let line = [];
      for (const [name, value] of sequence) {
        const expected = await STEPS[name](session, line, value);
        line = await committee.list(`/sessions/${session.id}/bookings`);
        const now = await readSession(committee, session);

        assert.deepEqual(idsOf(line), idsOf(expected), 'nobody is lost, and nobody changes places');
        assert.equal(new Set(line.map(({ personRef }) => personRef)).size, line.length);
        assert.deepEqual(
          line.filter(hasPlace),
          line.slice(0, now.capacity),
          'the front of the line has the places',
        );
        assert.equal(now.placesLeft, now.capacity - line.filter(hasPlace).length);
      }
    },
  );
  await fc.assert(property, { seed: Number(process.env.SEED ?? 4), numRuns: 25 });
});
