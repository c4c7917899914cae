import { formatMoney } from '#rules/money.js';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useClub } from '../../../context/ClubContext';
import { useOnline } from '../../../utils/online';
import { counted, namesOf } from '../../../utils/words';

function noteOn({ placesLeft, price }, chosen, currency) {
  if (placesLeft === 0) return "It's full. We'll tell you if a place comes free.";
  if (chosen.length > placesLeft) {
    return `With ${counted(placesLeft, 'place')} left, ${namesOf(chosen.slice(placesLeft))} will join the waitlist.`;
  }
  if (price === 0 || chosen.length === 0) return null;
  return `${formatMoney(price * chosen.length, currency)} for ${counted(chosen.length, 'place')}. You choose how to pay next.`;
}

export function BookBar({ session, draft }) {
  const { currency } = useClub();
  const note = useOnline()
    ? noteOn(session, draft.chosen, currency)
    : "You can book when you're back online.";
  return (
    <>
      {draft.problem && (
        <Text centre role="alert" variant="label" colour="bad">
          {draft.problem}
        </Text>
      )}
      {note && (
        <Text centre variant="meta">
          {note}
        </Text>
      )}
      <Button needsNetwork label={session.placesLeft > 0 ? 'Book' : 'Join waitlist'} onPress={draft.book} />
    </>
  );
}
