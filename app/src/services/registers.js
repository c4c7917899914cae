import { useQueryClient } from '@tanstack/react-query';
import { useConnection } from '../context/AccountContext';
import { useClub } from '../context/ClubContext';
import { keyOf, readEveryPage, useClubQuery } from './queries';

const PATH = '/registers';
const EVERY_REGISTER = { queryKey: [PATH] };
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

// The socket says when these change. The interval only moves the week along.
const KEPT = { store: 'first', background: true, staleTime: HOUR_MS, refetchInterval: HOUR_MS };

const keyOfRegister = (id) => keyOf({ path: PATH, params: { id } });

/** Notes how far the server's clock is ahead of this device's. */
const withClockGap = (register) => ({ ...register, clockGap: Date.parse(register.readAt) - Date.now() });

/** Whether the mark on a line overturned an "absent", and this person took one of the two. */
export const isDisputedBy = (userId, { takenBy, overturned }) =>
  Boolean(overturned) && [takenBy, overturned.takenBy].includes(userId);

function summarise({ people, readAt, ...session }, userId) {
  return {
    ...session,
    listed: people.length,
    marked: people.filter(({ mark }) => mark).length,
    disputed: people.filter((line) => isDisputedBy(userId, line)).length,
  };
}

/** Stores each register apart, the soonest as the newest, so that a cache short of room drops the furthest off. */
function keepOnly(client, registers) {
  const ids = new Set(registers.map(({ id }) => id));
  const isOther = ({ queryKey: [, { id }] }) => id && !ids.has(id);
  client.removeQueries({ ...EVERY_REGISTER, type: 'inactive', predicate: isOther });
  client.setQueryDefaults(EVERY_REGISTER.queryKey, { meta: { store: KEPT.store } });
  const now = Date.now();
  registers.forEach((register, index) =>
    client.setQueryData(keyOfRegister(register.id), withClockGap(register), { updatedAt: now - index }),
  );
}

/** Puts the coming week's registers on the device, and gives each one's session and counts. */
export function useKeptRegisters() {
  const { request, userId } = useConnection();
  const { id: clubId } = useClub();
  const client = useQueryClient();

  async function queryFn({ signal }) {
    const registers = await readEveryPage(request, { clubId, path: PATH });
    if (!signal.aborted) keepOnly(client, registers);
    return registers.map((register) => summarise(register, userId));
  }
  return useClubQuery(PATH, { ...KEPT, staleTime: MINUTE_MS, queryFn });
}

/** Everyone who could walk in, as `{ personRef, name }`. */
export function useWalkInNames() {
  const { request } = useConnection();
  const read = { clubId: useClub().id, path: '/members', params: { status: 'active' } };
  const queryFn = async () =>
    (await readEveryPage(request, read)).map(({ personRef, name }) => ({ personRef, name }));
  return useClubQuery(read.path, { ...KEPT, params: read.params, queryFn });
}

export function useRegister(id) {
  const { request } = useConnection();
  const read = { clubId: useClub().id, path: `${PATH}/${encodeURIComponent(id)}` };
  return useClubQuery(PATH, {
    params: { id },
    store: KEPT.store,
    queryFn: () => request(read).then(withClockGap),
  });
}

/** Puts the server's answer to some marks into the device's copy of their register. */
export async function showMerged({ caches }, { clubId, sessionId }, people) {
  const { client, restoring, refetch } = caches.of(clubId);
  await restoring;
  // A read that set out before the marks did would take them off the screen again.
  await client.cancelQueries(EVERY_REGISTER);
  client.setQueryData(keyOfRegister(sessionId), (register) => register && { ...register, people });
  refetch(['registers', 'attendance']);
}
