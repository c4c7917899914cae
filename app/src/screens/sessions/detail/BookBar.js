import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../utils/online';
import { counted, namesOf } from '../../../utils/words';

function noteOn({ placesLeft }, chosen, online) {
  if (!online) return "You can book when you're back online.";
  if (placesLeft === 0) return "It's full. We'll tell you if a place comes free.";
  if (chosen.length <= placesLeft) return null;
  return `With ${counted(placesLeft, 'place')} left, ${namesOf(chosen.slice(placesLeft))} will join the waitlist.`;
}

export function BookBar({ session, draft }) {
  const note = noteOn(session, draft.chosen, useOnline());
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
