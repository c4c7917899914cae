import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useClubDetails } from '../../services/clubs';
import { useMemberCounts } from '../../services/members';
import { useCategories } from '../../services/sessions';
import { readStored, storageKey, writeStored } from '../../utils/storage';

const STEPS = [
  {
    title: 'Add a session',
    says: 'Once, or every week for a term',
    icon: 'calendar-plus',
    screen: 'NewSession',
    isDone: ({ categories }) => categories.length > 0,
  },
  {
    title: 'Bring people in',
    says: 'Share the join link, or show its QR code',
    icon: 'account-plus',
    screen: 'JoinLink',
    isDone: ({ counts }) => counts.adults + counts.invited > 1,
  },
  {
    title: 'Say how to pay',
    says: 'Cash or bank details, if you charge',
    icon: 'bank-outline',
    screen: 'ClubSettings',
    isDone: ({ club }) => club.paymentInstructions !== '',
  },
];

/** A club that charges nothing never takes the last step, so the guide can be put away. */
function useHidden() {
  const key = storageKey(useAccount().user.id, 'club', useClub().id, 'firstStepsHidden');
  const [hidden, setHidden] = useState(true);
  useEffect(() => void readStored(key).then(setHidden), [key]);
  return [hidden, () => writeStored(key, true).then(() => setHidden(true))];
}

/** Guides the committee of a new club, until every step is done. */
export function FirstSteps() {
  const navigation = useNavigation();
  const [hidden, hide] = useHidden();
  const known = {
    categories: useCategories().data,
    counts: useMemberCounts().data,
    club: useClubDetails().data,
  };
  if (hidden || !Object.values(known).every(Boolean)) return null;
  const done = STEPS.filter(({ isDone }) => isDone(known));
  if (done.length === STEPS.length) return null;

  return (
    <Section
      title="Get your club started"
      action={{ label: 'Hide', spokenLabel: 'Hide this guide', onPress: hide }}
    >
      <Card rows>
        {STEPS.map((step) =>
          done.includes(step) ? (
            <Row key={step.title} icon="check" tone="good" title={step.title} subtitle="Done" />
          ) : (
            <Row
              key={step.title}
              icon={step.icon}
              tone="gold"
              title={step.title}
              subtitle={step.says}
              onPress={() => navigation.navigate(step.screen)}
            />
          ),
        )}
      </Card>
    </Section>
  );
}
