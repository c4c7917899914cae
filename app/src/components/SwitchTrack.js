import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

/** The phone's own switch, for show: its row takes the press, and speaks for it. */
export function SwitchTrack({ on }) {
  return (
    <View aria-hidden style={styles.passive}>
      <Switch value={on} />
    </View>
  );
}

const styles = StyleSheet.create({
  passive: { pointerEvents: 'none' },
});
