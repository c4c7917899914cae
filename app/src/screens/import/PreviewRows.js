import { formatDay } from '#rules/dates.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { Initials } from '../../components/Initials';
import { Pill } from '../../components/Pill';
import { RolePill } from '../../components/RolePill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';

function lineUnder({ name, email, child, dateOfBirth, guardianName }) {
  if (!child) return email === name ? null : email;
  const parent = guardianName ?? email;
  return dateOfBirth ? `Born ${formatDay(dateOfBirth)} · with ${parent}` : `With ${parent}`;
}

function Standing({ role, child, outcome }) {
  if (outcome === 'waiting') return <Pill tone="waiting" label="Invited" />;
  if (child) return <Pill tone="quiet" label="Child" />;
  return role === 'member' ? null : <RolePill role={role} />;
}

export function ImportedRow({ person }) {
  const { name, email, child, outcome } = person;
  const role = person.currentRole ?? person.role;
  return (
    <Row
      lines={2}
      left={<Initials round id={email} name={name} />}
      title={name}
      subtitle={lineUnder(person)}
      right={<Standing role={role} child={child} outcome={outcome} />}
    >
      {role !== person.role && (
        <Text variant="meta">{`Stays ${ROLE_PHRASES[role]}. Roles are changed in People.`}</Text>
      )}
    </Row>
  );
}

export function ProblemRow({ problem: { line, message } }) {
  return <Row icon="alert-circle-outline" tone="bad" title={`Line ${line}`} subtitle={message} />;
}
