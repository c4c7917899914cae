import { hasEnded, hasStarted } from '#rules/places.js';
import { counted } from '../utils/words';
import { MARK_LOOKS } from './markLooks';
import { Pill, Pills } from './Pill';

const FEW_PLACES = 3;

const BOOKING_LOOKS = {
  confirmed: { label: 'Confirmed', tone: 'good', icon: 'check' },
  pending_payment: { label: 'Awaiting payment', tone: 'waiting', icon: 'clock-outline' },
  waitlisted: { label: 'On the waitlist', tone: 'waiting', icon: 'timer-sand' },
};

export function BookingPill({ booking: { status, position } }) {
  const look = BOOKING_LOOKS[status];
  return <Pill {...look} label={position ? `No. ${position} on the waitlist` : look.label} />;
}

export function ChangedPill({ status }) {
  return status === 'changed' ? <Pill label="Changed" tone="waiting" icon="update" /> : null;
}

function availability(session, now) {
  const { status, placesLeft } = session;
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'bad' };
  if (hasEnded(session, now)) return { label: 'Finished', tone: 'quiet' };
  if (hasStarted(session, now)) return { label: 'On now', tone: 'gold' };
  const label = `${counted(placesLeft, 'place')} left`;
  if (placesLeft === 0) return { label, tone: 'bad' };
  return { label, tone: placesLeft <= FEW_PLACES ? 'waiting' : 'info' };
}

/** How a listed session stands: its places, the family's booking, and any change. */
export function SessionPills({ session, now }) {
  return (
    <Pills>
      <Pill {...availability(session, now)} />
      {session.familyStatus && !session.familyMarks?.length && (
        <BookingPill booking={{ status: session.familyStatus }} />
      )}
      {session.familyMarks?.map(({ personRef, name, mark }) => (
        <Pill key={personRef} {...MARK_LOOKS[mark]} label={`${name}: ${mark}`} />
      ))}
      <ChangedPill status={session.status} />
      {session.kind === 'event' && <Pill label="Event" tone="gold" icon="star" />}
    </Pills>
  );
}
