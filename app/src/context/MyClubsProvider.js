import { useMemo } from 'react';
import { readEveryPage, useAccountQuery } from '../services/queries';
import { useConnection } from './AccountContext';
import { MyClubsContext } from './ClubContext';

export function MyClubsProvider({ children }) {
  const { request } = useConnection();
  // A club that is missing from this list is wiped from the device, so it has to be the whole list.
  const queryFn = async () => ({ items: await readEveryPage(request, { path: '/clubs' }) });
  const query = useAccountQuery('/clubs', { queryFn, store: 'first' });

  const lists = useMemo(() => {
    const rows = query.data?.items ?? [];
    return {
      clubs: rows.filter((club) => club.status === 'active'),
      invitations: rows.filter((club) => club.hasInvitation),
    };
  }, [query.data]);

  return <MyClubsContext value={{ ...lists, query }}>{children}</MyClubsContext>;
}
