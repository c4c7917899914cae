import { EmptyState } from '../../components/EmptyState';
import { SessionPills } from '../sessions/pills';
import { DatedRow } from './DatedRow';
import { SessionsSection } from './SessionsSection';

export function ComingUp({ sessions, now }) {
  return (
    <SessionsSection title="Coming up" filters={sessions.length > 0 && {}}>
      {sessions.map((session) => (
        <DatedRow key={session.id} session={session} now={now}>
          <SessionPills session={session} now={now} />
        </DatedRow>
      ))}
      {sessions.length === 0 && (
        <EmptyState
          compact
          icon="calendar-blank"
          title="Nothing on yet"
          message="The club's next sessions will appear here, ready to book."
        />
      )}
    </SessionsSection>
  );
}
