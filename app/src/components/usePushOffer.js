import { useConnection } from '../context/AccountContext';
import { allowPushes, readDevice } from '../services/devices';
import { pushService } from '../services/pushService';
import { readStored, storageKey, writeStored } from '../utils/storage';
import { useConfirm } from './useConfirm';

// iOS lets an app show the system's prompt only once, so "Not now" to ours keeps that for later.
const OFFER = {
  title: 'Turn on notifications?',
  message: 'Get a reminder before each session, and hear at once about changes, messages and announcements.',
  confirmLabel: 'Turn on',
  cancelLabel: 'Not now',
};

/** Gives a function to call when pushes become useful, as after a booking. It asks each person once on a device. */
export function usePushOffer() {
  const connection = useConnection();
  const confirm = useConfirm();

  async function offer() {
    const offered = storageKey(connection.userId, 'pushesOffered');
    if ((await pushService.permissionState()) !== 'undetermined' || (await readStored(offered))) return;
    const { serverPushes, allOff } = await readDevice(connection);
    if (!serverPushes || allOff) return;
    await writeStored(offered, true);
    if (await confirm(OFFER)) await allowPushes(connection);
  }

  // An offer that fails must not look like a failure of what prompted it.
  return () => void offer().catch(() => {});
}
