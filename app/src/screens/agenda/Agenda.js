import { dayHeading, localDay } from '#rules/dates.js';
import { Card } from '../../components/Card';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useAgenda } from '../../services/agenda';
import { useNow } from '../../utils/useNow';
import { AgendaCard } from './AgendaCard';

export function Agenda({ navigation }) {
  const now = useNow();
  const feedRow = (
    <Card rows>
      <Row
        icon="calendar-sync-outline"
        tone="gold"
        title="Add to my calendar"
        subtitle="It keeps up when a session moves"
        onPress={() => navigation.navigate('CalendarFeed')}
      />
    </Card>
  );

  return (
    <Screen scroll={false}>
      <List
        query={useAgenda()}
        header={feedRow}
        keyOf={(entry) => entry.sessionId}
        sectionOf={({ startsAt, timeZone }) =>
          dayHeading(localDay(startsAt, timeZone), localDay(now, timeZone))
        }
        renderItem={(entry) => <AgendaCard entry={entry} />}
        empty={{
          icon: 'calendar-heart',
          title: 'Nothing booked yet',
          message:
            "Book a session in any of your clubs. Your family's bookings and your coaching all show here.",
        }}
      />
    </Screen>
  );
}
