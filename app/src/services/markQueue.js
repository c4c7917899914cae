import AsyncStorage from '@react-native-async-storage/async-storage';
import { onStoredByOtherTab } from '../utils/browserTabs';
import { createListeners } from '../utils/listeners';
import { keysUnder, readStored, storageKey } from '../utils/storage';
import { createTurns } from '../utils/turns';
import { uniqueKey } from '../utils/uniqueKey';

/** Of a stored mark, as docs/register.md gives it. A release that raises it must still read every earlier one. */
const VERSION = 1;

const keysOf = (marks) => new Set(marks.map(({ key }) => key));
const asStored = ({ key, tap, unstored, ...record }) => [key, JSON.stringify(record)];

export const whoseMark = ({ sessionId, personRef }) => `${sessionId} ${personRef}`;

/** Each person's last mark at each session. */
export function latestOf(marks) {
  const latest = new Map();
  for (const mark of marks) {
    const isOlder = latest.get(whoseMark(mark))?.takenAt > mark.takenAt;
    if (!isOlder) latest.set(whoseMark(mark), mark);
  }
  return [...latest.values()];
}

async function readMarks(prefix) {
  const read = async (key) => ({ ...(await readStored(key)), key });
  const records = await Promise.all((await keysUnder(prefix)).map(read));
  // What this release cannot read is left where it is.
  return records.filter(({ version }) => version === VERSION);
}

/**
 * One person's marks that the server does not have yet. Each has a storage key of its own, so two tabs
 * cannot overwrite each other, a crash cannot spoil earlier marks, and no row nears Android's 2 MB.
 * In memory a mark also has its `key`, the number of its `tap` until it is saved, and `unstored`.
 */
export function createMarkQueue(userId) {
  const prefix = storageKey(userId, 'mark');
  const { subscribe, tell } = createListeners();
  const readiness = createListeners();
  const inTurn = createTurns();
  // Where storage lags behind memory, a reload must not undo the change.
  const unwritten = new Set();
  const removed = new Set();
  let marks = [];
  let latest = [];
  let taps = 0;
  let nextReload = null;
  let closed = false;

  function show(next) {
    if (marks.length + next.length === 0) return;
    marks = next;
    latest = latestOf(marks);
    tell();
  }

  const amend = (keys, changesFor) =>
    show(marks.map((mark) => (keys.has(mark.key) ? { ...mark, ...changesFor(mark) } : mark)));

  /** Gives whether the device took them. If it did not, they can still be sent from memory. */
  async function store(keys) {
    if (closed) return false;
    keys.forEach((key) => unwritten.add(key));
    return inTurn(async () => {
      const due = marks.filter(({ key }) => keys.has(key));
      try {
        if (due.length > 0) await AsyncStorage.multiSet(due.map(asStored));
      } catch {
        amend(keys, () => ({ unstored: true }));
        return false;
      }
      keys.forEach((key) => unwritten.delete(key));
      if (due.some(({ unstored }) => unstored)) amend(keys, () => ({ unstored: false }));
      return true;
    });
  }

  function rewrite(some, changesFor) {
    amend(keysOf(some), changesFor);
    return store(keysOf(some));
  }

  async function remove(some) {
    // Oldest first, so that a crash never leaves an earlier tap without the one that corrected it.
    const keys = keysOf([...some].sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt)));
    if (keys.size === 0) return;
    keys.forEach((key) => removed.add(key));
    show(marks.filter(({ key }) => !keys.has(key)));
    // One that stays behind is sent again after a restart, which changes nothing.
    await inTurn(() => AsyncStorage.multiRemove([...keys])).catch(() => {});
  }

  async function readAgain() {
    nextReload = null;
    const stored = await readMarks(prefix);
    const known = new Map(marks.map((mark) => [mark.key, mark]));
    const settled = stored.filter(({ key }) => !removed.has(key) && !unwritten.has(key));
    show([
      ...settled.map((mark) => ({ ...mark, tap: known.get(mark.key)?.tap })),
      ...marks.filter(({ key }) => unwritten.has(key)),
    ]);
  }

  // Storage that cannot be read now is read again before the next send.
  const reload = () => (nextReload ??= inTurn(readAgain).catch(() => {}));

  return {
    subscribe,
    getLatest: () => latest,
    getSaved: () => marks.filter(({ tap }) => !tap),
    reload,
    rewrite,
    remove,
    followOtherTabs: () => onStoredByOtherTab(prefix, reload),

    /** Calls the listener when the person wants what is waiting to be sent. */
    onReady: readiness.subscribe,

    /** Stores the marks of one tap, and holds them back until `save`. Only memory holds them, so a restart saves. */
    add(records) {
      const tap = ++taps;
      const stamp = { version: VERSION, syncState: 'local', refused: null, tap };
      const added = records.map((record) => ({ ...stamp, ...record, key: `${prefix}.${uniqueKey()}` }));
      show([...marks, ...added]);
      return store(keysOf(added));
    },

    undo() {
      const last = marks.reduce((most, { tap }) => Math.max(most, tap ?? 0), 0);
      return remove(marks.filter(({ tap }) => tap === last));
    },

    save() {
      amend(keysOf(marks.filter(({ tap }) => tap)), () => ({ tap: null }));
      const storing = store(keysOf(marks.filter(({ unstored }) => unstored)));
      readiness.tell();
      return storing;
    },

    async retryRefused(sessionId) {
      await rewrite(
        marks.filter((mark) => mark.refused && mark.sessionId === sessionId),
        () => ({ refused: null }),
      );
      readiness.tell();
    },

    discardRefused: (sessionId) =>
      remove(marks.filter((mark) => mark.refused && mark.sessionId === sessionId)),

    /** Someone who is out of a club keeps its marks, but none of its people's names. */
    forgetNamesOutside(clubIds) {
      const named = marks.filter(({ clubId, name }) => name && !clubIds.includes(clubId));
      if (named.length > 0) rewrite(named, () => ({ name: null, title: null }));
    },

    /** Finishes the writes that have begun, and starts no more. */
    close() {
      closed = true;
      return inTurn(() => {});
    },
  };
}
