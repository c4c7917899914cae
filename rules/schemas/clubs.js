import { z } from 'zod';
import { isTimeZone } from '../dates.js';
import { LIMITS } from '../limits.js';
import { isCurrency } from '../money.js';
import { email, id, requiredText, role, text } from './common.js';

export const CLUB_KINDS = {
  sport: 'Sports club',
  community: 'Community group',
  hall: 'Village hall',
  choir: 'Choir',
  other: 'Other',
};

export const JOIN_CODE_LENGTH = 6;

export const newClub = z.object({
  name: requiredText("Enter the club's name"),
  kind: z.enum(Object.keys(CLUB_KINDS), 'Choose what kind of club it is'),
  currency: z.string('Choose a currency').toUpperCase().refine(isCurrency, 'Choose a currency'),
  timeZone: z.string('Choose a time zone').refine(isTimeZone, 'Choose a time zone'),
});

export const clubSettings = newClub.extend({
  paymentInstructions: text(LIMITS.paragraph),
  refundPolicy: text(LIMITS.paragraph),
});

export const clubChanges = clubSettings.extend({ joinByCode: z.boolean('Send true or false') }).partial();

export const codeEntry = z.object({
  joinCode: z
    .string('Enter the join code')
    .trim()
    .toUpperCase()
    .regex(
      new RegExp(`^[A-Z0-9]{${JOIN_CODE_LENGTH}}$`),
      `A join code has ${JOIN_CODE_LENGTH} letters and numbers`,
    ),
});

export const whoJoins = z.object({
  dependantIds: z.array(id, 'Send a list of ids').max(LIMITS.dependants, 'This is too many').default([]),
  guardianOnly: z.boolean('Send true or false').default(false),
});

export const newInvitation = z.object({ email, role, name: text(LIMITS.name).optional() });
