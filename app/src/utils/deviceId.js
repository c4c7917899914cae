import { readStored, storageKey, writeStored } from './storage';
import { createTurns } from './turns';
import { uniqueKey } from './uniqueKey';

const KEY = storageKey('deviceId');

// Two callers on a fresh install must not each make one.
const inTurn = createTurns();

/** Names this install or browser. It outlives a sign-out, so a person who returns finds their switches. */
export const getDeviceId = () =>
  inTurn(async () => {
    const stored = await readStored(KEY);
    if (stored) return stored;
    const made = uniqueKey();
    await writeStored(KEY, made);
    return made;
  });
