import { dayHeading, localDay } from '#rules/dates.js';
import { formatPrice } from '#rules/money.js';
import { isOpen } from '#rules/places.js';
import { StyleSheet, View } from 'react-native';
import { Hero } from '../../../components/Hero';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Text } from '../../../components/Text';
import { useClub } from '../../../context/ClubContext';
import { space } from '../../../theme';
import { counted, dotted, timesOf } from '../../../utils/words';

function Line({ icon, words }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} colour="gold" />
      <Text variant="label" colour="onNavy" style={layout.fill}>
        {words}
      </Text>
    </View>
  );
}

export function SessionHero({ session, now }) {
  const { timeZone, currency } = useClub();
  const day = dayHeading(localDay(session.startsAt, timeZone), localDay(now, timeZone));
  const places = isOpen(session, now) && `${counted(session.placesLeft, 'place')} left`;

  return (
    <Hero eyebrow={session.category} title={session.title}>
      <View style={styles.lines}>
        <Line icon="calendar-clock-outline" words={dotted(day, timesOf(session, timeZone))} />
        <Line icon="map-marker-outline" words={session.venue} />
        <Line icon="ticket-outline" words={dotted(formatPrice(session.price, currency), places)} />
      </View>
    </Hero>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', gap: 10 },
});
