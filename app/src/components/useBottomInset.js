import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWide } from './useWide';

/** The room to leave for the phone's home bar: none above a tab bar, which leaves it already. */
export function useBottomInset() {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  return inTabs && !wide ? 0 : bottom;
}
