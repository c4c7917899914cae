import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../theme';
import { Text } from './Text';

/** A figure over its `label`, for a Hero. */
export function Stat({ value, label }) {
  return (
    <View accessible style={styles.stat}>
      <Text variant="title" colour="gold">
        {value}
      </Text>
      <Text variant="meta" colour="quietOnNavy">
        {label}
      </Text>
    </View>
  );
}

/** Stats side by side. They wrap when they do not fit. */
export function Stats({ children }) {
  const stats = Children.toArray(children);
  const share = { minWidth: `${Math.floor(100 / stats.length) - 3}%` };
  return (
    <View style={styles.stats}>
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
    backgroundColor: colours.night,
  },
});
