import ical from 'ical-generator';
import { whoTakesPart } from '#rules/agenda.js';
import { earlier } from '../moments.js';
import { listCommitments } from '../repositories/acrossClubs/agenda.js';
import { findFeedOf, saveFeed } from '../repositories/calendarFeeds.js';
import { newSecret } from '../secrets.js';

const LOOKS_BACK = { days: 30 };
const REFRESH_SECONDS = 60 * 60;
// An event's SEQUENCE must rise with each edit and fit in 32 bits, so it counts seconds from here.
const SEQUENCE_START = Date.UTC(2025, 0);

const addressOf = ({ settings }, key) => ({ url: key ? `${settings.publicUrl}/calendar/${key}.ics` : null });

export const describeFeed = async (call) => addressOf(call, (await findFeedOf(call, call.user.id))?.key);

/** Gives the caller's feed a new address. Any old one stops working. */
export async function renewFeed(call) {
  const key = newSecret();
  await saveFeed(call, call.user.id, key);
  return addressOf(call, key);
}

function statusOf({ status, people }) {
  if (status === 'cancelled') return 'CANCELLED';
  return people.some((person) => ['confirmed', 'coaching'].includes(person.status))
    ? 'CONFIRMED'
    : 'TENTATIVE';
}

const eventOf = (entry, publicUrl) => ({
  id: entry.sessionId,
  sequence: Math.floor((Date.parse(entry.updatedAt) - SEQUENCE_START) / 1000),
  stamp: entry.updatedAt,
  start: entry.startsAt,
  end: entry.endsAt,
  status: statusOf(entry),
  // Some calendars draw a cancelled event like any other.
  summary: `${entry.status === 'cancelled' ? 'Cancelled: ' : ''}${entry.title} – ${whoTakesPart(entry.people)}`,
  description: entry.clubName,
  location: entry.venue || null,
  url: `${publicUrl}/c/${entry.clubId}/sessions/${entry.sessionId}`,
});

export async function writeFeed(call, { userId }) {
  const entries = await listCommitments(call, userId, earlier(call.now, LOOKS_BACK));
  return ical({
    name: 'Hatstand',
    prodId: { company: 'Hatstand', product: 'Agenda' },
    ttl: REFRESH_SECONDS,
    events: entries.map((entry) => eventOf(entry, call.settings.publicUrl)),
  }).toString();
}
