import { z } from 'zod';
import { LEAD_HOURS } from '../notifications.js';

const onOrOff = z.boolean('Choose true or false');

export const deviceId = z
  .string()
  .regex(/^[\w.:-]{1,120}$/, 'Use up to 120 letters, digits, dots, colons and dashes');

export const switches = z.object({
  reminders: onOrOff,
  chat: onOrOff,
  announcements: onOrOff,
  changes: onOrOff,
  leadHours: z.literal(LEAD_HOURS, 'Choose 1, 3 or 24 hours'),
  allOff: onOrOff,
});

/** Whatever is left out stays as it is. A null `pushToken` stops the device's pushes. */
export const deviceChanges = switches.partial().extend({
  platform: z.enum(['ios', 'android', 'web'], 'Choose ios, android or web'),
  pushToken: z
    .string('This is not a push token')
    .regex(/^[!-~]{1,1024}$/, 'This is not a push token')
    .nullish(),
});

export const mailSubscription = z.object({ subscribed: onOrOff });
