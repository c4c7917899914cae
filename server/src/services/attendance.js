import { addDays, formatTime, localDay, startOfDay } from '#rules/dates.js';
import { MARK_NAMES } from '#rules/schemas/register.js';
import { csvOfPages } from '../csv.js';
import { listReportedSessions } from '../repositories/attendance.js';
import { currentClub } from '../repositories/clubs.js';
import { withPeople } from './registers.js';

const SESSIONS_AT_ONCE = 25;

/** Turns a report's first and last day into the moments that bound them. */
export async function inClubTime(call, { from, to, ...page }) {
  const { timeZone } = await currentClub(call);
  return {
    ...page,
    timeZone,
    since: startOfDay(from, timeZone),
    until: startOfDay(addDays(to, 1), timeZone),
  };
}

const COLUMNS = {
  Date: ({ date }) => date,
  Start: ({ start }) => start,
  Session: ({ title }) => title,
  Category: ({ category }) => category,
  Venue: ({ venue }) => venue,
  Name: ({ name }) => name,
  Mark: ({ mark }) => MARK_NAMES[mark] ?? 'Not marked',
  'Walk-in': ({ walkIn }) => (walkIn ? 'Yes' : 'No'),
  'Marked by': ({ takenByName }) => takenByName,
};

function rowsOf({ people, startsAt, title, category, venue }, { timeZone }) {
  const [date, start] = [localDay(startsAt, timeZone), formatTime(startsAt, timeZone)];
  return people.map((line) => ({ date, start, title, category, venue, ...line }));
}

export async function exportAttendance(steps, days) {
  const read = (work) => steps.transaction(work, { readOnly: true });
  const range = await read((call) => inClubTime(call, days));

  const pageAfter = (after) =>
    read(async (call) => {
      const { items, next } = await listReportedSessions(call, { ...range, after, limit: SESSIONS_AT_ONCE });
      return { items: (await withPeople(call, items)).flatMap((session) => rowsOf(session, range)), next };
    });

  return {
    filename: `attendance-${days.from}-to-${days.to}.csv`,
    content: csvOfPages(COLUMNS, pageAfter),
  };
}
