import { formatDay, localDay } from '#rules/dates.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { isSameChild } from '#rules/sameChild.js';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { ROLE_LOOKS } from '../../components/roleLooks';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';
import { useClubs } from '../../context/ClubContext';
import { useOpen } from '../../navigation/useOpen';
import { useAnswerInvitation, useInvitation } from '../../services/clubs';
import { useDependants } from '../../services/dependants';
import { namesOf } from '../../utils/words';
import { JoiningPage } from './JoiningPage';

function NoInvitation({ clubId }) {
  const { user } = useAccount();
  const open = useOpen();
  const club = useClubs().clubs.find(({ id }) => id === clubId);
  const words = club
    ? {
        icon: 'check',
        title: `You're already in ${club.name}`,
        action: { label: 'Open the club', onPress: () => open('Club', { clubId }) },
      }
    : {
        icon: 'email-off-outline',
        title: 'There is no invitation here for you',
        message: `It has ended, or it went to an address other than ${user.email}. Ask the club's committee for a new one.`,
        action: { label: 'Your clubs', onPress: () => open('ClubPicker') },
      };
  return (
    <Screen>
      <EmptyState {...words} />
    </Screen>
  );
}

function Terms({ invitation: { role, senderName, expiresAt, children } }) {
  const { icon, tone, says } = ROLE_LOOKS[role];
  return (
    <Card rows>
      <Row icon={icon} tone={tone} title={`As ${ROLE_PHRASES[role]}`} subtitle={says} />
      <Row
        icon="email-outline"
        title={`From ${senderName ?? 'the committee'}`}
        subtitle={`It ends on ${formatDay(localDay(expiresAt))}`}
      />
      {children.length > 0 && (
        <Row
          icon="human-male-child"
          title={`With ${namesOf(children)}`}
          subtitle="They join as your dependants when you accept"
        />
      )}
    </Card>
  );
}

export function Invitation({ navigation, route }) {
  const { clubId } = route.params;
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const reply = useAnswerInvitation(clubId);
  // An answer ends the invitation, so there is nothing to read again.
  const query = useInvitation(clubId, { enabled: reply.isIdle || reply.isError });
  const family = useDependants();

  async function decline({ name }) {
    const agreed = await confirm({
      title: `Decline the invitation to ${name}?`,
      message: 'To join later, you will need a new invitation or the join code.',
      confirmLabel: 'Decline invitation',
      danger: true,
    });
    if (!agreed) return;
    await reply.mutateAsync({ answer: 'decline' });
    navigation.goBack();
    snackbar('Invitation declined');
  }

  if (query.error?.status === 404) return <NoInvitation clubId={clubId} />;
  return (
    <Loaded query={[query, family]}>
      {(invitation, dependants) => (
        <JoiningPage
          club={invitation.club}
          eyebrow="You're invited to"
          dependants={dependants.filter(
            (own) => !invitation.children.some((child) => isSameChild(child, own)),
          )}
          othersJoin={invitation.children.length > 0}
          label="Accept invitation"
          onJoin={(who) => reply.mutateAsync({ answer: 'accept', ...who })}
          otherAction={
            <Button needsNetwork small kind="text" label="Decline" onPress={() => decline(invitation.club)} />
          }
        >
          <Terms invitation={invitation} />
        </JoiningPage>
      )}
    </Loaded>
  );
}
