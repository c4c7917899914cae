import { isOpen } from '#rules/places.js';
import { useLayoutEffect } from 'react';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useClub } from '../../context/ClubContext';
import { useSession } from '../../services/sessions';
import { useNow } from '../../utils/useNow';
import { ClashWarning } from '../agenda/ClashWarning';
import { OpenThread } from '../chat/OpenThread';
import { SessionRefunds } from '../money/MoneyNotices';
import { RegisterCard } from '../register/TakeRegister';
import { AttendeeChoice } from './detail/AttendeeChoice';
import { BookBar } from './detail/BookBar';
import { Confirmation } from './detail/Confirmation';
import { FamilyBookings } from './detail/FamilyBookings';
import { OnTheDay } from './detail/OnTheDay';
import { OrganiserTools } from './detail/OrganiserTools';
import { SessionFacts } from './detail/SessionFacts';
import { SessionHero } from './detail/SessionHero';
import { SessionNotice } from './detail/SessionNotice';
import { useBookingDraft } from './detail/useBookingDraft';

function useHeader(navigation, { id, kind, status, can }) {
  const editable = can.includes('session.edit') && status !== 'cancelled';
  useLayoutEffect(() => {
    const edit = () => navigation.navigate('EditSession', { sessionId: id });
    navigation.setOptions({
      title: kind === 'event' ? 'Event' : 'Session',
      headerRight: () => editable && <Button small kind="header" icon="pencil" label="Edit" onPress={edit} />,
    });
  }, [navigation, id, kind, editable]);
}

function SessionPage({ navigation, session, onRefresh }) {
  const now = useNow();
  const draft = useBookingDraft(session, now);
  const choice = <AttendeeChoice session={session} draft={draft} />;
  useHeader(navigation, session);

  return (
    <Screen
      hero={<SessionHero session={session} now={now} />}
      footer={draft.isOffered && <BookBar session={session} draft={draft} />}
      onRefresh={onRefresh}
    >
      <SessionNotice session={session} now={now} />
      {session.status === 'cancelled' && <SessionRefunds session={session} />}
      <OnTheDay session={session} now={now} />
      <FamilyBookings session={session} now={now} />
      {isOpen(session, now) && (
        <ClashWarning sessionId={session.id} everyWeek={draft.everyWeek} beforeBooking={draft.isExpected} />
      )}
      {draft.isExpected && choice}
      <SessionFacts session={session} now={now} />
      <OpenThread session={session} />
      {!draft.isExpected && choice}
      <OrganiserTools session={session} now={now} />
      {draft.made && <Confirmation session={session} bookings={draft.made} onClose={draft.dismiss} />}
    </Screen>
  );
}

export function SessionDetail({ navigation, route }) {
  const query = useSession(route.params.sessionId);
  const offersRegister = useClub().can.includes('register.take') && (query.isPaused || query.isError);
  const withRegister = (state) => (
    <Screen>
      <RegisterCard sessionId={route.params.sessionId} />
      {state}
    </Screen>
  );
  return (
    <Loaded query={query} around={offersRegister && withRegister}>
      {(session) => (
        <SessionPage key={session.id} navigation={navigation} session={session} onRefresh={query.refetch} />
      )}
    </Loaded>
  );
}
