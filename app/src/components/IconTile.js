import { StyleSheet, View } from 'react-native';
import { tones } from '../theme';
import { Icon } from './Icon';

/** An icon on a tinted square. */
export function IconTile({ icon, tone = 'info', size = 40 }) {
  const { colour, fill } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size / 4, backgroundColor: fill }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} colour={colour} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
