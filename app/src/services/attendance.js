import { useClub } from '../context/ClubContext';
import { useDownload } from './downloads';
import { useClubList } from './queries';

// `days` is `{ from, to }`.

export const useAttendanceBySession = (days) => useClubList('/attendance/sessions', { params: days });

export const useAttendanceByPerson = (days) => useClubList('/attendance/people', { params: days });

export const useMarksOf = (personRef, days) =>
  useClubList(`/attendance/people/${encodeURIComponent(personRef)}`, { params: days });

export function useExportAttendance(days) {
  const download = useDownload();
  const file = { name: `attendance-${days.from}-to-${days.to}.csv`, type: 'text/csv' };
  const read = { clubId: useClub().id, path: '/attendance/export', params: days };
  return () => download({ ...file, ...read });
}
