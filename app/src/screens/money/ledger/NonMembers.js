import { formatDay } from '#rules/dates.js';
import { Button } from '../../../components/Button';
import { Initials } from '../../../components/Initials';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { useNonMembers } from '../../../services/memberships';

const ALL_MEMBERS = {
  icon: 'check-bold',
  title: 'Everyone has a membership',
  message: 'People are listed here from the day after theirs ends.',
};
const NO_MATCH = { icon: 'magnify', title: 'Nobody matches', message: 'Try fewer letters.' };

export function NonMembers({ search, options, onRecord }) {
  const renderPerson = (person) => (
    <Row
      lines={2}
      left={<Initials round id={person.personRef} name={person.name} />}
      title={person.name}
      subtitle={person.endedOn ? `${person.lastPlan} ended ${formatDay(person.endedOn)}` : 'No plan yet'}
      action={
        <Button
          small
          needsNetwork
          kind="secondary"
          label="Record"
          spokenLabel={`Record a payment for ${person.name}`}
          onPress={() => onRecord(person)}
        />
      }
    />
  );
  return (
    <List
      rows
      query={useNonMembers({ search }, options)}
      sectionOf={() => 'No current membership'}
      renderItem={renderPerson}
      keyOf={({ personRef }) => personRef}
      empty={search ? NO_MATCH : ALL_MEMBERS}
    />
  );
}
