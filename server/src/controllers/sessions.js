import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { out, pageOf, pageQuery, text } from '#rules/schemas/common.js';
import { newSession, sessionChanges } from '#rules/schemas/sessions.js';
import { listCategories } from '../repositories/sessionLists.js';
import { findSession, lockSession } from '../repositories/sessions.js';
import { cancelRestOfRepeat, editSession } from '../services/sessionEdits.js';
import { browseSessions, createSession, describeSession } from '../services/sessions.js';
import { booking } from './replies/bookings.js';

const listedSession = z.object({
  id: out.id,
  clubId: out.id,
  kind: out.text,
  title: out.text,
  category: out.text,
  startsAt: out.instant,
  endsAt: out.instant,
  venue: out.text,
  capacity: out.count,
  price: out.count,
  coachId: out.id.nullable(),
  status: out.text,
  updatedAt: out.instant,
  placesLeft: out.count,
  familyStatus: out.text.nullable(),
  familyMarks: z.array(z.object({ personRef: out.id, name: out.text, mark: out.text })).optional(),
  threadId: out.id,
  can: out.can,
});

const session = listedSession.extend({
  description: out.text,
  coachName: out.text.nullable(),
  waiting: out.count,
  repeatId: out.id.nullable(),
  laterRepeats: out.count,
  family: z.array(
    z.object({ personRef: out.id, name: out.text, guardianOnly: out.flag, booking: booking.nullable() }),
  ),
});

const filters = pageQuery.extend({
  category: text(LIMITS.name).optional(),
  mine: z.stringbool().optional(),
  coaching: z.stringbool().optional(),
  goingAhead: z.stringbool().optional(),
  past: z.stringbool().optional(),
});

export default [
  {
    route: 'GET /sessions',
    summary: 'List the sessions that have not ended, soonest first, or the past ones, latest first',
    scope: 'club',
    action: 'club.view',
    query: filters,
    reply: pageOf(listedSession),
    handle: (call, { query }) => browseSessions(call, query),
  },
  {
    route: 'GET /sessions/categories',
    summary: 'List the categories that the club has used',
    scope: 'club',
    action: 'club.view',
    query: pageQuery,
    reply: pageOf(z.object({ name: out.text, upcoming: out.flag })),
    handle: (call, { query }) => listCategories(call, query),
  },
  {
    route: 'GET /sessions/:id',
    summary: "Read a session, with the family's bookings on it",
    scope: 'club',
    action: 'club.view',
    subject: (call, { params }) => describeSession(call, params.id),
    reply: session,
    handle: (call, { subject }) => subject,
  },
  {
    route: 'POST /sessions',
    summary: 'Create a session or an event, once or weekly',
    scope: 'club',
    action: 'session.create',
    body: newSession,
    reply: session,
    status: 201,
    handle: (call, { body }) => createSession(call, body),
  },
  {
    route: 'PATCH /sessions/:id',
    summary: 'Edit or cancel a session',
    scope: 'club',
    action: 'session.edit',
    subject: (call, { params }) => lockSession(call, params.id),
    body: sessionChanges,
    reply: session,
    handle: (call, { subject, body }) => editSession(call, subject, body),
  },
  {
    route: 'POST /sessions/:id/cancel-rest',
    summary: 'Cancel a session and the rest of its weekly repeat',
    scope: 'club',
    action: 'session.edit',
    subject: (call, { params }) => findSession(call, params.id),
    reply: z.object({ cancelled: out.count }),
    handle: (call, { subject }) => cancelRestOfRepeat(call, subject),
  },
];
