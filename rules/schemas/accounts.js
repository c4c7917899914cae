import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { characterCount, email, requiredText, text } from './common.js';

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 128;

const name = requiredText('Enter your name');

const typedPassword = (whenMissing) =>
  z
    .string(whenMissing)
    .min(1, whenMissing)
    .refine(
      (value) => characterCount(value) <= LONGEST_PASSWORD,
      `Use ${LONGEST_PASSWORD} characters or fewer`,
    );

const password = typedPassword('Enter your password');

// The server also refuses common passwords. Their list is too large to send with the app.
const newPassword = typedPassword('Choose a password').refine(
  (value) => characterCount(value) >= SHORTEST_PASSWORD,
  `Use ${SHORTEST_PASSWORD} characters or more`,
);

const ENTER_CODE = `Enter the ${CODE_DIGITS}-digit code from the e-mail`;
const code = z
  .string(ENTER_CODE)
  .overwrite((value) => value.replace(/\s/g, ''))
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), ENTER_CODE);

export const registration = z.object({ name, email, password: newPassword });
export const signInDetails = z.object({ email, password });
export const mailedCode = z.object({ code });
export const forgottenPassword = z.object({ email });
export const passwordReset = z.object({ email, code, password: newPassword });
export const nameChange = z.object({ name });
export const passwordChange = z.object({ currentPassword: password, newPassword });
export const emailChange = z.object({ email, password });
export const accountDeletion = z.object({ password });

const cookie = z.boolean('Send true or false').optional();

/** What a device says of itself when it signs in. With `cookie`, the refresh token is given as one. */
export const signingInDevice = z.object({ deviceName: text(LIMITS.name).optional(), cookie });

export const signInRenewal = z
  .object({ refreshToken: z.string('Send the refresh token').optional(), cookie })
  .refine((sent) => sent.cookie || sent.refreshToken !== undefined, {
    path: ['refreshToken'],
    error: 'Send the refresh token',
  });
