import { addDependant, addSession, enrol, signUp, startClub } from '../../support/people';
import { openAs, press, see, server, type } from '../phone';
import { pick } from '../support/datePicker';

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

  await pick(/^Start:/, new Date('2099-03-18T18:00'));
  await see('19:00');
  await pick(/^End:/, new Date('2099-03-18T19:30'));
  await pick(/^Repeat weekly until:/, new Date('2099-03-25T12:00'), ['date']);
  await press('Save');

  await see('10 places left');
  expect(await club.founder.list('/sessions')).toMatchObject([
    { startsAt: '2099-03-18T09:00:00.000Z', endsAt: '2099-03-18T10:30:00.000Z' },
    { startsAt: '2099-03-25T09:00:00.000Z' },
  ]);
});
