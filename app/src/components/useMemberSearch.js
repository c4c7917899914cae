import { keepPreviousData } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { useMembers } from '../services/members';
import { useOnline } from '../utils/online';
import { matchesSearch } from './SearchField';

const TYPING_PAUSE_MS = 250;

/** The server searches the whole club. Offline, the search runs on the part of the list that is saved. */
export function useMemberSearch(params, typed) {
  const online = useOnline();
  const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
  const query = useMembers(
    online && search ? { ...params, search } : params,
    online && { placeholderData: keepPreviousData },
  );
  return { query, items: query.data?.filter(({ name }) => online || matchesSearch(name, search)) };
}
