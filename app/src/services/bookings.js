import { useClubList, useClubMutation } from './queries';

export const NEXT_BOOKINGS = { path: '/bookings', params: { upcoming: true, limit: 3 }, list: true };

export const useNextBookings = () => useClubList(NEXT_BOOKINGS.path, NEXT_BOOKINGS);

export const useAttendees = (sessionId) => useClubList(`/sessions/${encodeURIComponent(sessionId)}/bookings`);

/** Takes `{ personRefs, restOfRepeat }`, and gives the new bookings as `items`. */
export const useBook = (sessionId) =>
  useClubMutation((body) => ({ path: `/sessions/${sessionId}/group-bookings`, body }));

export const useCancelBooking = () =>
  useClubMutation((id) => ({ method: 'DELETE', path: `/bookings/${id}` }));
