import { whoTakesPart } from '#rules/agenda.js';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useClashes } from '../../services/agenda';
import { dayAndTimesOf } from '../../utils/words';

const MOST_SHOWN = 3;

function Clash({ clash }) {
  const { people, title, clubName, timeZone } = clash;
  return (
    <View>
      <Text variant="label">{`${whoTakesPart(people)}: ${title} at ${clubName}`}</Text>
      <Text>{dayAndTimesOf(clash, timeZone)}</Text>
    </View>
  );
}

/** Says what else the family has on during a session, or with `everyWeek`, during the rest of its repeat too. */
export function ClashWarning({ sessionId, everyWeek, beforeBooking }) {
  const { data } = useClashes(sessionId);
  const clashes = data?.items.filter(({ laterWeek }) => everyWeek || !laterWeek) ?? [];
  if (clashes.length === 0) return null;

  return (
    <Banner tone="waiting" title="This clashes with your other plans">
      {clashes.slice(0, MOST_SHOWN).map((clash) => (
        <Clash key={clash.sessionId} clash={clash} />
      ))}
      {clashes.length > MOST_SHOWN && <Text>And {clashes.length - MOST_SHOWN} more.</Text>}
      <Text variant="meta">{beforeBooking && 'You can still book. '}Only you see this.</Text>
    </Banner>
  );
}
