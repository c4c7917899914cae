import { DatedRow } from '../../components/DatedRow';
import { DayRange, formatRange } from '../../components/DayRange';
import { Hero } from '../../components/Hero';
import { Initials } from '../../components/Initials';
import { List } from '../../components/List';
import { MARK_LOOKS } from '../../components/markLooks';
import { Pill, Pills } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useMarksOf } from '../../services/attendance';
import { useNow } from '../../utils/useNow';
import { useReportDays } from './useReportDays';

export function PersonAttendance({ navigation, route }) {
  const now = useNow();
  const range = useReportDays({ navigation, route });
  const query = useMarksOf(route.params.personRef, range.value);
  const name = query.data?.[0]?.name;

  return (
    <Screen scroll={false} top={<DayRange {...range} />}>
      <List
        rows
        query={query}
        header={
          name && (
            <Hero
              card
              picture={<Initials round gold name={name} size={52} />}
              title={name}
              subtitle={formatRange(range.value)}
            />
          )
        }
        renderItem={(session) => (
          <DatedRow
            session={session}
            now={now}
            onPress={() => navigation.navigate('Register', { sessionId: session.id })}
          >
            <Pills>
              <Pill {...MARK_LOOKS[session.mark]} />
            </Pills>
          </DatedRow>
        )}
        empty={{
          icon: 'clipboard-check-outline',
          title: 'No marks on these days',
          message: 'Choose a longer stretch.',
        }}
      />
    </Screen>
  );
}
