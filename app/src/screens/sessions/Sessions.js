import { dayHeading, localDay, zoneNote } from '#rules/dates.js';
import { Banner } from '../../components/Banner';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { useClub } from '../../context/ClubContext';
import { useSessions } from '../../services/sessions';
import { useNow } from '../../utils/useNow';
import { SessionCard } from './SessionCard';
import { SessionFilters } from './SessionFilters';

// Enough cards to fill a tall phone. A club switch paints only after all of them have rendered.
const INITIAL_CARD_COUNT = 8;

const filtersOf = ({ category, mine, coaching, past } = {}) => ({ category, mine, coaching, past });

function whyFilteredOut({ category, mine, coaching, past }) {
  if (category) return { title: `Nothing in ${category}`, message: 'Try another category.' };
  if (past) return { title: 'No past sessions', message: 'Sessions move here once they have finished.' };
  if (mine) return { title: 'Nothing booked', message: 'Open a session to book a place on it.' };
  if (coaching)
    return { title: 'Nothing to coach', message: 'The committee chooses a coach for each session.' };
  return null;
}

export function Sessions({ navigation, route }) {
  const { can, timeZone } = useClub();
  const now = useNow();
  const filters = filtersOf(route.params);
  const sessions = useSessions(filters);
  const today = localDay(now, timeZone);
  const zone = zoneNote(now, timeZone) ?? zoneNote(sessions.data?.at(-1)?.startsAt ?? now, timeZone);

  const add = can.includes('session.create') && {
    label: 'New session',
    onPress: () => navigation.navigate('NewSession'),
  };
  const showAll = { label: "See what's on", onPress: () => navigation.setParams(filtersOf()) };
  const filteredOut = whyFilteredOut(filters);
  const nothingOn = {
    title: 'No sessions coming up',
    message: add ? 'Add one, and your members can book it.' : 'When the club adds one, you can book it here.',
    action: add && { ...add, label: 'Add a session' },
  };

  return (
    <Screen
      scroll={false}
      top={<SessionFilters filters={filters} onChange={navigation.setParams} />}
      fab={add}
    >
      <List
        key={JSON.stringify(filters)}
        query={sessions}
        initialNumToRender={INITIAL_CARD_COUNT}
        header={zone && <Banner icon="earth" message={`Times are in ${zone}.`} />}
        sectionOf={({ startsAt }) => dayHeading(localDay(startsAt, timeZone), today)}
        renderItem={(session) => <SessionCard session={session} now={now} />}
        empty={{ icon: 'calendar-blank', ...(filteredOut ? { ...filteredOut, action: showAll } : nothingOn) }}
      />
    </Screen>
  );
}
