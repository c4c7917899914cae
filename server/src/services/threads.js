import { allowedActions } from '#rules/permissions.js';
import { conflict } from '../refusals.js';
import { deleteBlock, insertBlock } from '../repositories/blocks.js';
import { advanceReader, saveReader } from '../repositories/readers.js';
import { findThreadInFull, pageOfThreads } from '../repositories/threadLists.js';
import { tellUsers } from './live.js';

const described = (call, thread) => ({
  ...thread,
  latest: thread.latest?.sentAt ? thread.latest : null,
  can: allowedActions(call, 'thread', thread),
});

export async function browseThreads(call, query) {
  const { items, next } = await pageOfThreads(call, query);
  return { items: items.map((thread) => described(call, thread)), next };
}

export async function describeThread(call, id) {
  const thread = await findThreadInFull(call, id);
  return thread && described(call, thread);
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
