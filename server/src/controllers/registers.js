import { z } from 'zod';
import { out, pageOf, pageQuery } from '#rules/schemas/common.js';
import { newMarks } from '#rules/schemas/register.js';
import { pageOfLines } from '../repositories/registers.js';
import { findSession } from '../repositories/sessions.js';
import { listRegistersToKeep, readRegister, takeRegister } from '../services/registers.js';

const taker = z.object({ takenBy: out.id.nullable(), takenByName: out.text.nullable() });

const line = z.object({
  personRef: out.id,
  name: out.text,
  walkIn: out.flag,
  mark: out.text.nullable(),
  takenAt: out.instant.nullable(),
  ...taker.shape,
  overturned: taker.nullable(),
});

const register = z.object({
  id: out.id,
  title: out.text,
  startsAt: out.instant,
  endsAt: out.instant,
  venue: out.text,
  status: out.text,
  coachId: out.id.nullable(),
  readAt: out.instant,
  people: z.array(line),
});

const forTakers = { scope: 'club', action: 'register.take' };
const ofSession = { ...forTakers, subject: (call, { params }) => findSession(call, params.id) };

export default [
  {
    route: 'GET /sessions/:id/register',
    summary: 'List everyone booked and each walk-in, by name, with their marks',
    ...ofSession,
    query: pageQuery,
    reply: pageOf(line),
    handle: (call, { subject, query }) => pageOfLines(call, subject.id, query),
  },
  {
    route: 'POST /sessions/:id/register',
    summary: 'Merge marks into a register, and read the whole of it',
    ...ofSession,
    body: newMarks,
    reply: pageOf(line).extend({ refused: z.array(z.object({ personRef: out.id, reason: out.text })) }),
    handle: (call, { subject, body }) => takeRegister(call, subject, body.marks),
  },
  {
    route: 'GET /registers',
    summary: 'List in full the registers that the caller may take, from yesterday to a week ahead',
    ...forTakers,
    // It is for whoever may take the register of a session that they coach. The list holds no other, unless they may.
    subject: ({ user }) => ({ coachId: user.id }),
    query: pageQuery,
    reply: pageOf(register),
    handle: (call, { query }) => listRegistersToKeep(call, query),
  },
  {
    route: 'GET /registers/:id',
    summary: "Read the whole of a session's register",
    ...ofSession,
    reply: register,
    handle: (call, { subject }) => readRegister(call, subject),
  },
];
