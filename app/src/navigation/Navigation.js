import { useEffect, useState, useSyncExternalStore } from 'react';
import { OverlayScope } from '../components/OverlayScope';
import { useAccount, useConnection } from '../context/AccountContext';
import { CacheProvider } from '../context/CacheProvider';
import { MyClubsProvider } from '../context/MyClubsProvider';
import { createArrivals } from './arrivals';
import { Splash } from './Splash';
import { Stage } from './Stage';
import { useWhereabouts } from './useWhereabouts';
import { Workers } from './Workers';

function SignedIn({ userId, arrivals }) {
  const whereabouts = useWhereabouts(userId);
  const { socket } = useConnection();

  useEffect(() => socket.subscribe(() => socket.isConnected() && arrivals.signInHeld()), [socket, arrivals]);

  if (!whereabouts) return <Splash />;
  return (
    <Stage stage="account" arrivals={arrivals} whereabouts={whereabouts}>
      <Workers />
    </Stage>
  );
}

export function Navigation() {
  const { ready, user, expired } = useAccount();
  const [arrivals] = useState(createArrivals);
  const started = useSyncExternalStore(arrivals.subscribe, arrivals.hasStarted);

  useEffect(() => arrivals.start(), [arrivals]);
  useEffect(() => {
    if (expired) arrivals.signInExpired();
  }, [expired, arrivals]);

  // The keys see to it that no screen, and nothing typed into one, outlives the person it was for.
  if (!ready || !started) return <Splash />;
  if (!user) return <Stage key="welcome" stage="welcome" arrivals={arrivals} />;
  if (!user.verified) return <Stage key={user.id} stage="unverified" arrivals={arrivals} />;
  return (
    <CacheProvider key={user.id}>
      <MyClubsProvider>
        <OverlayScope>
          <SignedIn userId={user.id} arrivals={arrivals} />
        </OverlayScope>
      </MyClubsProvider>
    </CacheProvider>
  );
}
