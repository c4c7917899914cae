import { useSyncExternalStore } from 'react';
import { useConnection } from './AccountContext';

/**
 * The device's one socket: `{ connected, send(frame), subscribe(listener) }`. A listener hears the frames of
 * every club. After `{ type: 'connected' }` the connection is new, so threads must be joined again.
 */
export function useSocket() {
  const { subscribe, send, isConnected } = useConnection().socket;
  return { connected: useSyncExternalStore(subscribe, isConnected), send, subscribe };
}
