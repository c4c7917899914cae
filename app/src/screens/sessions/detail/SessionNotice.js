import { hasEnded, hasStarted } from '#rules/places.js';
import { Banner } from '../../../components/Banner';

export function SessionNotice({ session, now }) {
  const { kind, status } = session;
  if (status === 'cancelled') {
    return (
      <Banner tone="bad" title={`This ${kind} is cancelled`} message="Its bookings are cancelled too." />
    );
  }
  if (hasEnded(session, now)) return <Banner icon="history" message={`This ${kind} has finished.`} />;
  if (hasStarted(session, now)) return <Banner message={`This ${kind} has started, so booking is closed.`} />;
  if (status !== 'changed') return null;
  return (
    <Banner tone="waiting" icon="update" message="The time or venue has changed. Check the details above." />
  );
}
