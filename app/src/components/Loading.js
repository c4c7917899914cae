import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Card } from './Card';
import { layout } from './layout';
import { Padded } from './screenContext';
import { Spinner } from './Spinner';

/** The outline of the cards that are on their way: three, or one when `compact`. */
export function Loading({ compact }) {
  const padded = useContext(Padded);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[layout.column, padded ? styles.gaps : layout.padded]}
    >
      {(compact ? [1] : [1, 0.65, 0.3]).map((opacity) => (
        <Card key={opacity} style={[styles.card, { opacity }]}>
          <View style={styles.tile}>{opacity === 1 && <Spinner size={20} />}</View>
          <View style={styles.lines}>
            <View style={[styles.line, styles.long]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gaps: { gap: space.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: {
    justifyContent: 'center',
    width: space.control,
    height: space.control,
    borderRadius: radius.pill,
    backgroundColor: colours.tint,
  },
  lines: { flex: 1, gap: 10 },
  line: { width: '40%', height: 10, borderRadius: radius.round, backgroundColor: colours.tint },
  long: { width: '70%', height: 12, backgroundColor: colours.chip },
});
