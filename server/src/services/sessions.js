import { randomUUID } from 'node:crypto';
import { repeatWeekly } from '#rules/dates.js';
import { allowedActions, roleAllows } from '#rules/permissions.js';
import { timingProblem } from '#rules/schemas/sessions.js';
import { invalid } from '../refusals.js';
import { familyInClub, holdActivePeople } from '../repositories/bookablePeople.js';
import { familyBookingsOn } from '../repositories/bookingLists.js';
import { currentClub } from '../repositories/clubs.js';
import { findSessionInFull, listSessions } from '../repositories/sessionLists.js';
import { insertSessions } from '../repositories/sessions.js';
import { addSessionThreads } from '../repositories/threads.js';
import { tellOfSessions } from './bookingStates.js';

function addActions(call, session) {
  session.threadId = session.id;
  session.can = allowedActions(call, 'session', session);
}

export async function browseSessions(call, query) {
  const page = await listSessions(call, query);
  for (const session of page.items) addActions(call, session);
  return page;
}

/** A session in full, with each of the caller's family in the club and their booking on it. */
export async function describeSession(call, id) {
  const [session, family, bookings] = await Promise.all([
    findSessionInFull(call, id),
    familyInClub(call),
    familyBookingsOn(call, id),
  ]);
  if (!session) return undefined;
  addActions(call, session);
  const bookingOf = (person) => bookings.find(({ personRef }) => personRef === person.personRef) ?? null;
  return { ...session, family: family.map((person) => ({ ...person, booking: bookingOf(person) })) };
}

export function checkTiming(times, timeZone) {
  const problem = timingProblem(times, timeZone);
  if (problem) throw invalid(problem);
}

/** Whether a person may coach here. That cannot change until this transaction ends. */
export async function canCoach(call, personRef) {
  const [person] = await holdActivePeople(call, [personRef]);
  return Boolean(person) && roleAllows(person.role, 'register.take');
}

export async function checkCoach(call, coachId) {
  if (coachId && !(await canCoach(call, coachId))) {
    throw invalid({ coachId: 'Choose a coach or a committee member of this club' });
  }
}

/** Makes a session, or one for each week up to `repeatUntil`, and gives the first. */
export async function createSession(call, { repeatUntil, ...details }) {
  const { timeZone } = await currentClub(call);
  checkTiming({ ...details, repeatUntil }, timeZone);
  await checkCoach(call, details.coachId);

  const weeks = repeatUntil ? repeatWeekly(details, repeatUntil, timeZone) : [details];
  const repeatId = weeks.length > 1 ? randomUUID() : null;
  const made = await insertSessions(
    call,
    weeks.map((times) => ({ ...details, ...times, repeatId })),
  );
  await addSessionThreads(call, made);
  await tellOfSessions(call);
  return describeSession(call, made[0].id);
}
