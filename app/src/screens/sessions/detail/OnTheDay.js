import { localDay } from '#rules/dates.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useClub } from '../../../context/ClubContext';
import { takeUp } from '../../../utils/words';
import { TakeRegister } from '../../register/TakeRegister';

/** For whoever runs the session: who is booked, and the register, which stands out once its day has come. */
export function OnTheDay({ session, now }) {
  const navigation = useNavigation();
  const { timeZone } = useClub();
  const { id, can, status, startsAt } = session;
  if (!can.includes('register.take') || status === 'cancelled') return null;

  return (
    <Card>
      <Row
        bare
        icon="account-multiple-check-outline"
        title="Who is booked"
        subtitle={takeUp(session)}
        onPress={() => navigation.navigate('Attendees', { sessionId: id })}
      />
      <TakeRegister sessionId={id} quiet={localDay(startsAt, timeZone) > localDay(now, timeZone)} />
    </Card>
  );
}
