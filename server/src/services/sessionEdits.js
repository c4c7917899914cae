import { may } from '#rules/permissions.js';
import { hasEnded, hasStarted } from '#rules/places.js';
import { conflict } from '../refusals.js';
import { standingBookings } from '../repositories/bookings.js';
import { laterRepeatIds, lockSessions, updateSessions } from '../repositories/sessions.js';
import { idsOf } from '../rows.js';
import { cancelBookings, settlePlaces, tellOfSessions } from './bookingStates.js';
import { demand } from './demand.js';
import { tellClub } from './live.js';
import { notify } from './notify.js';
import { checkCoach, checkTiming, describeSession } from './sessions.js';
import { withdrawLeaversFrom } from './withdrawals.js';

const TERMS = ['price', 'coachId'];
const TIME_AND_PLACE = ['startsAt', 'endsAt', 'venue'];

const touches = (changes, fields) => fields.some((field) => field in changes);

/** Tells everyone booked or waiting on those not yet over, and each coach unless it was their own doing. */
async function notifyConcerned(call, kind, sessions, bookings) {
  const toCome = sessions.filter((session) => !hasEnded(session, call.now));
  if (toCome.length === 0) return;
  const ids = idsOf(toCome);
  const userIds = [
    ...bookings.filter(({ sessionId }) => ids.includes(sessionId)).map(({ userId }) => userId),
    ...toCome.map(({ coachId }) => coachId).filter((id) => id && id !== call.user.id),
  ];
  const weeks = toCome.length > 1 && { weeks: toCome.length, until: toCome.at(-1).endsAt };
  await notify(call, { kind, userIds, data: { sessionId: ids[0], ...weeks } });
}

// A thread shows its session's title, time and venue.
async function tellOfEdit(call) {
  await tellOfSessions(call);
  await tellClub(call, ['threads']);
}

async function cancelSessions(call, sessions) {
  await updateSessions(call, idsOf(sessions), { status: 'cancelled' });
  const bookings = await standingBookings(call, idsOf(sessions));
  await cancelBookings(call, bookings, 'session_cancelled');
  await notifyConcerned(call, 'session.cancelled', sessions, bookings);
  await tellOfEdit(call);
}

function checkCapacity({ capacity }, bookings) {
  const taken = bookings.filter(({ status }) => status !== 'waitlisted').length;
  if (capacity >= taken) return;
  const message = `${taken} places are taken, so capacity can't be less than ${taken}`;
  throw conflict('places_taken', message, { capacity: message });
}

async function changeSession(call, before, changes) {
  if (touches(changes, TERMS)) demand(call, 'session.setTerms', before);
  checkTiming({ ...before, ...changes });
  await checkCoach(call, changes.coachId);
  const [session] = await updateSessions(call, [before.id], changes);
  const isPutBack = hasStarted(before, call.now) && !hasStarted(session, call.now);
  return isPutBack ? withdrawLeaversFrom(call, session) : session;
}

async function followChange(call, session, isNews) {
  await settlePlaces(call, [session]);
  const bookings = await standingBookings(call, [session.id]);
  checkCapacity(session, bookings);
  if (isNews) await notifyConcerned(call, 'session.changed', [session], bookings);
  await tellOfEdit(call);
}

/** Edits or cancels a locked session. A field sent with the value that it already has is no change. */
export async function editSession(call, before, { updatedAt, status, ...sent }) {
  if (updatedAt !== before.updatedAt) {
    throw conflict('outdated', `Someone else has changed this ${before.kind} since you opened it`);
  }
  if (before.status === 'cancelled') {
    throw conflict('cancelled', `This ${before.kind} has been cancelled, so it can't be changed`);
  }
  const changes = Object.fromEntries(
    Object.entries(sent).filter(([field, value]) => value !== before[field]),
  );
  const isNews = touches(changes, TIME_AND_PLACE) || (status === 'changed' && before.status !== status);
  if (isNews) changes.status = 'changed';

  const session = Object.keys(changes).length > 0 ? await changeSession(call, before, changes) : before;
  if (status === 'cancelled') await cancelSessions(call, [session]);
  else if (session !== before) await followChange(call, session, isNews);
  return describeSession(call, session.id);
}

/** Cancels a session and those after it in its weekly repeat, as far as the caller may edit them. */
export async function cancelRestOfRepeat(call, session) {
  const locked = await lockSessions(call, [session.id, ...(await laterRepeatIds(call, session))]);
  const rest = locked
    .filter((each) => each.status !== 'cancelled' && may(call, 'session.edit', each))
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  if (rest.length > 0) await cancelSessions(call, rest);
  return { cancelled: rest.length };
}
