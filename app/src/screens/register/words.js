import { counted } from '../../utils/words';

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
