import { z } from 'zod';
import { out } from '#rules/schemas/common.js';

export const attendee = z.object({
  id: out.id,
  personRef: out.id,
  name: out.text,
  status: out.text,
  price: out.count,
  heldUntil: out.instant.nullable(),
  position: out.count.nullable(),
});

export const booking = attendee.extend({
  sessionId: out.id,
  bookedBy: out.id.nullable(),
  paidWith: out.text,
  createdAt: out.instant,
  cancelReason: out.text.nullable(),
  title: out.text,
  startsAt: out.instant,
  endsAt: out.instant,
  venue: out.text,
  sessionStatus: out.text,
  mark: out.text.nullable(),
});
