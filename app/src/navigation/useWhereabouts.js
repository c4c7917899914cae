import { useEffect, useState } from 'react';
import { useClubs } from '../context/ClubContext';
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
    keepOnly(clubIds) {
      const tabs = Object.fromEntries(Object.entries(kept.tabs).filter(([id]) => clubIds.includes(id)));
      const next = { clubId: clubIds.includes(kept.clubId) ? kept.clubId : null, tabs };
      if (JSON.stringify(next) !== JSON.stringify(kept)) keep(next);
    },
    showTab: (clubId, tab) => keep({ clubId, tabs: { ...kept.tabs, [clubId]: tab } }),
  };
}

/** The person's active club, and the tab each club was left on. Null until read from the device. */
export function useWhereabouts(userId) {
  const { clubs, query } = useClubs();
  const [whereabouts, setWhereabouts] = useState(null);
  useEffect(() => void loadWhereabouts(userId).then(setWhereabouts), [userId]);
  useEffect(() => {
    if (query.data) whereabouts?.keepOnly(clubs.map((club) => club.id));
  }, [whereabouts, clubs, query.data]);
  return whereabouts;
}
