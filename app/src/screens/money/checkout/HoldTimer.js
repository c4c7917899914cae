import { useEffect } from 'react';
import { Pill } from '../../../components/Pill';
import { useNow } from '../../../utils/useNow';

const HURRY_SECONDS = 120;

/** Counts down from the `seconds` that were left at `readAt`, by this device's clock. */
export function HoldTimer({ seconds, readAt, onEnd }) {
  const passed = Math.max(0, Math.floor((Date.parse(useNow(1000)) - readAt) / 1000));
  const left = Math.max(0, seconds - passed);
  const ended = passed > seconds;
  useEffect(() => {
    if (ended) onEnd();
  }, [ended, onEnd]);

  const time = `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}`;
  return (
    <Pill
      icon="timer-outline"
      tone={left < HURRY_SECONDS ? 'bad' : 'gold'}
      label={`Place held for ${time} min`}
    />
  );
}
