import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { ROLES } from '../permissions.js';

/** Length in characters, so that an emoji counts once. */
export const characterCount = (value) => Array.from(value).length;

// PostgreSQL cannot store a NUL, and half of a surrogate pair is not text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Typed text, trimmed, of at most `most` characters. It may be empty. */
export const text = (most, whenMissing = 'Enter some text') =>
  z
    .string(whenMissing)
    .trim()
    .refine(
      (value) => characterCount(value) <= most,
      `Use ${most.toLocaleString('en-GB')} characters or fewer`,
    )
    .refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be saved');

export const requiredText = (whenMissing, most = LIMITS.name) => text(most, whenMissing).min(1, whenMissing);

export const id = z.guid('This is not a valid id').toLowerCase();

export const email = z
  .string('Enter an e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'This e-mail address is too long')
  .regex(z.regexes.email, 'Enter an e-mail address, like name@example.org');

export const role = z.enum(ROLES, 'Choose member, coach or committee');

/** An amount in the currency's minor units. */
export const price = z
  .int('Enter a price, like 5 or 5.50')
  .min(0, 'The price must be 0 or more')
  .max(LIMITS.amount, 'This price is too high');

const inLivingMemory = [(value) => value >= '1900' && value < '2200', 'Enter a year from 1900 to 2199'];

/** A date with no time, as YYYY-MM-DD. */
export const day = z.iso.date('Enter a date').refine(...inLivingMemory);

/** For `.refine(...daysInOrder)` on `{ from, to }`. */
export const daysInOrder = [
  ({ from, to }) => !from || !to || from <= to,
  { path: ['to'], error: 'This is before the first day' },
];

const anyInstant = z.iso
  .datetime({ offset: true, abort: true, error: 'Enter a date and time' })
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : new Date(value).toISOString()));

/** A moment sent to the server: ISO 8601 with any offset, read as UTC text. */
export const instant = anyInstant.refine(...inLivingMemory);

/** The same from a device's clock, which may be wrong by any amount. */
export const deviceInstant = anyInstant.refine((value) => value >= '0001', 'Enter a year from 1 to 9999');

/** The plain types that replies are made of. They are not checked again on the way out. */
export const out = {
  id: z.string().meta({ format: 'uuid' }),
  text: z.string(),
  count: z.number().meta({ type: 'integer' }),
  flag: z.boolean(),
  day: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
  can: z.array(z.string()),
};

const limitMessage = `Ask for 1 to ${LIMITS.page} rows`;

export const pageQuery = z.object({
  after: z.string().max(1000).optional(),
  limit: z.coerce
    .number(limitMessage)
    .int(limitMessage)
    .min(1, limitMessage)
    .max(LIMITS.page, limitMessage)
    .default(LIMITS.usualPage),
});

export const pageOf = (item) => z.object({ items: z.array(item), next: z.string().nullable() });
