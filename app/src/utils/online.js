import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { onBrowserNetworkChange } from './browserNetwork';
import { onForeground } from './foreground';
import { SERVER_URL } from './serverAddress';

// Left alone, NetInfo probes Google. What matters is whether our own server answers.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityMethod: 'GET',
  async reachabilityTest(response) {
    // A browser keeps the request open until its body has been read.
    await response.text();
    return response.ok;
  },
  useNativeReachability: false,
});
onBrowserNetworkChange(() => NetInfo.refresh());

onlineManager.setEventListener((setOnline) => {
  const stops = [
    // NetInfo's null means "not known yet", which is not offline.
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
    // iOS tells a sleeping app nothing of the network.
    onForeground(() => NetInfo.refresh()),
  ];
  return () => stops.forEach((stop) => stop());
});

export const isOnline = () => onlineManager.isOnline();

/** Calls the listener with true or false on each change, and gives a function that stops it. */
export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

export const useOnline = () => useSyncExternalStore(onOnlineChange, isOnline);
