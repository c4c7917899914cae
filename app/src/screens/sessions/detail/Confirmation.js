import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Sheet } from '../../../components/Sheet';
import { usePushOffer } from '../../../components/usePushOffer';
import { useClub } from '../../../context/ClubContext';
import { purchaseFor } from '../../../services/payments';
import { colours } from '../../../theme';
import { counted, dayAndTimesOf } from '../../../utils/words';
import { BookingRow } from '../BookingRow';

// The first that fits any of the bookings speaks for them all.
const OUTCOMES = [
  { status: 'confirmed', icon: 'check-bold', title: 'Booking confirmed' },
  {
    status: 'waitlisted',
    icon: 'timer-sand',
    title: 'Added to the waitlist',
    next: "We'll tell you if a place comes free.",
  },
];

function LaterWeeks({ bookings }) {
  if (bookings.length === 0) return null;
  const weeksOf = (some) => new Set(some.map(({ sessionId }) => sessionId)).size;
  const full = weeksOf(bookings.filter(({ status }) => status === 'waitlisted'));
  return (
    <Banner
      icon="repeat"
      tone={full ? 'waiting' : 'good'}
      title={`${counted(weeksOf(bookings), 'later week')} added`}
      message={full > 0 && `On the waitlist for ${full} of them.`}
    />
  );
}

/** What came of pressing Book. */
export function Confirmation({ session, bookings, onClose }) {
  const navigation = useNavigation();
  const { timeZone } = useClub();
  const offerPushes = usePushOffer();
  const here = bookings.filter(({ sessionId }) => sessionId === session.id);
  // A place in a later week must not read as a place in this one.
  const nearest = here.length > 0 ? here : bookings;
  const { icon, title, next } = OUTCOMES.find((outcome) =>
    nearest.some(({ status }) => status === outcome.status),
  );
  const when = dayAndTimesOf(session, timeZone);

  function close() {
    onClose();
    offerPushes();
  }

  function chooseHowToPay() {
    onClose();
    navigation.navigate('Checkout', purchaseFor(nearest[0]));
  }

  return (
    <Sheet visible title={title} onClose={close} footer={<Button label="Done" onPress={close} />}>
      <EmptyState compact icon={icon} title={session.title} message={`${when}\n${session.venue}`} />
      <Card rows style={styles.people}>
        {here.map((booking) => (
          <BookingRow key={booking.id} booking={booking} />
        ))}
      </Card>
      <LaterWeeks bookings={bookings.filter((booking) => !here.includes(booking))} />
      {next && (
        <Banner
          message={next}
          action={nearest[0].price > 0 && { label: 'Choose how to pay', onPress: chooseHowToPay }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  people: { borderWidth: 1, borderColor: colours.divider },
});
