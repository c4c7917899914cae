import { ROLE_NAMES } from '#rules/permissions.js';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Initials } from '../../components/Initials';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';
import { useInvite, useMember, useTakeOffList } from '../../services/members';
import { ageOf } from '../../utils/ages';
import { LeaveButton } from '../clubs/LeaveButton';
import { PersonDetails, PersonFamily } from './PersonDetails';
import { PersonRole } from './PersonRole';

function removalWords({ name, status, guardianName, family }) {
  if (status === 'invited') {
    return {
      label: 'Withdraw invitation',
      title: `Withdraw the invitation to ${name}?`,
      message: 'The link in their e-mail stops working.',
      confirmLabel: 'Withdraw',
      done: 'Invitation withdrawn',
    };
  }
  const children = !guardianName && family.length > 0 ? 'Their children leave too. ' : '';
  return {
    label: 'Remove from the club',
    title: `Remove ${name}?`,
    message: `${children}Future bookings are cancelled, and we e-mail ${guardianName ?? 'them'} to say so. Only an invitation brings them back.`,
    confirmLabel: 'Remove',
    done: `${name} has been removed`,
  };
}

function RemoveButton({ member, onRemove }) {
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const { label, done, ...question } = removalWords(member);

  async function remove() {
    if (!(await confirm({ ...question, danger: true }))) return;
    await onRemove();
    snackbar(done);
  }
  return <Button needsNetwork kind="danger" icon="account-remove-outline" label={label} onPress={remove} />;
}

function SendAgainButton({ member: { email, role } }) {
  const snackbar = useSnackbar();
  const invite = useInvite();

  async function send() {
    await invite.mutateAsync({ email, role });
    snackbar(`Invitation sent again to ${email}`, { tone: 'good' });
  }
  return <Button needsNetwork icon="email-fast-outline" label="Send again" onPress={send} />;
}

function PersonPage({ member, onRefresh, onRemove }) {
  const own = useAccount().user.id === member.personRef;
  const invited = member.status === 'invited';
  const hero = (
    <Hero
      picture={<Initials round gold name={member.name} size={64} />}
      eyebrow={invited ? 'Invited' : ROLE_NAMES[member.role]}
      title={member.name}
      subtitle={own ? 'This is you' : (ageOf(member) ?? (member.guardianOnly && 'Here as a guardian'))}
    />
  );

  return (
    <Screen hero={hero} footer={invited && <SendAgainButton member={member} />} onRefresh={onRefresh}>
      <PersonDetails member={member} />
      <PersonFamily member={member} />
      {!member.guardianName && <PersonRole member={member} own={own} />}
      {own ? <LeaveButton /> : <RemoveButton member={member} onRemove={onRemove} />}
    </Screen>
  );
}

export function Person({ navigation, route }) {
  const { memberId } = route.params;
  const removal = useTakeOffList(memberId);
  // Once they are being removed, there is nothing to read again.
  const query = useMember(memberId, { enabled: removal.isIdle || removal.isError });

  async function remove() {
    await removal.mutateAsync();
    navigation.popTo('People');
  }

  return (
    <Loaded query={query}>
      {(member) => <PersonPage member={member} onRefresh={query.refetch} onRemove={remove} />}
    </Loaded>
  );
}
