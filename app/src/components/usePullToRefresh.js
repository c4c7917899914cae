import { Platform, RefreshControl } from 'react-native';
import { colours } from '../theme';
import { useOnline } from '../utils/online';
import { usePress } from './usePress';

/** A scroll view's `refreshControl`. It spins for a pull only, never for a refetch in the background. */
export function usePullToRefresh(onRefresh) {
  const online = useOnline();
  const [refresh, refreshing] = usePress(onRefresh);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing && online}
      onRefresh={() => refresh()}
      tintColor={colours.navy}
      colors={[colours.navy]}
    />
  );
}
