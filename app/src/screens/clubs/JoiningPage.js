import { CLUB_KINDS } from '#rules/schemas/clubs.js';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TicksField } from '../../components/form/ChoiceField';
import { Form, SubmitButton } from '../../components/form/Form';
import { useForm } from '../../components/form/useForm';
import { Hero } from '../../components/Hero';
import { Initials } from '../../components/Initials';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSnackbar } from '../../components/useSnackbar';
import { useAccount } from '../../context/AccountContext';
import { useClubs } from '../../context/ClubContext';
import { useOpen } from '../../navigation/useOpen';
import { useAddDependant } from '../../services/dependants';
import { ageOf } from '../../utils/ages';
import { DependantSheet } from '../family/DependantSheet';

const choosing = (least) => z.object({ who: z.array(z.string()).min(least, 'Choose who is joining') });

function useAlreadyIn(clubId) {
  const { user } = useAccount();
  const mine = useClubs().clubs.find(({ id }) => id === clubId);
  // Fixed when the page opens, so that it does not change under the person as they join.
  return useState(mine ? [user, ...mine.dependants].map(({ id }) => id) : [])[0];
}

function AddChild({ onAdded }) {
  const addDependant = useAddDependant();
  const [adding, setAdding] = useState(false);
  return (
    <>
      <Button small kind="secondary" icon="plus" label="Add a child" onPress={() => setAdding(true)} />
      {adding && (
        <DependantSheet
          onSave={async (details) => onAdded(await addDependant.mutateAsync(details))}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

/**
 * Shows a club, asks which of me and my `dependants` are joining, gives that to `onJoin`, and opens the club.
 * With `othersJoin`, an invitation brings children of its own, so nobody need be ticked.
 */
export function JoiningPage({ club, eyebrow, dependants, othersJoin, label, onJoin, otherAction, children }) {
  const { user } = useAccount();
  const open = useOpen();
  const snackbar = useSnackbar();
  const alreadyIn = useAlreadyIn(club.id);
  const form = useForm({
    schema: choosing(othersJoin ? 0 : 1),
    defaults: { who: [...new Set([user.id, ...alreadyIn])] },
    guard: false,
    async onSubmit({ who }) {
      await onJoin({
        dependantIds: who.filter((id) => id !== user.id),
        guardianOnly: !who.includes(user.id),
      });
      open('Club', { clubId: club.id });
      snackbar(`Welcome to ${club.name}`, { tone: 'good' });
    },
  });

  const optionFor = ({ id, name }, says) => ({
    value: id,
    label: name,
    says: alreadyIn.includes(id) ? 'Already in this club' : says,
    left: <Initials round id={id} name={name} />,
    disabled: alreadyIn.includes(id),
  });
  const picture = <Initials gold name={club.name} size={64} />;

  return (
    <Screen
      hero={
        <Hero
          picture={picture}
          eyebrow={eyebrow}
          title={club.name}
          subtitle={club.kind !== 'other' && CLUB_KINDS[club.kind]}
        />
      }
      footer={
        <>
          <SubmitButton form={form} label={label} />
          {otherAction}
        </>
      }
    >
      <Form form={form}>
        {children}
        <Card>
          <TicksField
            name="who"
            label="Who is joining?"
            hint={dependants.length > 0 && 'If only your children join, you are listed as their guardian.'}
            options={[optionFor(user, 'You'), ...dependants.map((child) => optionFor(child, ageOf(child)))]}
          />
          <AddChild onAdded={({ id }) => form.setValue('who', [...form.getValues('who'), id])} />
        </Card>
      </Form>
      <Text variant="meta" centre>
        The committee sees your name and e-mail address, and the name and date of birth of each child who
        joins.
      </Text>
    </Screen>
  );
}
