import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Initials } from '../../../components/Initials';
import { Row } from '../../../components/Row';
import { Section } from '../../../components/Section';
import { SwitchRow, TickRow } from '../../../components/Toggle';
import { useAccount } from '../../../context/AccountContext';
import { counted } from '../../../utils/words';

function Candidate({ person, draft, alone }) {
  const { user } = useAccount();
  const { personRef, name } = person;
  const face = <Initials round id={personRef} name={name} />;
  const says = personRef === user.id ? 'You' : undefined;
  if (alone && draft.chosen.includes(person)) return <Row left={face} title={name} subtitle={says} />;
  return (
    <TickRow
      left={face}
      label={name}
      says={says}
      value={draft.chosen.includes(person)}
      onChange={(on) => draft.choose(personRef, on)}
    />
  );
}

function titleOf({ isExpected, candidates }, family) {
  if (isExpected) return 'Who is coming?';
  return candidates.length < family.length ? 'Anyone else?' : 'Need a place too?';
}

export function AttendeeChoice({ session: { family, laterRepeats }, draft }) {
  const navigation = useNavigation();
  if (draft.candidates.length === 0) return null;
  const addChild = { label: 'Add a child', onPress: () => navigation.navigate('Dependants') };
  const alone = draft.isExpected && family.length === 1;
  return (
    <Section title={titleOf(draft, family)} action={addChild}>
      <Card rows>
        {draft.candidates.map((person) => (
          <Candidate key={person.personRef} person={person} draft={draft} alone={alone} />
        ))}
        {draft.canRepeat && draft.isOffered && (
          <SwitchRow
            icon="repeat"
            label="Every week"
            says={`Add the ${counted(laterRepeats, 'later week')}`}
            value={draft.everyWeek}
            onChange={draft.setEveryWeek}
          />
        )}
      </Card>
    </Section>
  );
}
