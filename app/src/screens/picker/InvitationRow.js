import { ROLE_NAMES } from '#rules/permissions.js';
import { Initials } from '../../components/Initials';
import { Row } from '../../components/Row';

export function InvitationRow({ club, open }) {
  // For someone already in the club, `role` is the one they have and not the one on offer.
  const offer =
    club.status === 'active' ? 'Waiting for your reply' : `Invited as ${ROLE_NAMES[club.role].toLowerCase()}`;
  return (
    <Row
      left={<Initials id={club.id} name={club.name} size={44} />}
      title={club.name}
      subtitle={offer}
      lines={2}
      onPress={() => open('Invitation', { clubId: club.id })}
    />
  );
}
