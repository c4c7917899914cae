import { allowedActions } from '#rules/permissions.js';
import { conflict } from '../refusals.js';
import { deleteBlock, insertBlock } from '../repositories/blocks.js';
import { advanceReader, saveReader } from '../repositories/readers.js';
import { findThreadInFull, pageOfThreads } from '../repositories/threadLists.js';
import { tellUsers } from './live.js';

function addActions(call, thread) {
  thread.can = allowedActions(call, 'thread', thread);
}

export async function browseThreads(call, query) {
  const page = await pageOfThreads(call, query);
  for (const thread of page.items) addActions(call, thread);
  return page;
}

export async function describeThread(call, id) {
  const thread = await findThreadInFull(call, id);
  if (thread) addActions(call, thread);
  return thread;
}

const tellOwnDevices = (call, ...what) =>
  tellUsers(call, [call.user.id], {
    type: 'changed',
    clubId: call.clubId,
    what: ['threads', 'clubs', ...what],
  });

export async function readThreadTo(call, thread, counter) {
  if (await advanceReader(call, thread.id, Math.min(counter, thread.counter))) await tellOwnDevices(call);
}

export async function setMuted(call, thread, muted) {
  await saveReader(call, thread, { muted });
  await tellOwnDevices(call);
}

export async function blockPerson(call, person) {
  if (person.id === call.user.id) throw conflict('own_account', "You can't block yourself");
  await insertBlock(call, person.id);
  await tellOwnDevices(call, 'blocks');
}

export async function unblockPerson(call, person) {
  await deleteBlock(call, person.id);
  await tellOwnDevices(call, 'blocks');
}
