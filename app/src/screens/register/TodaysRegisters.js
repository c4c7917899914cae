import { localDay } from '#rules/dates.js';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useConnection } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useKeptRegisters } from '../../services/registers';
import { useOnline } from '../../utils/online';
import { counted } from '../../utils/words';
import { KeptRegister } from './KeptRegister';
import { RegisterCard } from './TakeRegister';

/** For Home: today's duties, any register with a mark for me to check, and with no signal, a way to the rest. */
export function TodaysRegisters({ now }) {
  const navigation = useNavigation();
  const { userId } = useConnection();
  const { timeZone } = useClub();
  const online = useOnline();
  const { data: kept = [] } = useKeptRegisters();

  const dayOf = (instant) => localDay(instant, timeZone);
  const isDuty = ({ coachId, startsAt, endsAt }) =>
    coachId === userId && dayOf(startsAt) <= dayOf(now) && dayOf(endsAt) >= dayOf(now);
  const duties = kept.filter(isDuty);
  const toCheck = kept.filter((register) => register.disputed > 0 && !isDuty(register));
  const seeAll = () => navigation.navigate('Registers');
  const seeSession = (sessionId) => () => navigation.navigate('SessionDetail', { sessionId });

  return (
    <>
      {duties.length > 0 && (
        <Section
          title={duties.length === 1 ? "Today's register" : "Today's registers"}
          action={{ label: 'See all', spokenLabel: 'See all registers', onPress: seeAll }}
        >
          {duties.map((register) => (
            <RegisterCard key={register.id} sessionId={register.id} onPress={seeSession(register.id)} />
          ))}
        </Section>
      )}
      {toCheck.length > 0 && (
        <Section title="Registers to check">
          <Card rows>
            {toCheck.map((register) => (
              <KeptRegister key={register.id} register={register} now={now} />
            ))}
          </Card>
        </Section>
      )}
      {!online && duties.length === 0 && kept.length > 0 && (
        <Card rows>
          <Row
            icon="clipboard-check-outline"
            title="Registers"
            subtitle={`${counted(kept.length, 'register')} ready to take offline`}
            onPress={seeAll}
          />
        </Card>
      )}
    </>
  );
}
