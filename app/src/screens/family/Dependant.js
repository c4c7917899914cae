import { useState } from 'react';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { Initials } from '../../components/Initials';
import { Loaded } from '../../components/Loaded';
import { NotFound } from '../../components/Problem';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useConfirm } from '../../components/useConfirm';
import { useSnackbar } from '../../components/useSnackbar';
import { useDependants, useEditDependant, useRemoveDependant } from '../../services/dependants';
import { ageAndBirthday } from '../../utils/ages';
import { DependantClubs } from './DependantClubs';
import { DependantSheet } from './DependantSheet';

function DependantPage({ child, onRemove }) {
  const edit = useEditDependant(child.id);
  const [editing, setEditing] = useState(false);
  const picture = <Initials round gold name={child.name} size={64} />;

  return (
    <Screen hero={<Hero picture={picture} title={child.name} subtitle={ageAndBirthday(child)} />}>
      <DependantClubs child={child} />
      <Section title="Details">
        <Card rows>
          <Row icon="pencil-outline" title="Edit name or date of birth" onPress={() => setEditing(true)} />
          <Row
            needsNetwork
            icon="account-remove-outline"
            tone="bad"
            title="Remove from my account"
            chevron={false}
            onPress={() => onRemove(child)}
          />
        </Card>
      </Section>
      {editing && (
        <DependantSheet child={child} onSave={edit.mutateAsync} onClose={() => setEditing(false)} />
      )}
    </Screen>
  );
}

export function Dependant({ navigation, route }) {
  const { dependantId } = route.params;
  const confirm = useConfirm();
  const snackbar = useSnackbar();
  const removal = useRemoveDependant(dependantId);

  async function remove({ name }) {
    const agreed = await confirm({
      title: `Remove ${name}?`,
      message:
        'They leave every club, and their future bookings are cancelled. Their memberships, passes and attendance go too. This cannot be undone.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!agreed) return;
    await removal.mutateAsync();
    navigation.goBack();
    snackbar(`${name} has been removed`);
  }

  return (
    <Loaded query={useDependants()}>
      {(children) => {
        const child = children.find(({ id }) => id === dependantId);
        if (!child) return <Screen>{removal.isIdle && <NotFound />}</Screen>;
        return <DependantPage child={child} onRemove={remove} />;
      }}
    </Loaded>
  );
}
