import { useState } from 'react';
import { Initials } from '../../components/Initials';
import { List } from '../../components/List';
import { Pill, Pills } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useClubs } from '../../context/ClubContext';
import { useAddDependant, useDependants } from '../../services/dependants';
import { ageAndBirthday } from '../../utils/ages';
import { isInClub } from './DependantClubs';
import { DependantSheet } from './DependantSheet';

function DependantRow({ child, onPress }) {
  const clubs = useClubs().clubs.filter((club) => isInClub(child, club));
  return (
    <Row
      left={<Initials round id={child.id} name={child.name} size={48} />}
      title={child.name}
      subtitle={ageAndBirthday(child)}
      onPress={onPress}
    >
      <Pills>
        {clubs.map((club) => (
          <Pill key={club.id} label={club.name} />
        ))}
        {clubs.length === 0 && <Pill tone="waiting" label="Not in a club yet" />}
      </Pills>
    </Row>
  );
}

export function Dependants({ navigation }) {
  const dependants = useDependants();
  const addDependant = useAddDependant();
  const [adding, setAdding] = useState(false);
  const add = { label: 'Add a child', onPress: () => setAdding(true) };
  const show = ({ id }) => navigation.navigate('Dependant', { dependantId: id });
  const hasAny = dependants.data?.length > 0;

  return (
    <Screen scroll={false} fab={hasAny && add}>
      <List
        rows
        query={dependants}
        renderItem={(child) => <DependantRow child={child} onPress={() => show(child)} />}
        footer={
          hasAny && (
            <Text variant="meta" centre>
              A club sees only the children you put in it.
            </Text>
          )
        }
        empty={{
          icon: 'human-male-child',
          title: 'No dependants yet',
          message: 'Add your children to book and pay for them. They need no sign-in of their own.',
          action: add,
        }}
      />
      {adding && (
        <DependantSheet
          onSave={async (details) => show(await addDependant.mutateAsync(details))}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}
