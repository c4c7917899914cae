import { MARK_NAMES } from '#rules/schemas/register.js';

/** Each mark as a Pill's props. */
export const MARK_LOOKS = {
  present: { label: MARK_NAMES.present, tone: 'good', icon: 'check-bold' },
  absent: { label: MARK_NAMES.absent, tone: 'bad', icon: 'close-thick' },
  late: { label: MARK_NAMES.late, tone: 'waiting', icon: 'clock-outline' },
};
