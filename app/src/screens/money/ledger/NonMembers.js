import { formatDay } from '#rules/dates.js';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Initials } from '../../../components/Initials';
import { List } from '../../../components/List';
import { Row } from '../../../components/Row';
import { useMemberCounts } from '../../../services/members';
import { useNonMembers } from '../../../services/memberships';
import { counted } from '../../../utils/words';

const ALL_MEMBERS = {
  icon: 'check-bold',
  title: 'Everyone has a membership',
  message: 'People are listed here from the day after theirs ends.',
};
const NO_MATCH = { icon: 'magnify', title: 'Nobody matches', message: 'Try fewer letters.' };

export function NonMembers({ search, options, onRecord }) {
  const invited = useMemberCounts().data?.invited;
  const notListed = invited > 0 && (
    <Banner
      icon="email-outline"
      message={`${counted(invited, 'invitation is', 'invitations are')} still open. People are listed here once they accept.`}
    />
  );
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
      header={notListed}
      sectionOf={() => 'No current membership'}
      renderItem={renderPerson}
      keyOf={({ personRef }) => personRef}
      empty={search ? NO_MATCH : ALL_MEMBERS}
    />
  );
}
