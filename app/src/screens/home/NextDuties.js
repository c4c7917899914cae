import { localDay } from '#rules/dates.js';
import { DatedRow } from '../../components/DatedRow';
import { Loaded } from '../../components/Loaded';
import { Pill, Pills } from '../../components/Pill';
import { ChangedPill } from '../../components/SessionPills';
import { useClub } from '../../context/ClubContext';
import { useSessions } from '../../services/sessions';
import { takeUp } from '../../utils/words';
import { SessionsSection } from './SessionsSection';

function Duties({ duties, now }) {
  if (duties.length === 0) return null;
  return (
    <SessionsSection title="You're coaching" filters={{ coaching: '1' }}>
      {duties.map((session) => (
        <DatedRow key={session.id} session={session} now={now}>
          <Pills>
            <Pill icon="account-multiple" label={takeUp(session)} />
            <ChangedPill status={session.status} />
          </Pills>
        </DatedRow>
      ))}
    </SessionsSection>
  );
}

/** Today's are not among them: each of those has a card of its own, with its register. */
export function NextDuties({ now }) {
  const { timeZone } = useClub();
  const isAfterToday = ({ startsAt }) => localDay(startsAt, timeZone) > localDay(now, timeZone);
  const query = useSessions({ coaching: true, goingAhead: true, limit: 3 });
  // Most of a committee coach nothing, so no room is kept for duties while they load.
  if (query.isPending) return null;
  return (
    <Loaded compact query={query}>
      {(duties) => <Duties duties={duties.filter(isAfterToday)} now={now} />}
    </Loaded>
  );
}
