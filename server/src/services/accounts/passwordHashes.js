import { hash, verify } from '@node-rs/argon2';
import { invalid } from '../../refusals.js';
import { isCommonPassword } from './commonPasswords.js';
import { queueToHash } from './queues.js';

// Keyboards differ in how they encode an accent.
const normalised = (password) => password.normalize('NFKC');

const hashInTurn = (password) => queueToHash(() => hash(normalised(password)));

/** Hashes a password that someone has chosen in this field, with Argon2id. Call it outside any transaction. */
export async function hashNewPassword(password, field = 'password') {
  if (isCommonPassword(normalised(password))) {
    throw invalid({ [field]: 'This password is too common. Try three unrelated words' });
  }
  return hashInTurn(password);
}

/** Takes as long without an account as with one, so that the wait does not tell which addresses have one. */
export async function isPasswordOf(account, password) {
  if (account) return queueToHash(() => verify(account.passwordHash, normalised(password)));
  await hashInTurn(password);
  return false;
}
