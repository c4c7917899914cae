import { StyleSheet, View } from 'react-native';
import { colours, radius } from '../theme';
import { Icon } from './Icon';

// In a browser Paper's Switch holds an input, which would be a second control inside the row.
export function SwitchTrack({ on }) {
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={styles.thumb}>{on && <Icon name="check" size={16} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colours.outline },
  on: { alignItems: 'flex-end', backgroundColor: colours.navy },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colours.card,
  },
});
