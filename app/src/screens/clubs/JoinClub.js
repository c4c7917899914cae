import { codeEntry } from '#rules/schemas/clubs.js';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Emblem } from '../../components/Emblem';
import { Form, SubmitButton } from '../../components/form/Form';
import { CodeField } from '../../components/form/TextField';
import { useForm } from '../../components/form/useForm';
import { Hero } from '../../components/Hero';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCheckJoinCode, useClubPreview, useJoinClub } from '../../services/clubs';
import { useDependants } from '../../services/dependants';
import { useOnline } from '../../utils/online';
import { JoiningPage } from './JoiningPage';

function CodeEntry({ deadLink, onFound }) {
  const online = useOnline();
  const check = useCheckJoinCode();
  const form = useForm({
    schema: codeEntry,
    defaults: { joinCode: '' },
    guard: false,
    async onSubmit({ joinCode }) {
      await check.mutateAsync({ joinCode });
      await onFound(joinCode);
    },
  });
  const hero = (
    <Hero
      centre
      picture={<Emblem size={72} />}
      title="Enter your club's code"
      subtitle="You'll see the club before you join it."
    />
  );

  return (
    <Screen hero={hero}>
      {deadLink && (
        <Banner
          tone="waiting"
          title="This link doesn't work"
          message="The club may have renewed its code or turned it off."
        />
      )}
      {!online && (
        <Banner tone="waiting" icon="cloud-off-outline" message="You're offline. Connect to join a club." />
      )}
      <Card>
        <Form form={form}>
          <CodeField letters name="joinCode" label="Join code" hint="Six letters and numbers." />
          <SubmitButton form={form} label="Find club" />
        </Form>
      </Card>
      <Text variant="meta" centre>
        No code? Ask the committee for it, or for an invitation.
      </Text>
    </Screen>
  );
}

function ClubWithCode({ joinCode, onFound }) {
  const preview = useClubPreview(joinCode);
  const family = useDependants();
  const join = useJoinClub();

  if ([400, 404].includes(preview.error?.status)) {
    return (
      <CodeEntry deadLink onFound={(typed) => (typed === joinCode ? preview.refetch() : onFound(typed))} />
    );
  }
  return (
    <Loaded query={[preview, family]}>
      {(club, dependants) => (
        <JoiningPage
          club={club}
          eyebrow="You're joining"
          dependants={dependants}
          label="Join club"
          onJoin={(who) => join.mutateAsync({ joinCode, ...who })}
        />
      )}
    </Loaded>
  );
}

export function JoinClub({ navigation, route }) {
  const joinCode = route.params?.code;
  const onFound = (code) => navigation.setParams({ code });
  return joinCode ? <ClubWithCode joinCode={joinCode} onFound={onFound} /> : <CodeEntry onFound={onFound} />;
}
