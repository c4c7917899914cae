import { ROLE_NAMES } from '#rules/permissions.js';
import { Initials } from '../../components/Initials';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';

export function InvitationRow({ club, open }) {
  return (
    <Row
      left={<Initials id={club.id} name={club.name} size={44} />}
      title={club.name}
      subtitle={`Invited as ${ROLE_NAMES[club.role].toLowerCase()}`}
      lines={2}
      right={<Pill tone="gold" label="Reply" />}
      onPress={() => open('Invitation', { clubId: club.id })}
    />
  );
}
