import { useEffect, useState } from 'react';
import { useClubs } from '../context/ClubContext';
import { readInTab, writeInTab } from '../utils/browserTabs';
import { readStored, storageKey, writeStored } from '../utils/storage';
import { routesIn } from './addresses';
import { mayOpen } from './mayOpen';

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
    /** Forgets a club that the person is out of, and a tab that their role no longer has. */
    keepOnly(clubs) {
      const remembered = clubs.filter((club) =>
        routesIn('tab').some((tab) => tab.name === kept.tabs[club.id] && mayOpen(tab, club)),
      );
      const next = {
        clubId: clubs.find(({ id }) => id === kept.clubId)?.id ?? null,
        tabs: Object.fromEntries(remembered.map(({ id }) => [id, kept.tabs[id]])),
      };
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
    if (query.data) whereabouts?.keepOnly(clubs);
  }, [whereabouts, clubs, query.data]);
  return whereabouts;
}
