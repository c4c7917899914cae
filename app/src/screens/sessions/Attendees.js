import { hasEnded, isOpen } from '#rules/places.js';
import { useState } from 'react';
import { Hero } from '../../components/Hero';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { MemberSearchSheet } from '../../components/MemberSearchSheet';
import { Screen } from '../../components/Screen';
import { useSnackbar } from '../../components/useSnackbar';
import { useClub } from '../../context/ClubContext';
import { useAttendees, useBook } from '../../services/bookings';
import { purchaseFor } from '../../services/payments';
import { useSession } from '../../services/sessions';
import { useNow } from '../../utils/useNow';
import { dayAndTimesOf, takeUp } from '../../utils/words';
import { useAskToRecord } from '../money/useAskToRecord';
import { BookingRow } from './BookingRow';
import { useAskToCancel } from './useAskToCancel';

const OUTCOMES = {
  confirmed: 'is booked',
  pending_payment: 'has a place held while it is paid for',
  waitlisted: 'is on the waitlist',
};

function BookSomeoneOn({ session, bookings, onClose }) {
  const snackbar = useSnackbar();
  const { mutateAsync } = useBook(session.id);

  async function book({ personRef, name }) {
    const { items } = await mutateAsync({ personRefs: [personRef] });
    snackbar(`${name} ${OUTCOMES[items[0].status]}`, { tone: 'good' });
  }

  const added = new Set(bookings.map(({ personRef }) => personRef));
  return (
    <MemberSearchSheet needsNetwork title="Book someone on" added={added} onPick={book} onClose={onClose} />
  );
}

function RecordButton({ session, booking: { personRef, name, status, price } }) {
  const { can } = useClub();
  const askToRecord = useAskToRecord();
  if (status !== 'pending_payment' || !can.includes('payment.manage')) return null;
  const purchase = purchaseFor({ sessionId: session.id, personRef });
  const record = () => askToRecord({ ...purchase, itemName: session.title, personName: name, amount: price });
  return (
    <IconButton needsNetwork icon="cash-check" label={`Record a payment for ${name}`} onPress={record} />
  );
}

function AttendeeList({ session }) {
  const { timeZone } = useClub();
  const now = useNow();
  const attendees = useAttendees(session.id);
  const askToCancel = useAskToCancel();
  const [searching, setSearching] = useState(false);

  const manages = session.can.includes('booking.manage') && !hasEnded(session, now);
  const add = manages &&
    isOpen(session, now) && {
      label: 'Book someone on',
      icon: 'account-plus',
      onPress: () => setSearching(true),
    };
  const when = dayAndTimesOf(session, timeZone);
  const actionsFor = (booking) => (
    <>
      <RecordButton session={session} booking={booking} />
      <IconButton
        needsNetwork
        icon="close"
        colour="quiet"
        label={`Cancel booking for ${booking.name}`}
        onPress={() => askToCancel(booking)}
      />
    </>
  );

  return (
    <Screen scroll={false} fab={add}>
      <List
        rows
        query={attendees}
        header={<Hero card eyebrow={when} title={session.title} subtitle={takeUp(session)} />}
        sectionOf={({ status }) => (status === 'waitlisted' ? 'Waiting' : 'Booked')}
        renderItem={(booking) => <BookingRow booking={booking} action={manages && actionsFor(booking)} />}
        empty={{
          icon: 'account-group',
          title: 'Nobody has booked',
          message: 'People appear here as they book.',
        }}
      />
      {searching && (
        <BookSomeoneOn
          session={session}
          bookings={attendees.data ?? []}
          onClose={() => setSearching(false)}
        />
      )}
    </Screen>
  );
}

export function Attendees({ route }) {
  return (
    <Loaded query={useSession(route.params.sessionId)}>
      {(session) => <AttendeeList session={session} />}
    </Loaded>
  );
}
