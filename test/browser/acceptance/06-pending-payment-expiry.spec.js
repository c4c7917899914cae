import { readSession } from '../../support/bookings.js';
import { addPaidSession, startPayingClub } from '../../support/money.js';
import { enrol } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';

test('Pending payment expiry: after 15 minutes the booking is cancelled and the place is freed', async ({
  server,
  openAs,
  passTime,
}) => {
  const club = await startPayingClub(server);
  const session = await addPaidSession(club, { capacity: 1 });
  const member = await enrol(club);
  const page = await openAs(member, `/c/${club.id}/sessions/${session.id}`);
  const { press } = handsOn(page);
  const main = page.getByRole('main');

  await press('Book');
  await expect(main).toContainText('Place held for');
  passTime({ minutes: 14 });
  await server.sweep();
  expect(await readSession(member, session)).toMatchObject({ placesLeft: 0 });

  passTime({ minutes: 1 });
  await server.sweep();
  await expect(main).toContainText('The hold has run out');
  await press('Done');
  await expect(main).toContainText('1 place left');
  expect(await member.list('/bookings')).toMatchObject([{ status: 'cancelled' }]);
});
