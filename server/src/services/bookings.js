import { hasStarted, isOpen } from '#rules/places.js';
import { may } from '#rules/permissions.js';
import { conflict, notFound } from '../refusals.js';
import { holdActivePeople } from '../repositories/bookablePeople.js';
import { findBooking, findBookings } from '../repositories/bookingLists.js';
import { findStoredBooking, joinQueues } from '../repositories/bookings.js';
import { laterRepeatIds, lockSession, lockSessions } from '../repositories/sessions.js';
import { idsOf } from '../rows.js';
import {
  cancelBookings,
  expireHolds,
  notifyFamilies,
  promoteWaiting,
  settlePlaces,
  tellOfSessions,
} from './bookingStates.js';
import { demand } from './demand.js';

const isOwnFamily = (call, { userId }) => userId === call.user.id;

/** Refuses a booking, or a person, of another family, unless the caller may book for anyone. */
export function demandOwnFamily(call, bookingOrPerson) {
  if (!isOwnFamily(call, bookingOrPerson)) demand(call, 'booking.manage');
}

export async function peopleToBook(call, personRefs) {
  const people = await holdActivePeople(call, personRefs);
  if (people.length < new Set(personRefs).size) throw notFound("That person isn't in this club");
  for (const person of people) demandOwnFamily(call, person);
  return people;
}

function demandOpen(session, now) {
  if (session.status === 'cancelled') throw conflict('cancelled', `This ${session.kind} has been cancelled`);
  if (hasStarted(session, now)) throw conflict('started', `This ${session.kind} has already started`);
}

function refuseDuplicates(people, made) {
  const booked = new Set(made.map(({ personRef }) => personRef));
  const person = people.find(({ personRef }) => !booked.has(personRef));
  if (person) throw conflict('already_booked', `${person.name} is already booked or on the waitlist`);
}

/**
 * Books all of these people or none, in the order given. Whoever finds no place joins the waitlist.
 * With `restOfRepeat` it books the later weeks too, leaving alone those that a person already has.
 */
export async function bookPlaces(call, session, { personRefs, restOfRepeat }) {
  const people = await peopleToBook(call, personRefs);
  const laterIds = restOfRepeat ? await laterRepeatIds(call, session) : [];
  const locked = await lockSessions(call, [session.id, ...laterIds]);
  demandOpen(
    locked.find(({ id }) => id === session.id),
    call.now,
  );
  const open = locked.filter((each) => isOpen(each, call.now));
  if (restOfRepeat && open.some(({ price }) => price > 0)) {
    throw conflict('not_free', 'Some of these weeks have a price, so book them one at a time');
  }

  await expireHolds(call, open);
  // A new booking starts at the back of the waitlist, so that it can pass nobody.
  const made = await joinQueues(call, idsOf(open), personRefs);
  refuseDuplicates(people, made);
  await promoteWaiting(call, open, made);
  await tellOfSessions(call);

  const bookings = await findBookings(call, idsOf(made));
  const forOthers = bookings.filter((each) => each.sessionId === session.id && !isOwnFamily(call, each));
  await notifyFamilies(call, 'booking.made', forOthers);
  return bookings;
}

/** Cancelling a cancelled booking changes nothing. */
export async function cancelBooking(call, booking) {
  demandOwnFamily(call, booking);
  const session = await lockSession(call, booking.sessionId);
  if (hasStarted(session, call.now) && !may(call, 'booking.manage')) {
    throw conflict('started', `This ${session.kind} has started, so the booking can't be cancelled`);
  }
  const current = await findStoredBooking(call, booking.id);
  if (!current) throw notFound();
  if (current.status !== 'cancelled') {
    await cancelBookings(call, [current], isOwnFamily(call, current) ? 'by_family' : 'by_club');
    await settlePlaces(call, [session]);
  }
  return findBooking(call, booking.id);
}
