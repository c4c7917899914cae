import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addDependant, addSession, enrol, signUp, startClub } from '../support/people';
import { openAs, press, screen, see, server, type } from './phone';

/** Answers the phone's own picker: iOS's one set of wheels, or each of Android's dialogs in turn. */
async function pick(date, androidModes) {
  if (Platform.OS === 'ios') {
    await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
    return press('Done');
  }
  for (const mode of androidModes) {
    const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dialog.mode).toBe(mode);
    await act(async () => dialog.onValueChange({}, date));
  }
}

test('a parent books a child in three taps from Sessions', async () => {
  const club = await startClub(await signUp(server));
  const person = await signUp(server);
  const child = await addDependant(person, { name: 'Robin Lee' });
  const parent = await enrol(club, 'member', { person, dependantIds: [child.id] });
  await addSession(club, { title: 'Nets' });
  await openAs(parent, `/c/${club.id}/sessions`);

  await press('Nets');
  await press('Robin Lee');
  await press('Book');
  await see('Booking confirmed');
  expect(await parent.list('/bookings')).toMatchObject([{ personRef: child.id, status: 'confirmed' }]);
});

test("the phone's pickers set a weekly session by the club's clocks", async () => {
  const club = await startClub(await signUp(server), { timeZone: 'Asia/Tokyo' });
  await openAs(club.founder, `/c/${club.id}/sessions/new`);
  const typed = { Title: 'Kendo', Category: 'Training', Venue: 'Dojo', Capacity: '10' };
  for (const [label, text] of Object.entries(typed)) await type(label, text);

  await press(/^Start:/);
  await pick(new Date('2099-03-18T18:00'), ['date', 'time']);
  await see('19:00');
  await press(/^End:/);
  await pick(new Date('2099-03-18T19:30'), ['date', 'time']);
  await press(/^Repeat weekly until:/);
  await pick(new Date('2099-03-25T12:00'), ['date']);
  await press('Save');

  await see('10 places left');
  expect(await club.founder.list('/sessions')).toMatchObject([
    { startsAt: '2099-03-18T09:00:00.000Z', endsAt: '2099-03-18T10:30:00.000Z' },
    { startsAt: '2099-03-25T09:00:00.000Z' },
  ]);
});
