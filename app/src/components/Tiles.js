import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Badge } from './Badge';
import { Card } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useWide } from './useWide';

/**
 * A grid of `tiles`, each `{ label, says, icon, count, onPress }`, where `count` is how many things wait
 * there. It has two columns, three on a wide screen, and one when text is large.
 */
export function Tiles({ tiles }) {
  const { fontScale } = useWindowDimensions();
  const columns = (useWide() ? 3 : 2) - (fontScale > 1.3 ? 1 : 0);
  // A tile alone on its line lies across it, so that it leaves no hole.
  const isAlone = (index) => columns === 1 || (index === tiles.length - 1 && index % columns === 0);
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, says, icon, count, onPress }, index) => (
        <View key={label} style={[styles.cell, { width: `${isAlone(index) ? 100 : 100 / columns}%` }]}>
          <Card onPress={() => onPress()} style={[layout.grow, isAlone(index) && styles.across]}>
            <View style={styles.disc}>
              <Icon name={icon} colour="gold" />
            </View>
            <View style={styles.words}>
              <Text variant="cardTitle">{label}</Text>
              {says ? <Text variant="meta">{says}</Text> : null}
            </View>
            <Badge count={count} label={`${count} waiting`} style={!isAlone(index) && styles.badge} />
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -5 },
  cell: { padding: 5 },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  disc: {
    alignSelf: 'flex-start',
    padding: 10,
    borderRadius: radius.round,
    backgroundColor: colours.navy,
  },
  badge: { position: 'absolute', top: space.card, right: space.card },
});
