import { DatedRow } from '../../components/DatedRow';
import { EmptyState } from '../../components/EmptyState';
import { SessionPills } from '../../components/SessionPills';
import { useAccount } from '../../context/AccountContext';
import { Price } from '../sessions/Price';
import { SessionsSection } from './SessionsSection';

const SHOWN = 3;

/** The club's next sessions, apart from those that the family has booked or that I coach. */
export function ComingUp({ sessions, now }) {
  const { user } = useAccount();
  if (sessions.length === 0) {
    return (
      <SessionsSection title="Coming up">
        <EmptyState
          compact
          icon="calendar-blank"
          title="Nothing on yet"
          message="New sessions appear here, ready to book."
        />
      </SessionsSection>
    );
  }

  const others = sessions.filter(({ familyStatus, coachId }) => !familyStatus && coachId !== user.id);
  if (others.length === 0) return null;
  return (
    <SessionsSection title={others.length < sessions.length ? 'Also coming up' : 'Coming up'} filters={{}}>
      {others.slice(0, SHOWN).map((session) => (
        <DatedRow
          key={session.id}
          session={session}
          now={now}
          right={session.price > 0 && <Price of={session} />}
        >
          <SessionPills session={session} now={now} />
        </DatedRow>
      ))}
    </SessionsSection>
  );
}
