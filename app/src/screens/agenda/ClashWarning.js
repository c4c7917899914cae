import { whoTakesPart } from '#rules/agenda.js';
import { formatShortDay, localDay } from '#rules/dates.js';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import { useClashes } from '../../services/agenda';
import { timesOf } from '../../utils/words';

const MOST_SHOWN = 3;

function describe(clash) {
  const { people, title, clubName, startsAt, timeZone } = clash;
  const when = `${formatShortDay(localDay(startsAt, timeZone))}, ${timesOf(clash, timeZone)}`;
  return `${whoTakesPart(people)}: ${title} at ${clubName}, ${when}`;
}

/** Says what else the family has on during a session, or with `everyWeek`, during the rest of its repeat too. */
export function ClashWarning({ sessionId, everyWeek }) {
  const { data } = useClashes(sessionId);
  const clashes = data?.items.filter(({ laterWeek }) => everyWeek || !laterWeek) ?? [];
  if (clashes.length === 0) return null;

  return (
    <Banner tone="waiting" title="This clashes with your other plans">
      {clashes.slice(0, MOST_SHOWN).map((clash) => (
        <Text key={clash.sessionId}>{describe(clash)}</Text>
      ))}
      {clashes.length > MOST_SHOWN && <Text>And {clashes.length - MOST_SHOWN} more.</Text>}
      <Text variant="meta">You can still book. Only you see this.</Text>
    </Banner>
  );
}
