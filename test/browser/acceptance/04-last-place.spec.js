import { addSession, enrol, signUp, startClub } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';

test('Last place: it is confirmed, 0 places are left, and a second user sees Join waitlist', async ({
  server,
  openAs,
}) => {
  const club = await startClub(await signUp(server));
  const session = await addSession(club, { title: 'Nets', capacity: 1 });
  const [ann, ben] = await Promise.all([enrol(club), enrol(club)]);
  const first = await openAs(ann, `/c/${club.id}/sessions`);
  const second = await openAs(ben, `/c/${club.id}/sessions/${session.id}`);
  await expect(second.getByRole('main')).toContainText('1 place left');

  const { press } = handsOn(first);
  await press('Nets');
  await press('Book');
  await expect(first.getByRole('dialog')).toContainText('Booking confirmed');
  await press('Done');
  await expect(first.getByRole('main')).toContainText('0 places left');
  expect(await ann.list('/bookings')).toMatchObject([{ status: 'confirmed' }]);

  await handsOn(second).press('Join waitlist');
  await expect(second.getByRole('dialog')).toContainText('No. 1 on the waitlist');
  await handsOn(second).press('Done');

  await press('Cancel booking');
  await first.getByRole('button', { name: 'Cancel booking', exact: true }).click();
  await expect(second.getByRole('main')).toContainText('Confirmed');
});
