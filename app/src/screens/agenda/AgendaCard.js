import { whoTakesPart } from '#rules/agenda.js';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Initials } from '../../components/Initials';
import { layout } from '../../components/layout';
import { Pill, Pills } from '../../components/Pill';
import { ChangedPill } from '../../components/SessionPills';
import { Text } from '../../components/Text';
import { useOpen } from '../../navigation/useOpen';
import { radius, space, tones } from '../../theme';
import { dotted, timesOf } from '../../utils/words';

const PART_LOOKS = {
  confirmed: { tone: 'good', icon: 'check' },
  coaching: { tone: 'gold', icon: 'whistle-outline' },
  pending_payment: { tone: 'waiting', icon: 'clock-outline' },
  waitlisted: { tone: 'waiting', icon: 'timer-sand' },
};

function Clash({ title, clubName }) {
  return (
    <View style={styles.clash}>
      <Icon name="alert-outline" size={18} colour={tones.waiting.colour} />
      <Text variant="label" colour={tones.waiting.colour} style={layout.fill}>
        Clashes with {title} at {clubName}
      </Text>
    </View>
  );
}

export function AgendaCard({ entry }) {
  const open = useOpen();
  const { clubId, sessionId, clubName } = entry;

  return (
    <Card onPress={() => open('SessionDetail', { clubId, sessionId })}>
      <View style={styles.top}>
        <Initials id={clubId} name={clubName} />
        <View style={styles.words}>
          <Text variant="meta">{clubName}</Text>
          <Text variant="cardTitle">{entry.title}</Text>
          <Text colour="quiet">{dotted(timesOf(entry, entry.timeZone), entry.venue)}</Text>
          <Pills>
            {entry.people.map((person) => (
              <Pill
                key={person.personRef + person.status}
                label={whoTakesPart([person])}
                {...PART_LOOKS[person.status]}
              />
            ))}
            <ChangedPill status={entry.status} />
          </Pills>
        </View>
      </View>
      {entry.clashes.map((clash) => (
        <Clash key={clash.sessionId} {...clash} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
  clash: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.input,
    backgroundColor: tones.waiting.fill,
  },
});
