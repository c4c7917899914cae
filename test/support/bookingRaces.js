import assert from 'node:assert/strict';
import { book } from './bookings.js';
import { addSession } from './people.js';

/** Everyone goes for a new session at once. Each place is given once, and the rest wait in a line with no gaps. */
export async function assertPlacesGoInOrder(club, callers, capacity) {
  const session = await addSession(club, { capacity });
  const made = await Promise.all(callers.map((caller) => book(caller, session)));

  assert.equal(made.filter(({ status }) => status === 'confirmed').length, capacity);
  const positions = made.map(({ position }) => position ?? 0).sort((a, b) => a - b);
  assert.deepEqual(
    positions,
    callers.map((caller, index) => Math.max(0, index + 1 - capacity)),
  );
}

/** Each of `taps` is the same person, booking the same session at once. */
export async function assertTapsMakeOneBooking(club, taps) {
  const session = await addSession(club);
  const results = await Promise.all(taps.map((caller) => book(caller, session).catch((error) => error)));

  assert.deepEqual(results.map(({ status }) => status).sort(), [409, 'confirmed']);
  assert.equal((await club.founder.list(`/sessions/${session.id}/bookings`)).length, 1);
}
