import { useNavigation } from '@react-navigation/native';
import { DatedRow } from '../../components/DatedRow';
import { Pill, Pills } from '../../components/Pill';
import { Row } from '../../components/Row';
import { BookingPill, ChangedPill } from '../../components/SessionPills';
import { useClub } from '../../context/ClubContext';
import { SessionsSection } from './SessionsSection';

export function NextBookings({ bookings, now }) {
  const navigation = useNavigation();
  const { dependants } = useClub();

  return (
    <SessionsSection title="Your next bookings" filters={bookings.length > 0 && { mine: '1' }}>
      {bookings.map((booking) => (
        <DatedRow key={booking.id} session={{ ...booking, id: booking.sessionId }} now={now}>
          <Pills>
            {dependants.length > 0 && <Pill icon="account" label={booking.name} />}
            <BookingPill booking={booking} />
            <ChangedPill status={booking.sessionStatus} />
          </Pills>
        </DatedRow>
      ))}
      {bookings.length === 0 && (
        <Row
          icon="ticket-outline"
          tone="gold"
          title="Nothing booked yet"
          subtitle="Find a session, and book a place"
          onPress={() => navigation.navigate('Sessions', {})}
        />
      )}
    </SessionsSection>
  );
}
