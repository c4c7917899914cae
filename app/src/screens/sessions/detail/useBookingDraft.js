import { isOpen } from '#rules/places.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useAccount } from '../../../context/AccountContext';
import { useBook } from '../../../services/bookings';
import { purchaseFor } from '../../../services/payments';

/** Where only one of the family takes part in the club, a booking is surely for them. */
function obviousChoice(family) {
  const takingPart = family.length === 1 ? family : family.filter(({ guardianOnly }) => !guardianOnly);
  return takingPart.length === 1 ? [takingPart[0].personRef] : [];
}

/** A guardian who only brings children comes after them. */
const stillToBook = (family) =>
  family.filter(({ booking }) => !booking).sort((a, b) => a.guardianOnly - b.guardianOnly);

/**
 * The booking that is being put together on Session Detail: the `candidates` who could be booked, those
 * `chosen`, and, once `book` has succeeded, the bookings it `made`. A held place leads to Checkout instead.
 */
export function useBookingDraft(session, now) {
  const navigation = useNavigation();
  const { user } = useAccount();
  const { mutateAsync } = useBook(session.id);
  const [ownTicks, setOwnTicks] = useState(null);
  const [everyWeek, setEveryWeek] = useState(false);
  const [problem, setProblem] = useState(null);
  const [made, setMade] = useState(null);

  const coaches = session.coachId === user.id;
  const ticked = ownTicks ?? (coaches ? [] : obviousChoice(session.family));
  const candidates = isOpen(session, now) ? stillToBook(session.family) : [];
  // Neither the session's coach nor a family that has a booking came here to book.
  const isExpected = !coaches && candidates.length === session.family.length;
  // In the order they were ticked, which decides who gets the last place.
  const chosen = ticked.flatMap((id) => candidates.filter(({ personRef }) => personRef === id));
  const canRepeat = session.price === 0 && session.laterRepeats > 0;

  function choose(personRef, on) {
    const others = ticked.filter((id) => id !== personRef);
    setOwnTicks(on ? [...others, personRef] : others);
    setProblem(null);
  }

  async function book() {
    if (chosen.length === 0) return setProblem('Tick who the booking is for');
    const personRefs = chosen.map(({ personRef }) => personRef);
    const { items } = await mutateAsync({ personRefs, restOfRepeat: canRepeat && everyWeek });
    setOwnTicks(null);
    setEveryWeek(false);
    const held = items.find(({ status }) => status === 'pending_payment');
    if (held) navigation.navigate('Checkout', purchaseFor(held));
    else setMade(items);
  }

  return {
    candidates,
    chosen,
    choose,
    canRepeat,
    everyWeek,
    setEveryWeek,
    problem,
    book,
    made,
    dismiss: () => setMade(null),
    isExpected,
    isOffered: isExpected || chosen.length > 0,
  };
}
