import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { matchesSearch, SearchField } from '../../components/SearchField';
import { useQueryState } from '../../components/useQueryState';
import { useClub } from '../../context/ClubContext';
import { useRegister } from '../../services/registers';
import { onForeground } from '../../utils/foreground';
import { uniqueKey } from '../../utils/uniqueKey';
import { dayAndTimesOf } from '../../utils/words';
import { Counts } from './Counts';
import { RegisterNotices } from './RegisterNotices';
import { RegisterRow } from './RegisterRow';
import { SaveBar } from './SaveBar';
import { RefusedBanner } from './unsent';
import { useMarking } from './useMarking';
import { WalkInSheet } from './WalkInSheet';

const SEARCH_ABOVE = 8;

// A browser drops the lock when its tab is hidden, so each return takes a new one.
function useStayAwake() {
  const [tag, setTag] = useState(uniqueKey);
  useEffect(() => onForeground(() => setTag(uniqueKey())), []);
  useKeepAwake(tag, { suppressDeactivateWarnings: true });
}

function useWalkInButton(navigation, setAdding) {
  useLayoutEffect(() => {
    const headerRight = () => (
      <Button
        small
        kind="header"
        icon="account-plus"
        label="Walk-in"
        spokenLabel="Add a walk-in"
        onPress={() => setAdding(true)}
      />
    );
    navigation.setOptions({ headerRight });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, setAdding]);
}

function RegisterPage({ navigation, register, offlineBar }) {
  const { timeZone } = useClub();
  const marking = useMarking(register);
  const [adding, setAdding] = useState(false);
  const [typed, setTyped] = useState('');
  useStayAwake();
  useWalkInButton(navigation, setAdding);

  return (
    <Screen scroll={false} top={<Counts rows={marking.rows} />} footer={<SaveBar marking={marking} />}>
      <List
        rows
        items={typed ? marking.rows.filter(({ name }) => matchesSearch(name, typed)) : marking.rows}
        keyOf={({ personRef }) => personRef}
        header={
          <>
            <Hero card eyebrow={dayAndTimesOf(register, timeZone)} title={register.title} />
            <RegisterNotices register={register} local={marking.local} />
            {register.people.length > SEARCH_ABOVE && (
              <SearchField label="Find on the register" value={typed} onChange={setTyped} />
            )}
          </>
        }
        sectionOf={({ walkIn }) => (walkIn ? 'Walk-ins' : null)}
        renderItem={(row) => <RegisterRow {...row} onMark={marking.mark} />}
        empty={{
          icon: 'account-group',
          title: typed ? 'Nobody on the register matches' : 'Nobody has booked',
          message: 'Add whoever turns up as a walk-in.',
          action: { label: 'Add a walk-in', kind: 'secondary', onPress: () => setAdding(true) },
        }}
      />
      {/* Below the rows, so that a signal that comes and goes moves none of them. */}
      {offlineBar}
      {adding && <WalkInSheet marking={marking} onClose={() => setAdding(false)} />}
    </Screen>
  );
}

export function Register({ navigation, route }) {
  const { sessionId } = route.params;
  const query = useRegister(sessionId);
  const { instead, bar } = useQueryState([query]);
  if (!instead)
    return <RegisterPage key={sessionId} navigation={navigation} register={query.data} offlineBar={bar} />;

  // A coach who was taken off the session while marking it must learn what became of the marks.
  return (
    <Screen>
      <RefusedBanner sessionId={sessionId} />
      {instead}
    </Screen>
  );
}
