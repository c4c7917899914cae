import { formatShortDay, toLocal } from '#rules/dates.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { SessionPills } from '../../components/SessionPills';
import { Text } from '../../components/Text';
import { useClub } from '../../context/ClubContext';
import { colours, space } from '../../theme';
import { dotted } from '../../utils/words';
import { Price } from './Price';

export const SessionCard = memo(function SessionCard({ session, now }) {
  const navigation = useNavigation();
  const { timeZone } = useClub();
  const start = toLocal(session.startsAt, timeZone);
  const end = toLocal(session.endsAt, timeZone);
  const cancelled = session.status === 'cancelled';
  const colour = cancelled ? 'quiet' : 'navy';

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}>
      <View style={styles.times}>
        <Text variant="cardTitle" colour={colour} style={styles.figures}>
          {start.time}
        </Text>
        <Text variant="meta" style={styles.figures}>
          {end.time}
        </Text>
      </View>
      <View style={[styles.rule, session.familyStatus && styles.ours]} />
      <View style={styles.words}>
        <View style={[layout.wrap, styles.heading]}>
          <Text variant="cardTitle" colour={colour} style={[styles.title, cancelled && styles.struck]}>
            {session.title}
          </Text>
          {session.price > 0 && <Price of={session} />}
        </View>
        <Text colour="quiet">
          {dotted(session.venue, end.day !== start.day && `until ${formatShortDay(end.day)}`)}
        </Text>
        <SessionPills session={session} now={now} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  times: { alignItems: 'flex-end', gap: 3 },
  figures: { fontVariant: ['tabular-nums'] },
  rule: { width: 3, borderRadius: 2, backgroundColor: colours.divider },
  ours: { backgroundColor: colours.gold },
  words: { flex: 1, gap: 2 },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  title: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
});
