import { useRef, useState } from 'react';
import { useSnackbar } from './useSnackbar';

/** Runs a handler once at a time, and shows the message of a promise that it returns and that fails. */
export function usePress(handler) {
  const snackbar = useSnackbar();
  const [busy, setBusy] = useState(false);
  // State alone would let through a second tap that lands before the next render.
  const running = useRef(false);

  async function press(...input) {
    if (running.current) return;
    const work = handler(...input);
    if (!work?.then) return;
    running.current = true;
    setBusy(true);
    try {
      await work;
    } catch (error) {
      snackbar(error.message, { tone: 'bad' });
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [press, busy];
}
