import { z } from 'zod';
import { out } from '#rules/schemas/common.js';

export const child = z.object({ name: out.text, dateOfBirth: out.day.nullable() });

const forCommittee = z.object({
  email: out.text.nullable(),
  dateOfBirth: out.day.nullable(),
  guardianName: out.text.nullable(),
  guardianOnly: out.flag,
  since: out.instant,
  expiresAt: out.instant.nullable(),
  children: z.array(child),
});

export const member = z.object({
  id: out.id,
  personRef: out.id.nullable(),
  name: out.text,
  role: out.text,
  status: out.text,
  ...forCommittee.partial().shape,
});

export const memberWithFamily = member.extend({
  family: z.array(member.pick({ id: true, personRef: true, name: true, email: true })),
});
