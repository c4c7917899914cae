import { useEffect, useState } from 'react';
import { onForeground } from './foreground';

const readClock = () => new Date().toISOString();

/** The device's time as ISO text. It moves on every `everyMs`, and on coming back from the background. */
export function useNow(everyMs = 30_000) {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    const tick = () => setNow(readClock());
    const timer = setInterval(tick, everyMs);
    const stopListening = onForeground(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
