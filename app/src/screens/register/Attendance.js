import { useLayoutEffect } from 'react';
import { Button } from '../../components/Button';
import { DatedRow } from '../../components/DatedRow';
import { DayRange, formatRange } from '../../components/DayRange';
import { Initials } from '../../components/Initials';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import {
  useAttendanceByPerson,
  useAttendanceBySession,
  useExportAttendance,
} from '../../services/attendance';
import { useNow } from '../../utils/useNow';
import { Tally } from './Tally';
import { useReportDays } from './useReportDays';

const VIEWS = [
  { value: 'session', label: 'By session' },
  { value: 'person', label: 'By person' },
];

function BySession({ navigation, days }) {
  const now = useNow();
  return (
    <List
      rows
      query={useAttendanceBySession(days)}
      sectionOf={() => formatRange(days)}
      renderItem={(session) => (
        <DatedRow
          session={session}
          now={now}
          onPress={() => navigation.navigate('Register', { sessionId: session.id })}
        >
          <Tally of={session} />
        </DatedRow>
      )}
      empty={{
        icon: 'calendar-blank',
        title: 'No sessions on these days',
        message: 'Choose a longer stretch.',
      }}
    />
  );
}

function ByPerson({ navigation, days }) {
  return (
    <List
      rows
      query={useAttendanceByPerson(days)}
      keyOf={({ personRef }) => personRef}
      sectionOf={() => formatRange(days)}
      renderItem={({ personRef, name, ...tally }) => (
        <Row
          left={<Initials round id={personRef} name={name} />}
          title={name}
          onPress={() => navigation.navigate('PersonAttendance', { personRef, ...days })}
        >
          <Tally of={tally} />
        </Row>
      )}
      empty={{
        icon: 'clipboard-check-outline',
        title: 'No marks on these days',
        message: 'People appear here once a register has been taken.',
      }}
    />
  );
}

function Export(days) {
  return (
    <Button
      small
      needsNetwork
      kind="header"
      icon="download"
      label="Export"
      spokenLabel="Export as CSV"
      onPress={useExportAttendance(days)}
    />
  );
}

export function Attendance({ navigation, route }) {
  const range = useReportDays({ navigation, route });
  const { from, to } = range.value;
  const by = route.params?.by === 'person' ? 'person' : 'session';
  const Report = by === 'person' ? ByPerson : BySession;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <Export from={from} to={to} /> });
  }, [navigation, from, to]);

  const filters = (
    <>
      <Segmented
        label="Count"
        options={VIEWS}
        value={by}
        onChange={(value) => navigation.setParams({ by: value })}
      />
      <DayRange {...range} />
    </>
  );
  return (
    <Screen scroll={false} top={filters}>
      <Report navigation={navigation} days={range.value} />
    </Screen>
  );
}
