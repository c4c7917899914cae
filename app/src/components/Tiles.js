import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useWide } from './useWide';

/** A grid of `tiles`, each `{ label, says, icon, onPress }`. It has two columns, or one when text is large. */
export function Tiles({ tiles }) {
  const { fontScale } = useWindowDimensions();
  const wide = useWide();
  const columns = fontScale > 1.3 && !wide ? 1 : 2;
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, says, icon, onPress }) => (
        <View key={label} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Card onPress={() => onPress()} style={[layout.grow, (wide || columns === 1) && styles.across]}>
            <View style={styles.disc}>
              <Icon name={icon} colour="gold" />
            </View>
            <View style={styles.words}>
              <Text variant="cardTitle">{label}</Text>
              {says ? <Text variant="meta">{says}</Text> : null}
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { flexGrow: 1, padding: 5 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  disc: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radius.round,
    backgroundColor: colours.navy,
  },
});
