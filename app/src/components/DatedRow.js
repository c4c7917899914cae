import { localDay } from '#rules/dates.js';
import { useNavigation } from '@react-navigation/native';
import { useClub } from '../context/ClubContext';
import { dotted, timesOf } from '../utils/words';
import { DateTile } from './DateTile';
import { Row } from './Row';

/** A row that opens a session: its `id`, `title`, times and `venue`. Other props go to Row. */
export function DatedRow({ session, now, ...row }) {
  const navigation = useNavigation();
  const { timeZone } = useClub();
  const day = localDay(session.startsAt, timeZone);
  const today = localDay(now, timeZone);
  return (
    <Row
      left={<DateTile day={day} strong={day <= today && today <= localDay(session.endsAt, timeZone)} />}
      title={session.title}
      subtitle={dotted(timesOf(session, timeZone), session.venue)}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      {...row}
    />
  );
}
