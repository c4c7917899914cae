// These read across clubs, and only ever for the caller's own family: no club learns of another.
import { overlap } from '#rules/agenda.js';
import { agendaOrder, listCommitments } from '../repositories/acrossClubs/agenda.js';
import { listLaterRepeats } from '../repositories/sessions.js';
import { acrossClubs } from '../repositories/walls.js';

const isGoingAhead = ({ status }) => status !== 'cancelled';

const upcoming = async (call) => (await listCommitments(call, call.user.id, call.now)).filter(isGoingAhead);

export async function readAgenda(call, { after, limit }) {
  const entries = await upcoming(call);
  const lastSeen = after ? agendaOrder.read(after).join() : '';
  const unseen = entries.filter(({ startsAt, sessionId }) => `${startsAt},${sessionId}` > lastSeen);
  const { items, next } = agendaOrder.page(unseen, limit);
  const clashesOf = (entry) => entries.filter((other) => other !== entry && overlap(entry, other));
  return { items: items.map((entry) => ({ ...entry, clashes: clashesOf(entry) })), next };
}

/** What the family has on during a session. `laterWeek` marks what overlaps only the rest of its repeat. */
export async function findClashes(call, session) {
  const weeks = [session, ...(await listLaterRepeats(call, session)).filter(isGoingAhead)];
  const items = (await acrossClubs(call, upcoming)).flatMap((entry) => {
    const week = weeks.find((each) => each.id !== entry.sessionId && overlap(each, entry));
    return week ? { ...entry, laterWeek: week !== session } : [];
  });
  return { items, next: null };
}
