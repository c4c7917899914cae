import { z } from 'zod';
import { out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { dayRange } from '#rules/schemas/register.js';
import { findKnownPerson, listMarksOf, tallyByPerson, tallyBySession } from '../repositories/attendance.js';
import { exportAttendance, inClubTime } from '../services/attendance.js';

const tally = { present: out.count, absent: out.count, late: out.count };
const session = { id: out.id, title: out.text, startsAt: out.instant, endsAt: out.instant, venue: out.text };
const person = { personRef: out.id, name: out.text };

const report = { scope: 'club', action: 'attendance.review', query: dayRange.safeExtend(pageQuery.shape) };

export default [
  {
    route: 'GET /attendance/sessions',
    summary: 'Count the marks at each session in a range of days, latest first',
    ...report,
    reply: pageOf(z.object({ ...session, ...tally, unmarked: out.count })),
    handle: async (call, { query }) => tallyBySession(call, await inClubTime(call, query)),
  },
  {
    route: 'GET /attendance/people',
    summary: "Count each person's marks in a range of days",
    ...report,
    reply: pageOf(z.object({ ...person, ...tally })),
    handle: async (call, { query }) => tallyByPerson(call, await inClubTime(call, query)),
  },
  {
    route: 'GET /attendance/people/:personRef',
    summary: "List one person's marks in a range of days, latest first",
    ...report,
    subject: (call, { params }) => findKnownPerson(call, params.personRef),
    reply: pageOf(z.object({ ...session, ...person, mark: out.text })),
    async handle(call, { subject, query }) {
      const { items, next } = await listMarksOf(call, subject.personRef, await inClubTime(call, query));
      return { items: items.map((item) => ({ ...item, ...subject })), next };
    },
  },
  {
    route: 'GET /attendance/export',
    summary: 'Download every register in a range of days, as CSV',
    ...report,
    query: dayRange,
    steps: true,
    produces: 'text/csv',
    reply: null,
    handle: (call, { query }) => exportAttendance(call, query),
  },
];
