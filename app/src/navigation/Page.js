import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '../components/Text';
import { useClub } from '../context/ClubContext';
import { NotForThisRole } from './DeadEnds';
import { mayOpen } from './mayOpen';

/** Goes round every screen. However a screen is reached, it mounts only while the club's `can` allows it. */
export function Page({ route, children }) {
  const club = useClub();
  const focused = useIsFocused();
  return (
    <View role="main" style={[styles.page, !focused && styles.behind]}>
      {route.place === 'tab' && (
        <Text heading aria-level={1} style={styles.spokenOnly}>
          {`${route.title} tab`}
        </Text>
      )}
      {mayOpen(route, club) ? children : <NotForThisRole />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  // A tab that is not showing stays mounted, and a keyboard could still reach its controls.
  behind: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
