import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { requiredText, text } from './common.js';

export const messageBody = requiredText('Write a message', LIMITS.message);

export const newAnnouncement = z.object({ body: requiredText('Write the announcement', LIMITS.message) });

export const newReport = z.object({ reason: text(LIMITS.paragraph).default('') });
