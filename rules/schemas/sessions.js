import { z } from 'zod';
import { countWeekly } from '../dates.js';
import { LIMITS } from '../limits.js';
import { day, id, instant, price, requiredText, text } from './common.js';

const capacityMessage = `Capacity must be 1 to ${LIMITS.capacity}`;

const details = z.object({
  kind: z.enum(['session', 'event'], 'Choose session or event'),
  title: requiredText('Enter a title'),
  description: text(LIMITS.paragraph),
  category: requiredText('Enter a category, like Training or Rehearsal'),
  startsAt: instant,
  endsAt: instant,
  venue: requiredText('Enter a venue'),
  capacity: z.int(capacityMessage).min(1, capacityMessage).max(LIMITS.capacity, capacityMessage),
  price,
  coachId: id.nullable(),
});

export const SESSION_DETAILS = Object.keys(details.shape);

export const newSession = details.extend({
  kind: details.shape.kind.default('session'),
  description: details.shape.description.default(''),
  coachId: details.shape.coachId.default(null),
  repeatUntil: day.nullish(),
});

export const sessionChanges = details.partial().extend({
  updatedAt: instant,
  status: z.enum(['scheduled', 'changed', 'cancelled'], 'Choose scheduled, changed or cancelled').optional(),
});

/** What is wrong with a session's times taken together, as `{ fieldName: message }`, or else null. */
export function timingProblem({ startsAt, endsAt, repeatUntil }, timeZone) {
  if (endsAt <= startsAt) return { endsAt: 'The end must be later than the start' };
  if (!repeatUntil) return null;
  const count = countWeekly(startsAt, repeatUntil, timeZone);
  if (count === 0) return { repeatUntil: 'Choose a day after the first session' };
  return count > LIMITS.repeats ? { repeatUntil: `A repeat makes at most ${LIMITS.repeats} sessions` } : null;
}

const TIMES = ['startsAt', 'endsAt', 'repeatUntil'];

/** For the form, which knows the club's zone. It checks the times even while other fields are wrong. */
export const sessionForm = (timeZone) =>
  newSession.superRefine(
    (values, context) => {
      for (const [field, message] of Object.entries(timingProblem(values, timeZone) ?? {})) {
        context.addIssue({ code: 'custom', path: [field], message });
      }
    },
    { when: ({ issues }) => !issues.some(({ path }) => TIMES.includes(path[0])) },
  );
