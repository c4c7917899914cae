import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClubs } from '../../context/ClubContext';
import { useFrame } from '../../navigation/FrameContext';
import { ClubPicker } from './ClubPicker';

/** Where signing in, or starting the app, leads: the only club, the club that was active, or the picker. */
export function Start() {
  const { clubs } = useClubs();
  const { open, whereabouts } = useFrame();
  const focused = useIsFocused();
  const clubId = clubs.find(({ id }) => clubs.length === 1 || id === whereabouts.activeClubId())?.id;

  useEffect(() => {
    if (focused && clubId) open('Club', { clubId });
  }, [focused, clubId, open]);

  return clubId ? null : <ClubPicker />;
}
