import { addPaidSession, startPayingClub } from '../../support/money.js';
import { enrol } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';

test('Paid booking: the payment is paid, the booking is confirmed and the session appears on Home', async ({
  server,
  openAs,
}) => {
  const club = await startPayingClub(server);
  await club.founder.patch('/club', { refundPolicy: 'No refunds on the day.' });
  await addPaidSession(club);
  const member = await enrol(club, 'member', { name: 'Jo Marsh' });
  const page = await openAs(member, `/c/${club.id}/sessions`);
  const { press } = handsOn(page);
  const main = page.getByRole('main');

  await press('Skills camp');
  await press('Book');
  await expect(main).toContainText(
    /£5\.50.*Place held for 14:\d\d.*PayerJo Marsh.*Riverside Juniors.*No refunds on the day/,
  );
  await press('Pay £5.50');
  await press('Approve the payment');
  await expect(main).toContainText('PaidThe booking is confirmed.');
  expect(await member.list('/payments')).toMatchObject([{ status: 'paid', amount: 550 }]);
  expect(await member.list('/bookings')).toMatchObject([{ status: 'confirmed' }]);

  await press('Done');
  await press('Home');
  await expect(main).toContainText(/Your next bookings.*Skills camp.*Confirmed/);
});
