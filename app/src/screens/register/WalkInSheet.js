import { useState } from 'react';
import { Button } from '../../components/Button';
import { PeopleSheet } from '../../components/MemberSearchSheet';
import { matchesSearch } from '../../components/SearchField';
import { useWalkInNames } from '../../services/registers';

/** Searches the names that the device keeps, so a weak signal never slows it. */
export function WalkInSheet({ marking: { rows, mark }, onClose }) {
  const [typed, setTyped] = useState('');
  const query = useWalkInNames();
  return (
    <PeopleSheet
      title="Add a walk-in"
      subtitle="They are marked present."
      typed={typed}
      onType={setTyped}
      found={{ query, items: query.data?.filter(({ name }) => !typed || matchesSearch(name, typed)) }}
      added={new Set(rows.filter((row) => row.mark).map(({ personRef }) => personRef))}
      onPick={(person) =>
        mark([rows.find(({ personRef }) => personRef === person.personRef) ?? person], 'present')
      }
      onClose={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    />
  );
}
