import { useEffect, useRef } from 'react';
import { useSnackbar } from '../components/useSnackbar';
import { useConnection } from './AccountContext';
import { useClubs } from './ClubContext';

/** Opens the socket and keeps every cache in step with what it says. */
function useServerNews() {
  const { socket, caches } = useConnection();
  const snackbar = useSnackbar();

  useEffect(() => {
    const reactions = {
      // Nothing says what was missed while the socket was down.
      connected: () => caches.refetchEverywhere(),
      changed: ({ clubId, what }) =>
        clubId ? caches.refetch({ clubId, what }) : caches.refetchEverywhere(what),
      role({ reason }) {
        if (reason) snackbar(reason);
        caches.refetch({ what: ['clubs'] });
      },
    };
    const unsubscribe = socket.subscribe((frame) => reactions[frame.type]?.(frame));
    socket.start();
    return () => {
      unsubscribe();
      socket.stop();
    };
  }, [socket, caches, snackbar]);
}

/** Goes by the list of clubs and not by frames, so a change that was missed offline counts too. */
function useRoleChanges(clubs) {
  const { caches } = useConnection();
  const before = useRef([]);

  useEffect(() => {
    if (!clubs) return;
    const roles = new Map(before.current.map((club) => [club.id, club.role]));
    before.current = clubs;
    caches.keepOnly(clubs.map((club) => club.id));
    clubs
      .filter((club) => roles.has(club.id) && roles.get(club.id) !== club.role)
      .forEach((club) => caches.of(club.id).changeRole());
  }, [clubs, caches]);
}

export function LiveUpdates() {
  const { clubs, query } = useClubs();
  useServerNews();
  useRoleChanges(query.data && clubs);
  return null;
}
