import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { invalid, tooOften } from '../../refusals.js';
import { isCommonPassword } from './commonPasswords.js';

const RETRY_SECONDS = 10;

/** Gives a function that does work in its turn, or refuses at once when the queue is full. */
export function boundedQueue({ atOnce, mostWaiting }) {
  const queue = pLimit(atOnce);
  return async (work) => {
    if (queue.activeCount + queue.pendingCount >= atOnce + mostWaiting) {
      throw tooOften('A lot of people are signing in just now. Try again in a moment', RETRY_SECONDS);
    }
    return queue(work);
  };
}

const inTurn = boundedQueue({
  // Hashes run on Node's four worker threads. Half are left for files, name look-ups and compression.
  atOnce: 2,
  // About as many as can be hashed before the app stops waiting.
  mostWaiting: 600,
});

// Keyboards differ in how they encode an accent.
const normalised = (password) => password.normalize('NFKC');

const hashInTurn = (password) => inTurn(() => hash(normalised(password)));

/** Hashes a password that someone has chosen in this field, with Argon2id. Call it outside any transaction. */
export async function hashNewPassword(password, field = 'password') {
  if (isCommonPassword(normalised(password))) {
    throw invalid({ [field]: 'This password is too common. Try three unrelated words' });
  }
  return hashInTurn(password);
}

/** Takes as long without an account as with one, so that the wait does not tell which addresses have one. */
export async function isPasswordOf(account, password) {
  if (account) return inTurn(() => verify(account.passwordHash, normalised(password)));
  await hashInTurn(password);
  return false;
}
