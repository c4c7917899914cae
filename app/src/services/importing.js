import { useClub } from '../context/ClubContext';
import { useDownload } from './downloads';
import { useClubMutation } from './queries';

const CSV = 'text/csv';

// `body` is pasted text, or a file's own bytes: only the server decodes them.
const importCall =
  (params) =>
  ({ body, dateOrder }) => ({
    path: '/members/import',
    params: { ...params, dateOrder },
    headers: { 'Content-Type': CSV },
    body,
  });

export const usePreviewImport = () => useClubMutation(importCall({ preview: 1 }), { changes: [] });

export const useImport = () => useClubMutation(importCall(), { changes: ['members', 'log'] });

export function useExportPeople() {
  const { id: clubId } = useClub();
  const download = useDownload();
  return () => download({ clubId, path: '/members/export', name: 'people.csv', type: CSV });
}
