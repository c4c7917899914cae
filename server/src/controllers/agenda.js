import { z } from 'zod';
import { out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { findSession } from '../repositories/sessions.js';
import { findClashes, readAgenda } from '../services/agenda.js';

const named = z.object({ sessionId: out.id, clubId: out.id, clubName: out.text, title: out.text });

const entry = named.extend({
  timeZone: out.text,
  venue: out.text,
  startsAt: out.instant,
  endsAt: out.instant,
  status: out.text,
  people: z.array(z.object({ personRef: out.id, name: out.text, status: out.text })),
});

export default [
  {
    route: 'GET /agenda',
    summary: "List the family's bookings and coaching duties in all their clubs, with what each clashes with",
    scope: 'account',
    query: pageQuery,
    reply: pageOf(entry.extend({ clashes: z.array(named) })),
    handle: (call, { query }) => readAgenda(call, query),
  },
  {
    route: 'GET /sessions/:id/clashes',
    summary: "List what the caller's own family has on during a session, or the rest of its repeat",
    scope: 'club',
    action: 'booking.make',
    subject: (call, { params }) => findSession(call, params.id),
    reply: pageOf(entry.extend({ laterWeek: out.flag })),
    handle: (call, { subject }) => findClashes(call, subject),
  },
];
