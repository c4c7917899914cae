import { useEffect, useState } from 'react';
import { readInTab, writeInTab } from '../utils/browserTabs';
import { readStored, storageKey, writeStored } from '../utils/storage';

async function loadWhereabouts(userId) {
  const key = storageKey(userId, 'whereabouts');
  // A browser tab keeps to its own club. A new tab, or a restart, takes the club used last.
  let kept = readInTab(key) ?? (await readStored(key)) ?? { clubId: null, tabs: {} };

  function keep(next) {
    kept = next;
    writeInTab(key, kept);
    // On a full device the app still works. It only starts on the picker next time.
    writeStored(key, kept).catch(() => {});
  }

  return {
    activeClubId: () => kept.clubId,
    lastTab: (clubId) => kept.tabs[clubId],
    enterClub: (clubId) => keep({ ...kept, clubId }),
    showTab: (clubId, tab) => keep({ ...kept, tabs: { ...kept.tabs, [clubId]: tab } }),
  };
}

/** The person's active club, and the tab each club was left on. Null until read from the device. */
export function useWhereabouts(userId) {
  const [whereabouts, setWhereabouts] = useState(null);
  useEffect(() => void loadWhereabouts(userId).then(setWhereabouts), [userId]);
  return whereabouts;
}
