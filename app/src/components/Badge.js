import { StyleSheet, View } from 'react-native';
import { Badge as PaperBadge } from 'react-native-paper';
import { colours, radius } from '../theme';

/** A `count`, or a `dot`, in red or `gold`. It draws nothing at zero. */
export function Badge({ count, dot, gold, style }) {
  if (!dot && !count) return null;
  const fill = { backgroundColor: gold ? colours.gold : colours.bad };
  return (
    <View
      accessible
      role="img"
      aria-label={dot ? 'Unread' : `${count} unread`}
      style={[dot && [styles.dot, fill], style]}
    >
      {!dot && (
        <PaperBadge size={22} maxFontSizeMultiplier={1.3} style={[styles.count, fill, gold && styles.onGold]}>
          {count > 99 ? '99+' : count}
        </PaperBadge>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    height: 'auto',
    lineHeight: 22,
    borderRadius: radius.round,
    paddingHorizontal: 6,
    fontWeight: '700',
  },
  onGold: { color: colours.navy },
  dot: { width: 10, height: 10, borderRadius: radius.round },
});
