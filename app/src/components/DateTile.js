import { StyleSheet, View } from 'react-native';
import { formatShortDay } from '#rules/dates.js';
import { colours, radius } from '../theme';
import { Text } from './Text';

/** A leaf of a calendar for a `day` (YYYY-MM-DD), for the left of a Row. `strong` marks today's. */
export function DateTile({ day, strong }) {
  const words = formatShortDay(day);
  const [weekday, date, month] = words.split(' ');
  const fixed = { centre: true, allowFontScaling: false };
  return (
    <View accessible role="img" aria-label={words} style={[styles.tile, strong && styles.strong]}>
      <Text variant="pill" colour={strong ? 'gold' : 'navy'} style={styles.weekday} {...fixed}>
        {weekday}
      </Text>
      <Text variant="headline" colour={strong ? 'onNavy' : 'navy'} style={styles.date} {...fixed}>
        {date}
      </Text>
      <Text variant="pill" colour={strong ? 'quietOnNavy' : 'quiet'} {...fixed}>
        {month}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 50,
    paddingHorizontal: 2,
    paddingVertical: 5,
    borderRadius: radius.input,
    backgroundColor: colours.tint,
  },
  strong: { backgroundColor: colours.navy },
  weekday: { letterSpacing: 0.6, textTransform: 'uppercase' },
  date: { lineHeight: 20 },
});
