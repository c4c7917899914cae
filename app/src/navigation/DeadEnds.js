import { ROLE_NAMES } from '#rules/permissions.js';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { NoAccess, NotFound } from '../components/Problem';
import { Screen } from '../components/Screen';
import { useClub, useClubs } from '../context/ClubContext';
import { useOpen } from './useOpen';

// Where an address leads when it cannot lead to its screen. Each offers a way on.

export function UnknownAddress() {
  const open = useOpen();
  return (
    <Screen>
      <NotFound
        title="There's nothing at this address"
        message="The link may be mistyped or cut short."
        action={{ label: 'Go to the start', onPress: () => open('/') }}
      />
    </Screen>
  );
}

export function NotForThisRole() {
  const open = useOpen();
  const { role } = useClub();
  return (
    <Screen>
      <NoAccess
        message={`This screen isn't part of the ${ROLE_NAMES[role]} role in this club.`}
        action={{ label: 'Go to Home', onPress: () => open('Home') }}
      >
        <Button kind="text" label="What can I do here?" onPress={() => open('Permissions')} />
      </NoAccess>
    </Screen>
  );
}

export function NotInClub({ clubId }) {
  const open = useOpen();
  const invitation = useClubs().invitations.find((club) => club.id === clubId);
  if (invitation) {
    return (
      <EmptyState
        icon="email-outline"
        title="You're not in this club yet"
        message={`${invitation.name} has invited you. Accept to see what's on.`}
        action={{ label: 'See the invitation', onPress: () => open('Invitation', { clubId }) }}
      />
    );
  }
  return (
    <NoAccess
      title="You're not in this club"
      message="You don't have access to its pages. Ask its committee for an invitation or the join code."
      action={{ label: 'Go to your clubs', onPress: () => open('ClubPicker') }}
    >
      <Button kind="text" label="Join with a code" onPress={() => open('JoinClub')} />
    </NoAccess>
  );
}
