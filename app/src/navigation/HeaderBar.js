import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colours, space } from '../theme';

/** The navy strip at the top of a screen, clear of the status bar and any notch. */
export function HeaderBar({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colours.navy },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: 60,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
