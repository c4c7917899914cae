import { useMemo } from 'react';
import { useAccountQuery } from '../services/queries';
import { useConnection } from './AccountContext';
import { MyClubsContext } from './ClubContext';

// A club that is missing from this list is wiped from the device, so it has to be the whole list.
async function readEveryPage(request) {
  const items = [];
  let after;
  do {
    const page = await request({ path: '/clubs', params: { after } });
    items.push(...page.items);
    after = page.next;
  } while (after);
  return { items };
}

export function MyClubsProvider({ children }) {
  const { request } = useConnection();
  const query = useAccountQuery('/clubs', { queryFn: () => readEveryPage(request) });

  const lists = useMemo(() => {
    const withStatus = (status) => query.data?.items.filter((club) => club.status === status) ?? [];
    return { clubs: withStatus('active'), invitations: withStatus('invited') };
  }, [query.data]);

  return <MyClubsContext value={{ ...lists, query }}>{children}</MyClubsContext>;
}
