import { useEffect } from 'react';
import { useConnection } from '../context/AccountContext';
import { isBeingWatched } from '../services/conversation';
import { syncPushToken } from '../services/devices';
import { pushService } from '../services/pushService';
import { onForeground } from '../utils/foreground';
import { onOnlineChange } from '../utils/online';
import { useOpen } from './useOpen';

/** Keeps the server's copy of the push token up to date, and opens what a tapped push is about. */
export function Pushes() {
  const connection = useConnection();
  const open = useOpen();

  // Both the token and the permission can change while the app is away. A failure waits for the next chance.
  useEffect(() => {
    const sync = () => syncPushToken(connection).catch(() => {});
    sync();
    const stops = [onForeground(sync), onOnlineChange((online) => online && sync())];
    return () => stops.forEach((stop) => stop());
  }, [connection]);

  useEffect(
    () =>
      pushService.onMessage(({ userId, path, tapped }) => {
        // One that was on its way when someone else signed out is neither shown nor opened.
        const isMine = userId === connection.userId;
        if (isMine && tapped) open(path);
        return isMine && !isBeingWatched(path);
      }),
    [connection, open],
  );

  return null;
}
