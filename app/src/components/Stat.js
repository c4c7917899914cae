import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, shadows, space, tones } from '../theme';
import { Text } from './Text';

/** A figure over its `label`. `tone` colours the figure. `onNavy` suits a Hero. */
export function Stat({ value, label, tone = 'info', onNavy, style }) {
  return (
    <View accessible style={[styles.stat, onNavy ? styles.onNavy : styles.onPage, style]}>
      <Text variant="title" colour={onNavy ? 'gold' : tones[tone].colour}>
        {value}
      </Text>
      <Text variant="meta" colour={onNavy ? 'quietOnNavy' : 'quiet'}>
        {label}
      </Text>
    </View>
  );
}

/** Stats side by side. They wrap when they do not fit. */
export function Stats({ style, children }) {
  const stats = Children.toArray(children);
  const share = { minWidth: `${Math.floor(100 / stats.length) - 3}%` };
  return (
    <View style={[styles.stats, style]}>
      {stats.map((stat) => (
        <View key={stat.key} style={[styles.cell, share]}>
          {stat}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  stat: {
    flexGrow: 1,
    paddingHorizontal: space.card,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  onPage: { backgroundColor: colours.card, ...shadows.card },
  onNavy: { backgroundColor: colours.night },
});
