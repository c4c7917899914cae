import { LIMITS } from '#rules/limits.js';
import { useMemo } from 'react';
import { useAccountQuery } from '../services/queries';
import { useConnection } from './AccountContext';
import { MyClubsContext } from './ClubContext';

// A club that is missing from this list is wiped from the device, so it has to be the whole list.
async function readEveryPage(request) {
  const items = [];
  let after;
  do {
    const page = await request({ path: '/clubs', params: { after, limit: LIMITS.page } });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return { items };
}

export function MyClubsProvider({ children }) {
  const { request } = useConnection();
  const query = useAccountQuery('/clubs', { queryFn: () => readEveryPage(request) });

  const lists = useMemo(() => {
    const rows = query.data?.items ?? [];
    return {
      clubs: rows.filter((club) => club.status === 'active'),
      invitations: rows.filter((club) => club.hasInvitation),
    };
  }, [query.data]);

  return <MyClubsContext value={{ ...lists, query }}>{children}</MyClubsContext>;
}
