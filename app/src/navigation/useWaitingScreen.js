import { useSyncExternalStore } from 'react';
import { useFrame } from './FrameContext';

/** The name of the screen that a link will open once the person has signed in, such as 'JoinClub'. */
export function useWaitingScreen() {
  const { arrivals } = useFrame();
  return useSyncExternalStore(arrivals.subscribe, () => arrivals.nextFor('account')?.name);
}
