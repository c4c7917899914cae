// Tells open apps of a change, on whichever server process they are, once the transaction commits.
import { signal } from '../repositories/signals.js';

const IDS_IN_A_SIGNAL = 150;

async function signalAbout(call, relay, ids, data) {
  const parts = [];
  for (let from = 0; from < ids.length; from += IDS_IN_A_SIGNAL) {
    parts.push({ ...data, ids: ids.slice(from, from + IDS_IN_A_SIGNAL) });
  }
  if (parts.length > 0) await signal(call, relay, ...parts);
}

/** Sends a frame to every socket of these users. */
export const tellUsers = (call, userIds, frame) => signalAbout(call, 'users', userIds, { frame });

/** Has the club's open apps refetch the resources in `what`: those of everyone whose role has `action`. */
export const tellClub = (call, what, action = 'club.view') =>
  signal(call, 'club', { clubId: call.clubId, what, action });

export const closeSockets = (call, signInIds) => signalAbout(call, 'signInsEnded', signInIds);

/** Runs a sweep at once, instead of at its next turn. */
export const wakeSweep = (call, name) => signal(call, 'sweep', { name });

/** Brings every socket that has joined a thread up to its counter. */
export const tellThread = (call, threadId) => signal(call, 'thread', { clubId: call.clubId, threadId });
