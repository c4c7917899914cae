import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { day, daysInOrder, deviceInstant, id } from './common.js';

export const MARKS = ['present', 'absent', 'late'];
export const MARK_NAMES = { present: 'Present', absent: 'Absent', late: 'Late' };

const mark = z.object({
  personRef: id,
  mark: z.enum(MARKS, 'Choose present, absent or late'),
  takenAt: deviceInstant,
});

export const newMarks = z.object({
  marks: z
    .array(mark, 'Send a list of marks')
    .max(LIMITS.marks, `Send up to ${LIMITS.marks} marks at a time`),
});

/** The first and last day of a report, by the club's clocks. */
export const dayRange = z.object({ from: day, to: day }).refine(...daysInOrder);
