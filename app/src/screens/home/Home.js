import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useConnection } from '../../context/AccountContext';
import { useClub } from '../../context/ClubContext';
import { useNextBookings } from '../../services/bookings';
import { NEXT_SESSIONS, useSessions } from '../../services/sessions';
import { useNow } from '../../utils/useNow';
import { LatestAnnouncements } from '../chat/LatestAnnouncements';
import { MoneyNotices } from '../money/MoneyNotices';
import { UnpaidItems } from '../money/UnpaidItems';
import { TodaysRegisters } from '../register/TodaysRegisters';
import { RefusedBanner } from '../register/unsent';
import { ComingUp } from './ComingUp';
import { FirstSteps } from './FirstSteps';
import { Greeting } from './Greeting';
import { NextBookings } from './NextBookings';
import { NextDuties } from './NextDuties';

export function Home() {
  const { id, can } = useClub();
  const { caches } = useConnection();
  const now = useNow();
  const registers = can.includes('register.take') && <TodaysRegisters now={now} />;
  // The device has these even in a club that it has never opened.
  const withRegisters = (state) => (
    <Screen>
      {registers}
      {state}
    </Screen>
  );

  return (
    <Loaded
      query={[useNextBookings(), useSessions(NEXT_SESSIONS.params)]}
      around={registers && withRegisters}
    >
      {(bookings, sessions) => (
        <Screen hero={<Greeting now={now} />} onRefresh={() => caches.refetch({ clubId: id })}>
          <RefusedBanner />
          <MoneyNotices now={now} />
          {registers}
          {can.includes('club.manage') && <FirstSteps />}
          <UnpaidItems />
          {can.includes('register.take') && <NextDuties now={now} />}
          {sessions.length > 0 && <NextBookings bookings={bookings} now={now} />}
          <LatestAnnouncements now={now} />
          <ComingUp sessions={sessions} now={now} />
        </Screen>
      )}
    </Loaded>
  );
}
