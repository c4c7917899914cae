import { addPlan, startPayingClub } from '../support/money';
import { openAs, press, see, server } from './phone';

jest.mock('../../app/src/services/checkoutService', () =>
  jest.requireActual('../../dev/standins/checkoutService'),
);

test('the stand-in for startPayment shows failed, pending and paid, and the server hears of none', async () => {
  const club = await startPayingClub(server);
  await addPlan(club);
  await openAs(club.founder, `/c/${club.id}/membership`);

  await press('Join a plan');
  await press('Pay £90.00');
  await see('Payment failed');
  await press('Retry');
  await see('Payment pending');
  await press('Done');
  await press('Join a plan');
  await press('Pay £90.00');
  await see('The membership is active');
  expect(await club.founder.list('/payments')).toHaveLength(0);
});
