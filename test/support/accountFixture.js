import { randomUUID } from 'node:crypto';
import { addAccount, setVerifiedAddress } from '../../server/src/repositories/accounts.js';
import { hashNewPassword } from '../../server/src/services/accounts/passwordHashes.js';
import { startSignIn } from '../../server/src/services/accounts/signIns.js';

// All fixture accounts in a process share one password, so Argon2 runs once.
const PASSWORD = randomUUID();
const passwordHashPromise = hashNewPassword(PASSWORD);

/** Inserts a verified account with one sign-in. Returns `{ user, token, refreshToken, password }`. */
export async function insertVerifiedAccount(call, { name, email }) {
  const user = await addAccount(call, { name, email, passwordHash: await passwordHashPromise });
  await setVerifiedAddress(call, user.id, email);
  const grant = await startSignIn(call, { ...user, verified: true }, { network: '127.0.0.1' });
  return { ...grant, password: PASSWORD };
}
