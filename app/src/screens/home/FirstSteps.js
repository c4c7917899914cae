import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { useAccount } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useClubDetails } from '../../services/clubs';
import { useMemberCounts } from '../../services/members';
import { useCategories } from '../../services/sessions';
import { readStored, storageKey, writeStored } from '../../utils/storage';

const WAYS_IN = [
  {
    label: 'Import people',
    says: 'From the spreadsheet you already keep',
    icon: 'table-account',
    screen: 'ImportPeople',
  },
  { label: 'Share the join link', says: 'Or show its QR code', icon: 'qrcode', screen: 'JoinLink' },
  { label: 'Invite someone', says: 'By e-mail, with a role', icon: 'email-plus-outline', screen: 'Invite' },
];

// The step with no `screen` offers the ways in.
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
    says: 'Import your list, or share the join link',
    icon: 'account-plus',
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
  const [choosing, setChoosing] = useState(false);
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
              onPress={() => (step.screen ? navigation.navigate(step.screen) : setChoosing(true))}
            />
          ),
        )}
      </Card>
      <ActionSheet
        title="Bring people in"
        visible={choosing}
        onClose={() => setChoosing(false)}
        actions={WAYS_IN.map((way) => ({ ...way, onPress: () => navigation.navigate(way.screen) }))}
      />
    </Section>
  );
}
