import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { layout } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useLatestAnnouncements, useThread } from '../../services/threads';
import { space } from '../../theme';
import { dayAndTime } from '../../utils/words';
import { isUnread } from './thread/entries';
import { authorOf } from './words';

function Announcements({ items, now }) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { id, timeZone } = useClub();
  const thread = useThread(id).data;
  const open = () => navigation.navigate('Thread', { threadId: id });

  return (
    <Section
      title="Announcements"
      action={{ label: 'See all', spokenLabel: 'See all: Announcements', onPress: open }}
    >
      {items.map((message) => (
        <Card key={message.id} onPress={open}>
          <View style={styles.byline}>
            <IconTile icon="bullhorn-outline" tone="gold" size={36} />
            <View style={layout.fill}>
              <Text variant="cardTitle" numberOfLines={1}>
                {authorOf(message)}
              </Text>
              <Text variant="meta">{dayAndTime(message.sentAt, now, timeZone)}</Text>
            </View>
            {thread && isUnread(message, thread, user.id) && <Pill tone="gold" label="New" />}
          </View>
          <Text numberOfLines={3}>{message.body.replace(/\s+/g, ' ')}</Text>
        </Card>
      ))}
    </Section>
  );
}

/** For Home. It draws nothing until the club has one. */
export function LatestAnnouncements({ now }) {
  const { data: items = [] } = useLatestAnnouncements();
  return items.length > 0 && <Announcements items={items} now={now} />;
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
