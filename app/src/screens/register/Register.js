import { formatWhen } from '#rules/dates.js';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { List } from '../../components/List';
import { Loaded } from '../../components/Loaded';
import { NoAccess } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { useClub } from '../../context/ClubContext';
import { useRegister } from '../../services/registers';
import { onForeground } from '../../utils/foreground';
import { uniqueKey } from '../../utils/uniqueKey';
import { Counts } from './Counts';
import { RegisterNotices } from './RegisterNotices';
import { RegisterRow } from './RegisterRow';
import { SaveBar } from './SaveBar';
import { RefusedBanner } from './unsent';
import { useMarking } from './useMarking';
import { WalkInSheet } from './WalkInSheet';

// A browser drops the lock when its tab is hidden, so each return takes a new one.
function useStayAwake() {
  const [tag, setTag] = useState(uniqueKey);
  useEffect(() => onForeground(() => setTag(uniqueKey())), []);
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
}

function useWalkInButton(navigation, setSearching) {
  useLayoutEffect(() => {
    const headerRight = () => (
      <Button
        small
        kind="header"
        icon="account-plus"
        label="Walk-in"
        spokenLabel="Add a walk-in"
        onPress={() => setSearching(true)}
      />
    );
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, setSearching]);
}

function RegisterPage({ navigation, register }) {
  const { title, startsAt, endsAt } = register;
  const { timeZone } = useClub();
  const marking = useMarking(register);
  const [searching, setSearching] = useState(false);
  useStayAwake();
  useWalkInButton(navigation, setSearching);

  return (
    <Screen scroll={false} top={<Counts rows={marking.rows} />} footer={<SaveBar marking={marking} />}>
      <List
        rows
        items={marking.rows}
        keyOf={({ personRef }) => personRef}
        header={
          <>
            <Hero card eyebrow={formatWhen(startsAt, endsAt, timeZone)} title={title} />
            <RegisterNotices register={register} local={marking.local} />
          </>
        }
        sectionOf={({ walkIn }) => (walkIn ? 'Walk-ins' : null)}
        renderItem={(row) => <RegisterRow {...row} onMark={marking.mark} />}
        empty={{
          icon: 'account-group',
          title: 'Nobody has booked',
          message: 'Add whoever turns up as a walk-in.',
          action: { label: 'Add a walk-in', kind: 'secondary', onPress: () => setSearching(true) },
        }}
      />
      {searching && <WalkInSheet marking={marking} onClose={() => setSearching(false)} />}
    </Screen>
  );
}

export function Register({ navigation, route }) {
  const { sessionId } = route.params;
  const query = useRegister(sessionId);

  // A coach who was taken off the session while marking it must learn what became of the marks.
  if (query.error?.status === 403) {
    return (
      <Screen>
        <RefusedBanner sessionId={sessionId} />
        <NoAccess />
      </Screen>
    );
  }
  return (
    <Loaded query={query}>
      {(register) => <RegisterPage key={register.id} navigation={navigation} register={register} />}
    </Loaded>
  );
}
