import { useSyncExternalStore } from 'react';
import { useConnection } from '../context/AccountContext';

export const useMarkQueue = () => useConnection().marks;

/** Each person's last mark that is only on this device: in every club, or in one club or session. */
export function useLocalMarks({ clubId, sessionId } = {}) {
  const { subscribe, getLatest } = useMarkQueue();
  const all = useSyncExternalStore(subscribe, getLatest).filter(
    (mark) => (!clubId || mark.clubId === clubId) && (!sessionId || mark.sessionId === sessionId),
  );
  return { all, waiting: all.filter((mark) => !mark.refused), refused: all.filter((mark) => mark.refused) };
}

/**
 * A register as this device sees it, walk-ins last. A row has the server's `line` and the device's
 * `local` mark, either of which may be missing, and the `mark` that counts.
 */
export function rowsOf(register, localMarks) {
  const rows = new Map();
  for (const line of register.people) {
    const { personRef, name, walkIn, mark } = line;
    rows.set(personRef, { personRef, name, walkIn, mark, line });
  }
  for (const local of localMarks) {
    const { personRef, name } = local;
    const row = rows.get(personRef) ?? { personRef, name: name ?? 'A member', walkIn: true, mark: null };
    const isBeaten = row.line?.takenAt > local.takenAt;
    if (!isBeaten) rows.set(personRef, { ...row, local, mark: local.refused ? row.mark : local.mark });
  }
  return [...rows.values()].sort(
    (a, b) => a.walkIn - b.walkIn || (a.walkIn ? a.name.localeCompare(b.name) : 0),
  );
}

/**
 * The time of a tap, by the server's clock as well as the device can tell it. However wrong the
 * device's own is, a tap comes after the register was read and after the marks that it replaces.
 */
function timeOfTap({ readAt, clockGap }, { line, local }) {
  const past = [readAt, line?.takenAt, local?.takenAt].filter(Boolean);
  return new Date(Math.max(Date.now() + clockGap, ...past.map((time) => Date.parse(time) + 1))).toISOString();
}

/** What the queue stores when a row is given a mark. */
export const recordOf = (club, register, row, mark) => ({
  clubId: club.id,
  clubName: club.name,
  sessionId: register.id,
  title: register.title,
  personRef: row.personRef,
  name: row.name,
  mark,
  takenAt: timeOfTap(register, row),
});
