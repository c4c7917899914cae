import { useEffect } from 'react';
import { useConnection } from '../../context/AccountContext';
import { useClubs } from '../../context/ClubContext';
import { useFrame } from '../../navigation/FrameContext';
import { mayOpen } from '../../navigation/mayOpen';
import { prefetch } from '../../services/queries';

const WARM_FOR = 60_000;

/** Each club with each of its tabs. The tabs that a switch would land on come first. */
function tabsToWarm(clubs, routes, lastTab) {
  const all = clubs.flatMap((club) =>
    routes.filter((route) => route.warm && mayOpen(route, club)).map((tab) => ({ club, tab })),
  );
  const landing = ({ club, tab }) => tab.name === (lastTab(club.id) ?? 'Home');
  return all.sort((a, b) => landing(b) - landing(a));
}

/** While the picker is open, gets every club ready, so that whichever is chosen paints at once. */
export function useWarmClubs() {
  const connection = useConnection();
  const { clubs, query } = useClubs();
  const { routes, whereabouts } = useFrame();
  const { refetch } = query;

  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  useEffect(() => {
    const queue = tabsToWarm(clubs, routes, whereabouts.lastTab);

    // One tab at a time, so that the chosen club's own calls never wait behind these.
    async function warm() {
      while (queue.length > 0) {
        const { club, tab } = queue.shift();
        await Promise.all(
          tab.warm.map((read) => prefetch(connection, club.id, { ...read, staleTime: WARM_FOR })),
        );
      }
    }

    clubs.forEach((club) => connection.caches.of(club.id));
    warm();
    return () => void queue.splice(0);
  }, [clubs, connection, routes, whereabouts]);
}
