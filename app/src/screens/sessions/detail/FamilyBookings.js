import { hasStarted } from '#rules/places.js';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { layout } from '../../../components/layout';
import { Section } from '../../../components/Section';
import { PayForBooking } from '../../money/PayForBooking';
import { BookingRow } from '../BookingRow';
import { useAskToCancel } from '../useAskToCancel';

function BookingActions({ booking }) {
  const askToCancel = useAskToCancel();
  return (
    <View style={[layout.wrap, styles.actions]}>
      <PayForBooking booking={booking} />
      <Button
        small
        needsNetwork
        kind="danger"
        label="Cancel booking"
        spokenLabel={`Cancel booking for ${booking.name}`}
        onPress={() => askToCancel(booking)}
      />
    </View>
  );
}

export function FamilyBookings({ session, now }) {
  const bookings = session.family.flatMap(({ booking }) => booking ?? []);
  if (bookings.length === 0) return null;
  return (
    <Section title={bookings.length === 1 ? 'Your booking' : 'Your bookings'}>
      <Card rows>
        {bookings.map((booking) => (
          <BookingRow
            key={booking.id}
            booking={booking}
            action={!hasStarted(session, now) && <BookingActions booking={booking} />}
          />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1, justifyContent: 'flex-end' },
});
