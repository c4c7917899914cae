import { z } from 'zod';
import { out } from '#rules/schemas/common.js';

export const clubFromOutside = z.object({ id: out.id, name: out.text, kind: out.text });

const myClub = clubFromOutside.extend({
  role: out.text,
  status: out.text,
  currency: out.text,
  timeZone: out.text,
  can: out.can,
});

const forCommittee = z.object({
  joinCode: out.text,
  joinLink: out.text,
  joinByCode: out.flag,
  platformFeeFlat: out.count,
  currencyFixed: out.flag,
});

export const club = myClub.extend({
  paymentInstructions: out.text,
  paymentMethods: z.array(out.text),
  refundPolicy: out.text,
  ...forCommittee.partial().shape,
});

export const pickerRow = myClub.extend({
  hasInvitation: out.flag,
  guardianOnly: out.flag,
  dependants: z.array(z.object({ id: out.id, name: out.text })),
  unread: out.count,
  unpaid: out.count,
  next: z.object({ sessionId: out.id, title: out.text, startsAt: out.instant, duty: out.flag }).nullable(),
});
