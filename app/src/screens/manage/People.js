import { LIMITS } from '#rules/limits.js';
import { ROLE_PHRASES } from '#rules/permissions.js';
import { useLayoutEffect, useState } from 'react';
import { Chips } from '../../components/Chips';
import { IconButton } from '../../components/IconButton';
import { Initials } from '../../components/Initials';
import { List } from '../../components/List';
import { Pill } from '../../components/Pill';
import { RolePill } from '../../components/RolePill';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useMemberSearch } from '../../components/useMemberSearch';
import { useClub } from '../../context/ClubContext';
import { useMemberCounts } from '../../services/members';
import { ageOf } from '../../utils/ages';
import { dotted } from '../../utils/words';

const FILTERS = {
  everyone: { label: 'Everyone', params: {} },
  invited: { label: 'Invited', params: { status: 'invited' }, none: 'No open invitations', inFull: true },
  committee: { label: 'Committee', params: { role: 'committee', status: 'active' } },
  coaches: { label: 'Coaches', params: { role: 'coach', status: 'active' }, none: 'No coaches yet' },
  dependants: { label: 'Children', params: { dependants: true }, none: 'No children yet', inFull: true },
};

const NO_MATCH = {
  icon: 'magnify',
  title: 'Nobody matches',
  message: 'Try fewer letters, or another filter.',
};

function lineUnder(member) {
  if (member.guardianName) return dotted(ageOf(member), `with ${member.guardianName}`);
  return member.email === member.name ? `As ${ROLE_PHRASES[member.role]}` : member.email;
}

function Standing({ member: { role, status, guardianOnly } }) {
  if (status === 'invited') return <Pill tone="waiting" label="Invited" />;
  if (role !== 'member') return <RolePill role={role} />;
  return guardianOnly ? <Pill tone="quiet" label="Guardian" /> : null;
}

function PersonRow({ member, onPress }) {
  const face = member.personRef
    ? { left: <Initials round id={member.personRef} name={member.name} /> }
    : { icon: 'email-outline', tone: 'waiting' };
  return (
    <Row
      {...face}
      lines={2}
      title={member.name}
      subtitle={lineUnder(member)}
      right={<Standing member={member} />}
      onPress={onPress}
    />
  );
}

export function People({ navigation }) {
  const { can } = useClub();
  const inFull = can.includes('member.details');
  const manages = can.includes('member.manage');
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState('everyone');
  const found = useMemberSearch(FILTERS[filter].params, typed);
  const counts = useMemberCounts({ enabled: inFull }).data;

  useLayoutEffect(() => {
    const explain = () => navigation.navigate('Permissions', undefined, { pop: true });
    const bringIn = () => navigation.navigate('ImportPeople');
    navigation.setOptions({
      headerRight: () => (
        <>
          {manages && (
            <IconButton onNavy icon="table-account" label="Import or export people" onPress={bringIn} />
          )}
          <IconButton onNavy icon="help-circle-outline" label="What can I do here?" onPress={explain} />
        </>
      ),
    });
  }, [navigation, manages]);

  const options = Object.entries(FILTERS)
    .filter(([, each]) => inFull || !each.inFull)
    .map(([value, { label }]) => ({ value, label, count: counts?.[value] }));
  const invite = manages && {
    label: 'Invite someone',
    icon: 'account-plus',
    onPress: () => navigation.navigate('Invite'),
  };
  const nobody = {
    icon: 'account-group',
    title: FILTERS[filter].none,
    message: 'People join by invitation, or with the join code.',
    action: invite,
  };
  const top = (
    <>
      <SearchField label="Search people" maxLength={LIMITS.name} value={typed} onChange={setTyped} />
      <Chips label="Show" options={options} value={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen scroll={false} top={top} fab={invite}>
      <List
        rows
        {...found}
        empty={typed || !nobody.title ? NO_MATCH : nobody}
        renderItem={(member) => (
          <PersonRow
            member={member}
            onPress={inFull && (() => navigation.navigate('Person', { memberId: member.id }))}
          />
        )}
      />
    </Screen>
  );
}
