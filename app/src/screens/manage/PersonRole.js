import { ROLE_PHRASES } from '#rules/permissions.js';
import { Card } from '../../components/Card';
import { ROLE_OPTIONS } from '../../components/roleLooks';
import { Section } from '../../components/Section';
import { TickRow } from '../../components/Toggle';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useOpen } from '../../navigation/useOpen';
import { useChangeRole } from '../../services/members';

const CONSEQUENCES = {
  member: 'will only book, pay and chat, and will come off any future sessions as coach.',
  coach: 'will see the names of everyone in the club, and run only assigned sessions.',
  committee: "will see everyone's details and payments, and can change anyone's role, yours included.",
};

export function PersonRole({ member, own }) {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const open = useOpen();
  const changeRole = useChangeRole(member.id, { own });
  const isNow = member.status === 'invited' ? 'is now invited as' : 'is now';

  async function choose(role) {
    if (role === member.role) return;
    const agreed = await confirm({
      title: `Make ${own ? 'yourself' : member.name} ${ROLE_PHRASES[role]}?`,
      message: `${own ? 'You' : 'They'} ${CONSEQUENCES[role]}`,
      confirmLabel: 'Change role',
      danger: own,
    });
    if (!agreed) return;
    await changeRole.mutateAsync(role);
    if (own) open('Home');
    else snackbar(`${member.name} ${isNow} ${ROLE_PHRASES[role]}`, { tone: 'good' });
  }

  return (
    <Section title="Role">
      <Card rows role="radiogroup" aria-label="Role">
        {ROLE_OPTIONS.map(({ value, ...row }) => (
          <TickRow
            key={value}
            needsNetwork
            role="radio"
            value={value === member.role}
            onChange={() => choose(value)}
            {...row}
          />
        ))}
      </Card>
    </Section>
  );
}
