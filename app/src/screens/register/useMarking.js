import { useCallback, useEffect } from 'react';
import { useSnackbar } from '../../components/useSnackbar';
import { useClub } from '../../context/ClubContext';
import { useLeaveGuard } from '../../navigation/useLeaveGuard';
import { recordOf, rowsOf, useLocalMarks, useMarkQueue } from '../../services/marks';
import { onBackground } from '../../utils/foreground';
import { counted } from '../../utils/words';
import { NOT_STORED } from './words';

const SAVE_WHEN_IDLE_MS = 120_000;

/** A phone that is locked, or pocketed with its screen awake, must not hold marks back for want of Save. */
function useSaveUnasked(queue, lastTap) {
  useEffect(() => {
    const stopListening = onBackground(queue.save);
    return () => {
      stopListening();
      queue.save();
    };
  }, [queue]);

  useEffect(() => {
    if (!lastTap) return undefined;
    const timer = setTimeout(queue.save, SAVE_WHEN_IDLE_MS);
    return () => clearTimeout(timer);
  }, [queue, lastTap]);
}

/** A register being taken: its `rows`, its `local` marks, how many are `unsaved`, and `mark(rows, mark)`. */
export function useMarking(register) {
  const club = useClub();
  const queue = useMarkQueue();
  const snackbar = useSnackbar();
  const local = useLocalMarks({ sessionId: register.id });
  const taps = local.all.flatMap(({ tap }) => tap ?? []);

  useSaveUnasked(queue, Math.max(0, ...taps));
  useLeaveGuard(taps.length > 0, {
    title: 'Save the register?',
    message: `You have ${counted(taps.length, 'unsaved mark')}.`,
    confirmLabel: 'Save and leave',
    cancelLabel: 'Keep marking',
    danger: false,
  });

  const mark = useCallback(
    async (rows, chosen) => {
      // A thumb that bounces makes one mark, and so one step for Undo.
      const changed = rows.filter((row) => !(row.local?.tap && row.mark === chosen));
      const stored = await queue.add(changed.map((row) => recordOf(club, register, row, chosen)));
      if (!stored) snackbar(NOT_STORED.title, { tone: 'bad' });
    },
    [club, register, queue, snackbar],
  );

  return { rows: rowsOf(register, local.all), local, unsaved: taps.length, mark };
}
