import { useCallback } from 'react';
import { useClub } from '../context/ClubContext';
import { useFrame } from './FrameContext';

/**
 * Gives `open`, which goes to any screen in any of my clubs, switching club when it has to:
 *
 *   open('SessionDetail', { clubId, sessionId })   without clubId, in the club this screen is in
 *   open('Club', { clubId })                       on the tab where that club was left
 *   open('/c/CLUB/sessions/SESSION')               by address
 *
 * To stack a screen on the present one, use navigation.navigate.
 */
export function useOpen() {
  const { open } = useFrame();
  const ownClubId = useClub()?.id;
  return useCallback((where, params) => open(where, params, ownClubId), [open, ownClubId]);
}
