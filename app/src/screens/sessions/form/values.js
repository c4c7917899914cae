import { addDays, daysBetween, formatInstant, localDay, toInstant, toLocal } from '#rules/dates.js';
import { formatPrice } from '#rules/money.js';
import { SESSION_DETAILS } from '#rules/schemas/sessions.js';

export const LABELS = {
  kind: 'Kind',
  title: 'Title',
  description: 'Description',
  category: 'Category',
  startsAt: 'Start',
  endsAt: 'End',
  venue: 'Venue',
  capacity: 'Capacity',
  price: 'Price',
  coachId: 'Coach',
};

export const BLANK = {
  kind: 'session',
  title: '',
  description: '',
  category: '',
  startsAt: null,
  endsAt: null,
  venue: '',
  capacity: null,
  price: 0,
  coachId: null,
  repeatUntil: null,
};

export const valuesOf = (session) =>
  Object.fromEntries(SESSION_DETAILS.map((field) => [field, session[field]]));

export const lengthOf = ({ startsAt, endsAt }) => Date.parse(endsAt) - Date.parse(startsAt);

export const endAfter = (startsAt, length) => new Date(Date.parse(startsAt) + length).toISOString();

/** The same session on the same weekday: a week later, or else in the first week still to come. */
export function copyOf(session, now, timeZone) {
  const { day, time } = toLocal(session.startsAt, timeZone);
  const weeksGone = Math.max(0, Math.floor(daysBetween(day, localDay(now, timeZone)) / 7));
  const startsAt = toInstant(addDays(day, 7 * (weeksGone + 1)), time, timeZone);
  return { ...BLANK, ...valuesOf(session), startsAt, endsAt: endAfter(startsAt, lengthOf(session)) };
}

/** A field of a session as people read it. */
export function inWords(field, session, { timeZone, currency }) {
  if (field === 'startsAt' || field === 'endsAt') return formatInstant(session[field], timeZone);
  if (field === 'price') return formatPrice(session.price, currency);
  if (field === 'coachId') return session.coachName ?? 'nobody';
  return field === 'description' ? 'reworded' : session[field];
}
