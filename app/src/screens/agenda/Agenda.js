import { dayHeading, localDay } from '#rules/dates.js';
import { useLayoutEffect } from 'react';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useAgenda } from '../../services/agenda';
import { useNow } from '../../utils/useNow';
import { AgendaCard } from './AgendaCard';

function useFeedButton(navigation) {
  useLayoutEffect(() => {
    const headerRight = () => (
      <Button
        small
        kind="header"
        icon="calendar-plus"
        label="Calendar"
        spokenLabel="Add to my calendar"
        onPress={() => navigation.navigate('CalendarFeed')}
      />
    );
    navigation.setOptions({ headerRight });
  }, [navigation]);
}

export function Agenda({ navigation }) {
  const now = useNow();
  useFeedButton(navigation);

  return (
    <Screen scroll={false}>
      <List
        query={useAgenda()}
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
