import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { conflict } from '../refusals.js';
import { claimKey, findKey, keepResult } from '../repositories/idempotencyKeys.js';
import { hashSecret } from '../secrets.js';

// A result may name people who later delete their accounts. It is kept under the caller's key, of which
// the database has only a hash, so the copy tells nobody else anything.
const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;
const cipherKey = (key) => hash('sha256', `result ${key}`, 'buffer');

function seal(key, result) {
  const iv = randomBytes(IV_BYTES);
  const sealed = createCipheriv(CIPHER, cipherKey(key), iv).update(JSON.stringify({ result }));
  return Buffer.concat([iv, sealed]).toString('base64');
}

function unseal(key, sealed) {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv(CIPHER, cipherKey(key), bytes.subarray(0, IV_BYTES));
  return JSON.parse(decipher.update(bytes.subarray(IV_BYTES))).result;
}

/** Does `work`, unless the caller has sent this Idempotency-Key here before: then gives what it gave. */
export function onlyOnce(call, declaration, ask, work) {
  return ask.idempotencyKey && call.user ? remember(call, declaration, ask, work) : work();
}

async function remember(call, { route }, { idempotencyKey, params, query, body }, work) {
  const key = JSON.stringify([idempotencyKey, call.clubId, route, params, query]);
  const keyHash = hashSecret(key);
  const bodyHash = hashSecret(key + (Buffer.isBuffer(body) ? hashSecret(body) : JSON.stringify(body)));

  if (await claimKey(call, keyHash, bodyHash)) {
    const result = await work();
    await keepResult(call, keyHash, seal(key, result));
    return result;
  }
  const first = await findKey(call, keyHash);
  if (first?.bodyHash !== bodyHash) {
    throw conflict('key_reused', 'This Idempotency-Key has been used for something else');
  }
  return unseal(key, first.sealedResult);
}
