import { MARK_NAMES } from '#rules/schemas/register.js';
import { counted } from '../sessions/words';

/** Each mark as a Pill's props. */
export const MARK_LOOKS = {
  present: { label: MARK_NAMES.present, tone: 'good', icon: 'check-bold' },
  absent: { label: MARK_NAMES.absent, tone: 'bad', icon: 'close-thick' },
  late: { label: MARK_NAMES.late, tone: 'waiting', icon: 'clock-outline' },
};

export const NOT_STORED = {
  title: "This device can't store your marks",
  message: 'Keep Hatstand open until they have synced, or free some space and press Save.',
};

export const waitingWords = ({ length }) => `${counted(length, 'mark')} waiting to sync`;

export const refusedWords = ({ length }) =>
  `${counted(length, 'mark')} ${length === 1 ? 'was' : 'were'} refused`;

/** Each different reason, as a sentence. */
export const reasonWords = (reasons) => [...new Set(reasons)].map((reason) => `${reason}.`).join(' ');

export const takerName = ({ takenBy, takenByName }, userId) =>
  takenBy === userId ? 'you' : (takenByName ?? 'a former member');

/** Ada was marked absent by you, then present by Sam Okafor. */
export const disputeWords = (line, userId) =>
  `${line.name} was marked absent by ${takerName(line.overturned, userId)}, then ${line.mark} by ${takerName(line, userId)}.`;
