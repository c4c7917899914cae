import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Initials } from '../../components/Initials';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/Toggle';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useClubs } from '../../context/ClubContext';
import { useEnrolDependant } from '../../services/dependants';

export const isInClub = (child, club) => club.dependants.some(({ id }) => id === child.id);

/** A switch for each of my clubs, which puts the child in it or takes them out. */
export function DependantClubs({ child }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { clubs } = useClubs();
  const enrol = useEnrolDependant(child.id);

  async function move(club, isIn) {
    const question = {
      title: `Take ${child.name} out of ${club.name}?`,
      message: "Their bookings for the club's future sessions are cancelled, and the places go to others.",
      confirmLabel: 'Take out',
      danger: true,
    };
    if (!isIn && !(await confirm(question))) return;
    await enrol.mutateAsync({ clubId: club.id, isIn });
    snackbar(`${child.name} ${isIn ? 'is now in' : 'has left'} ${club.name}`, { tone: 'good' });
  }

  return (
    <Section title="Clubs" hint="You can book for them in the clubs that are switched on.">
      <Card rows>
        {clubs.map((club) => (
          <SwitchRow
            key={club.id}
            needsNetwork
            left={<Initials id={club.id} name={club.name} />}
            label={club.name}
            value={isInClub(child, club)}
            onChange={(isIn) => move(club, isIn)}
          />
        ))}
        <Row icon="key-outline" title="Join with a code" onPress={() => navigation.navigate('JoinClub')} />
      </Card>
    </Section>
  );
}
