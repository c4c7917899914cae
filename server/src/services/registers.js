import { may } from '#rules/permissions.js';
import { earlier, later } from '../moments.js';
import { holdActivePeople } from '../repositories/bookablePeople.js';
import { insertMarks } from '../repositories/marks.js';
import { listLines, listSessionsDuring } from '../repositories/registers.js';
import { tellClub, tellUsers } from './live.js';

const KEPT_AFTERWARDS = { days: 1 };
// Seven whole days, whatever the time today.
const KEPT_AHEAD = { days: 8 };

/** Sessions as registers: each with its `people`, and the time that they were read. */
export async function withPeople(call, sessions) {
  const registers = new Map(sessions.map((each) => [each.id, { ...each, readAt: call.now, people: [] }]));
  for (const line of await listLines(call, [...registers.keys()])) {
    registers.get(line.sessionId).people.push(line);
  }
  return [...registers.values()];
}

export async function readRegister(call, session) {
  const [register] = await withPeople(call, [session]);
  return register;
}

/** The registers that the caller's device should have ready for when it has no signal. */
export async function listRegistersToKeep(call, page) {
  const takesAny = may(call, 'register.take', { coachId: null });
  const { items, next } = await listSessionsDuring(call, {
    ...page,
    since: earlier(call.now, KEPT_AFTERWARDS),
    until: later(call.now, KEPT_AHEAD),
    coachId: takesAny ? undefined : call.user.id,
  });
  return { items: await withPeople(call, items), next };
}

async function tellOfMarks(call, people) {
  const families = new Set(people.map(({ userId }) => userId));
  await tellClub(call, ['registers', 'attendance'], 'register.take');
  await tellUsers(call, [...families], {
    type: 'changed',
    clubId: call.clubId,
    what: ['sessions', 'bookings'],
  });
}

/** Keeps every mark that it can, and gives the merged register with the reason for each that it cannot. */
export async function takeRegister(call, session, marks) {
  const personRefs = [...new Set(marks.map(({ personRef }) => personRef))];
  const active = await holdActivePeople(call, personRefs);
  // Someone who was there, and left the club before the marks arrived, is still on the register.
  const listed = active.length < personRefs.length ? await listLines(call, [session.id]) : [];
  const markable = new Set([...active, ...listed].map(({ personRef }) => personRef));

  function reasonToRefuse(personRef) {
    if (session.status === 'cancelled') return 'The session was cancelled';
    return markable.has(personRef) ? null : 'This person is not in the club';
  }

  const accepted = marks.filter(({ personRef }) => !reasonToRefuse(personRef));
  const marked = new Set(await insertMarks(call, session.id, accepted));
  const concerned = active.filter(({ personRef }) => marked.has(personRef));
  if (marked.size > 0) await tellOfMarks(call, concerned);

  return {
    items: await listLines(call, [session.id]),
    next: null,
    refused: personRefs
      .filter(reasonToRefuse)
      .map((personRef) => ({ personRef, reason: reasonToRefuse(personRef) })),
  };
}
