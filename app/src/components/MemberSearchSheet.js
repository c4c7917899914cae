import { LIMITS } from '#rules/limits.js';
import { useState } from 'react';
import { Icon } from './Icon';
import { Initials } from './Initials';
import { List } from './List';
import { Pill } from './Pill';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { useMemberSearch } from './useMemberSearch';

const NO_MATCH = {
  icon: 'magnify',
  title: 'Nobody matches',
  message: 'Only people who have joined the club are listed.',
};

function MemberRow({ member, added, onPick, needsNetwork }) {
  const { personRef, name, guardianName } = member;
  return (
    <Row
      left={<Initials round id={personRef} name={name} />}
      title={name}
      subtitle={guardianName && `With ${guardianName}`}
      right={
        added ? (
          <Pill tone="good" icon="check" label="Added" />
        ) : (
          <Icon name="plus-circle-outline" size={26} />
        )
      }
      chevron={false}
      needsNetwork={needsNetwork}
      onPress={added ? undefined : () => onPick(member)}
    />
  );
}

/** MemberSearchSheet, for a caller that does its own search. `found` is a List's `query` and `items`. */
export function PeopleSheet({ typed, onType, found, added, onPick, needsNetwork, ...sheet }) {
  const search = (
    <SearchField label="Search people" maxLength={LIMITS.name} value={typed} onChange={onType} />
  );

  return (
    <Sheet visible fill top={search} {...sheet}>
      <List
        plain
        {...found}
        keyOf={({ personRef }) => personRef}
        empty={NO_MATCH}
        renderItem={(member) => (
          <MemberRow
            member={member}
            added={added.has(member.personRef)}
            onPick={onPick}
            needsNetwork={needsNetwork}
          />
        )}
      />
    </Sheet>
  );
}

/**
 * Finds people in the club, and stays open so that several can be picked. Mount it to open it.
 * `added` is a Set of the personRefs that cannot be picked again. Other props go to Sheet.
 */
export function MemberSearchSheet(sheet) {
  const [typed, setTyped] = useState('');
  const found = useMemberSearch({ status: 'active' }, typed);
  return <PeopleSheet typed={typed} onType={setTyped} found={found} {...sheet} />;
}
