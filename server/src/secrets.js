import { hash, randomBytes } from 'node:crypto';

export const newSecret = () => randomBytes(32).toString('base64url');

/** What the database keeps of a secret. A secret is too long to guess, so a fast hash is enough. */
export const hashSecret = (secret) => hash('sha256', secret, 'base64url');
