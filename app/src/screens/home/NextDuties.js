import { Loaded } from '../../components/Loaded';
import { Pill } from '../../components/Pill';
import { useSessions } from '../../services/sessions';
import { ChangedPill, Pills } from '../sessions/pills';
import { takeUp } from '../sessions/words';
import { DatedRow } from './DatedRow';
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

export function NextDuties({ now }) {
  const query = useSessions({ coaching: true, goingAhead: true, limit: 3 });
  // Most of a committee coach nothing, so no room is kept for duties while they load.
  if (query.isPending) return null;
  return (
    <Loaded compact query={query}>
      {(duties) => <Duties duties={duties} now={now} />}
    </Loaded>
  );
}
