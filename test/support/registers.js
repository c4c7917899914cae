import { addDependant, addSession, createAccount, enrol, startClub } from './people.js';

const MINUTE_MS = 60_000;

/** Sends `[person, mark, takenAt]` for each mark, and gives the reply. */
export const sendMarks = (taker, session, marks) =>
  taker.post(`/sessions/${session.id}/register`, {
    marks: marks.map(([{ id }, mark, takenAt = taker.server.clock()]) => ({ personRef: id, mark, takenAt })),
  });

export const markAll = (taker, session, people, mark, takenAt) =>
  sendMarks(
    taker,
    session,
    people.map((person) => [person, mark, takenAt]),
  );

export const readLines = (taker, session) => taker.list(`/sessions/${session.id}/register`);

/** The marks that the server holds, by name. */
export async function marksOn(taker, session) {
  const marked = (await readLines(taker, session)).filter(({ mark }) => mark);
  return Object.fromEntries(marked.map(({ name, mark }) => [name, mark]));
}

/**
 * A club whose `coach`, who is `person` if given, has a session that began a minute ago. A parent's `children`
 * Ada, Ben and Cy are booked on it. Their `sister`, Zoë Møller, is in the club and is not.
 */
export async function setUpRegister(server, { person, name, title = 'Nets' } = {}) {
  const club = await startClub(await createAccount(server, { name: 'Sam Okafor' }), name && { name });
  const coach = await enrol(club, 'coach', { person, name: 'Dan Whitlock' });
  const guardian = await createAccount(server, { name: 'Pat Lee' });
  const names = ['Zoë Møller', 'Ada', 'Ben', 'Cy'];
  const family = await Promise.all(names.map((each) => addDependant(guardian, { name: each })));
  const parent = await enrol(club, 'member', { person: guardian, dependantIds: family.map(({ id }) => id) });
  const [sister, ...children] = family;

  const { id, updatedAt } = await addSession(club, { title, coachId: coach.id });
  await parent.post(`/sessions/${id}/group-bookings`, { personRefs: children.map((child) => child.id) });
  const [startsAt, endsAt] = [-1, 59].map((minutes) => new Date(+server.clock() + minutes * MINUTE_MS));
  const session = await club.founder.patch(`/sessions/${id}`, { updatedAt, startsAt, endsAt });

  return {
    ...{ club, coach, parent, children, sister, session },
    path: `/c/${club.id}/sessions/${id}/register`,
    onServer: () => marksOn(club.founder, session),
  };
}
