import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useClubs } from '../../context/ClubContext';
import { useOpen } from '../../navigation/useOpen';
import { RefusedBanner } from '../register/unsent';
import { AgendaRow } from './AgendaRow';
import { ClubRow } from './ClubRow';
import { InvitationRow } from './InvitationRow';
import { PickerIntro } from './PickerIntro';
import { useWarmClubs } from './useWarmClubs';
import { WaysIn } from './WaysIn';

/** The picker as a page, for when no club is open. */
export function ClubPicker() {
  const { clubs, invitations, query } = useClubs();
  const open = useOpen();
  useWarmClubs();

  return (
    <Screen onRefresh={query.refetch}>
      <Loaded query={query}>
        {() => (
          <>
            <RefusedBanner />
            <PickerIntro clubCount={clubs.length} invited={invitations.length > 0} />
            {clubs.length > 0 && (
              <Card rows>
                {clubs.map((club) => (
                  <ClubRow key={club.id} club={club} onPress={() => open('Club', { clubId: club.id })} />
                ))}
                <AgendaRow open={open} />
              </Card>
            )}
            {invitations.length > 0 && (
              <Section title="Invitations">
                <Card rows>
                  {invitations.map((club) => (
                    <InvitationRow key={club.id} club={club} open={open} />
                  ))}
                </Card>
              </Section>
            )}
            <WaysIn title={clubs.length + invitations.length > 0 ? 'Another club' : 'Get started'} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
