import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { layout } from '../../components/layout';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useClub } from '../../context/ClubContext';
import { useBlocks, useReports } from '../../services/moderation';
import { NEXT_SESSIONS, useSessions } from '../../services/sessions';
import { useThreads } from '../../services/threads';
import { useNow } from '../../utils/useNow';
import { counted } from '../../utils/words';
import { Reconnecting } from './Reconnecting';
import { ThreadRow } from './ThreadRow';

const MOST_SUGGESTED = 3;

const FILTERS = [
  { value: false, label: 'All' },
  { value: true, label: 'Unread' },
];

function useOpenReportCount() {
  const mayReview = useClub().can.includes('report.review');
  const { data = [] } = useReports({}, { enabled: mayReview });
  return mayReview ? data.length : 0;
}

function OpenReports({ count }) {
  const navigation = useNavigation();
  const title = `${counted(count, 'report')} to look at`;
  return (
    <Card rows>
      <Row icon="flag-outline" tone="waiting" title={title} onPress={() => navigation.navigate('Reports')} />
    </Card>
  );
}

function Filters({ unread, onChange }) {
  const navigation = useNavigation();
  const { data: blocked = [] } = useBlocks();
  return (
    <View style={layout.wrap}>
      <View style={layout.fill}>
        <Chips wrap label="Show" options={FILTERS} value={unread} onChange={onChange} />
      </View>
      {blocked.length > 0 && (
        <Button small kind="text" label="Blocked" onPress={() => navigation.navigate('BlockedPeople')} />
      )}
    </View>
  );
}

/** The next few sessions that nobody has written about. */
function QuietThreads({ listed, now }) {
  const quiet = (useSessions(NEXT_SESSIONS.params).data ?? [])
    .filter(({ threadId }) => !listed.some(({ id }) => id === threadId))
    .slice(0, MOST_SUGGESTED);

  if (quiet.length === 0) {
    return (
      <Text colour="quiet" centre>
        Every session and event has a thread of its own.
      </Text>
    );
  }
  return (
    <Section title="Start a conversation">
      <Card rows>
        {quiet.map(({ threadId: id, kind, title, startsAt }) => (
          <ThreadRow key={id} thread={{ id, kind, title, startsAt }} now={now} />
        ))}
      </Card>
    </Section>
  );
}

export function Chat({ navigation }) {
  const { can } = useClub();
  const now = useNow();
  const [unread, setUnread] = useState(false);
  const threads = useThreads(unread ? { unread } : {});
  const reports = useOpenReportCount();
  const announce = {
    icon: 'bullhorn-outline',
    label: 'Post an announcement',
    onPress: () => navigation.navigate('PostAnnouncement'),
  };

  return (
    <Screen
      scroll={false}
      top={<Filters unread={unread} onChange={setUnread} />}
      fab={can.includes('announcement.post') && announce}
    >
      <List
        rows
        query={threads}
        renderItem={(thread) => <ThreadRow thread={thread} now={now} />}
        header={reports > 0 && <OpenReports count={reports} />}
        footer={!unread && !threads.hasNextPage && <QuietThreads listed={threads.data} now={now} />}
        empty={{
          icon: 'check-all',
          title: "You're all caught up",
          message:
            'New announcements show here, and messages about sessions that you book, coach or write in.',
          action: { label: 'Show all threads', onPress: () => setUnread(false) },
        }}
      />
      <Reconnecting />
    </Screen>
  );
}
