import { readFile } from 'node:fs/promises';
import { book, cancelBooking, editSession } from '../support/bookings.js';
import {
  addPaidSession,
  addPlan,
  bookAndPay,
  INSTRUCTIONS,
  pay,
  record,
  sell,
  sellPass,
  startPayingClub,
  usesLeft,
} from '../support/money.js';
import { addDependant, enrol, signUp, startClub } from '../support/people.js';
import { expect, test } from './fixtures.js';
import { button } from './support/frame.js';
import { handsOn } from './support/hands.js';

async function visit(openAs, person, path) {
  const page = await openAs(person, `/c/${person.clubId}/${path}`);
  return { page, main: page.getByRole('main'), ...handsOn(page) };
}

test('a declined card offers Retry, and a pending one turns to paid by itself', async ({
  server,
  openAs,
}) => {
  const club = await startPayingClub(server);
  const [member, session] = [await enrol(club), await addPaidSession(club)];
  const { page, main, press } = await visit(openAs, member, `sessions/${session.id}`);
  await press('Book');
  await button(page, 'Pay £5.50').dblclick();
  await press('Decline the card');
  await expect(main).toContainText('Payment failed');
  expect(await member.list('/bookings')).toMatchObject([{ status: 'pending_payment' }]);

  await press('Retry');
  await press('Leave it pending');
  await expect(main).toContainText('Payment pending');
  server.cards.settle(server.cards.chargesOf(club)[1], 'paid');
  await expect(main).toContainText('The booking is confirmed');
  expect(server.cards.chargesOf(club)).toMatchObject([{ status: 'failed' }, { status: 'paid' }]);
});

test('a parent pays directly for two, not while offline, and Home lists each until it is recorded', async ({
  server,
  openAs,
}) => {
  const club = await startPayingClub(server);
  const person = await signUp(server, { name: 'Jo Marsh' });
  const child = await addDependant(person, { name: 'Robin Marsh' });
  const parent = await enrol(club, 'member', { person, dependantIds: [child.id] });
  await addPaidSession(club);
  const { page, main, press } = await visit(openAs, parent, '');
  for (const name of ['Skills camp', 'Jo Marsh', 'Robin Marsh', 'Book', 'Pay the club directly'])
    await press(name);
  await page.context().setOffline(true);
  await expect(button(page, 'Confirm')).toBeDisabled();
  await page.context().setOffline(false);
  for (const name of ['Confirm', 'Next: pay for Robin Marsh', 'Pay the club directly', 'Confirm'])
    await press(name);
  await expect(main).toContainText(INSTRUCTIONS);
  const payments = await parent.list('/payments');
  await expect(main).toContainText(payments[0].reference);

  await press('Done');
  await expect(main).toContainText('£5.50 unpaid');
  await press('Back');
  await expect(main).toContainText(/Unpaid.*Jo Marsh.*£5\.50.*Robin Marsh.*£5\.50/);
  for (const payment of payments) await record(club, payment);
  await expect(main).not.toContainText('Unpaid');
});

test('a booking that is owed directly can be paid by card or with a pass instead', async ({
  server,
  openAs,
}) => {
  const club = await startPayingClub(server);
  server.cards.behave(club, 'paid');
  const member = await enrol(club);
  const pass = await sellPass(club, member);
  for (const title of ['Nets', 'Gala'])
    await bookAndPay(member, await addPaidSession(club, { title }), 'direct');

  const { main, press } = await visit(openAs, member, 'membership');
  for (const name of ['Nets', 'Pay by card instead', 'Pay £5.50']) await press(name);
  await expect(main).toContainText(/MethodCardPaid on/);
  for (const name of ['Done', 'Gala', 'Use a pass instead', 'Pay with pass']) await press(name);
  await expect(main).toContainText(/1 use left.*Payment history/);
  expect(await usesLeft(member, pass)).toBe(1);
  expect(await member.list('/payments/unpaid')).toEqual([]);
});

test('a pass chosen on the waitlist takes the place that comes free', async ({ server, openAs }) => {
  const club = await startPayingClub(server);
  const [member, session] = [await enrol(club), await addPaidSession(club, { capacity: 1 })];
  const ahead = await book(club.founder, session);
  await sellPass(club, member);
  const { main, press } = await visit(openAs, member, `sessions/${session.id}`);
  for (const name of ['Join waitlist', 'Choose how to pay', 'Confirm']) await press(name);
  await expect(main).toContainText('No. 1 on the waitlist');
  await cancelBooking(club.founder, ahead);
  await expect(main).toContainText('Confirmed');
});

test('Home warns of a membership about to end, and Renew runs on from its last day', async ({
  server,
  openAs,
}) => {
  server.clock.advance({ days: -25 });
  const club = await startPayingClub(server, { currency: 'JPY' });
  const member = await enrol(club);
  await sell(club, await addPlan(club, { periodMonths: 1, price: 1500 }), member);
  server.clock.reset();
  server.cards.behave(club, 'paid');

  const { page, main, press } = await visit(openAs, member, '');
  await page.getByText(/^Your membership ends on/).click();
  for (const name of ['Renew', 'Pay ¥1,500']) await press(name);
  await expect(main).toContainText(/The membership is active.*Reference/);
  await press('Done');
  await expect(main).toContainText('Payment history');
  await expect(main).not.toContainText('ends soon');
  const [renewal, first] = await member.list('/memberships');
  expect(renewal.startsOn).toBe(first.endsOn);
});

test('committee sets up plans and a pass with prices typed four ways, and retires one', async ({
  server,
  openAs,
}) => {
  const club = await startPayingClub(server);
  const { page, main, press, type } = await visit(openAs, club.founder, 'manage');
  await press('Plans and passes');
  for (const [add, price] of [
    ['Add a plan', '5'],
    ['Add a plan', '5.5'],
    ['Add a plan', '5,50'],
    ['Add a pass', '£5.50'],
  ]) {
    await press(add);
    await type('Name', `Typed ${price}`);
    await type('Price', price);
    await press('Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  expect(await club.founder.list('/plans')).toMatchObject([{ price: 500 }, { price: 550 }, { price: 550 }]);
  expect(await club.founder.list('/pass-types')).toMatchObject([{ price: 550, uses: 10, validMonths: null }]);

  await press('Typed 5');
  await press('Retire this plan');
  await expect(main).toContainText(/Retired.*Typed 5/);
  expect(await club.founder.list('/plans')).toHaveLength(2);
});

test('a treasurer records, refunds, finds who has no membership, filters and exports', async ({
  server,
  openAs,
}) => {
  const club = await startPayingClub(server);
  server.cards.behave(club, 'paid');
  const [ann, ben] = await Promise.all(
    ['Ann Ash', 'Ben Birch'].map((name) => enrol(club, 'member', { name })),
  );
  const session = await addPaidSession(club);
  await pay(ann, await addPlan(club), 'direct');
  await bookAndPay(ben, session, 'card');
  await editSession(club.founder, session, { status: 'cancelled' });

  const { page, main, press } = await visit(openAs, club.founder, '');
  for (const name of ['1 refund to settle', 'Refund: Ben Birch', 'Refund']) await press(name);
  await expect(main).toContainText('No refunds to settle');
  for (const name of ['Unpaid · 1', 'Record as paid']) await press(name);
  await expect(main).toContainText(/Net£90\.00.*Taken£95\.50.*Refunds−£5\.50.*Nothing is unpaid/);

  await press('No membership');
  await expect(main).toContainText('Ben Birch');
  await expect(main).not.toContainText('Ann Ash');
  for (const name of ['Record a payment for Ben Birch', 'Full year', 'Record as paid']) await press(name);
  await expect(main).not.toContainText('Ben Birch');

  for (const name of ['All', 'Everything', 'Full year', 'All time', 'This year']) await press(name);
  await expect(main).toContainText('Taken£180.00');
  const [download] = await Promise.all([page.waitForEvent('download'), press('Export')]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(
    /^\ufeffDate.*\r\n.*Ben Birch.*\r\n.*Ann Ash.*\r\n$/,
  );

  await page.goto(`/c/${club.id}/manage`);
  await press('Club log');
  await expect(main).toContainText("Tess Treasurer refunded Ben Birch's £5.50 for Skills camp");
});

test('committee takes cash for a held place from the list of who is booked', async ({ server, openAs }) => {
  const club = await startPayingClub(server);
  const session = await addPaidSession(club);
  await book(club.founder, session, await enrol(club, 'member', { name: 'Ann Ash' }));
  const { main, press } = await visit(openAs, club.founder, `sessions/${session.id}/bookings`);
  for (const name of ['Record a payment for Ann Ash', 'Record as paid']) await press(name);
  await expect(main).toContainText('Confirmed');
});

test('with no way to pay, committee is told as they set a price, and Checkout says so', async ({
  server,
  openAs,
}) => {
  await server.restart({ env: { PAYMENT_ADAPTER: '' } });
  const club = await startClub(await signUp(server));
  const { page, main, press, type } = await visit(openAs, club.founder, 'membership');
  for (const name of ['Set up plans and passes', 'Add a plan']) await press(name);
  await type('Name', 'Full year');
  await type('Price', '90');
  await expect(page.getByRole('dialog')).toContainText('Members have no way to pay yet');
  for (const name of ['Save', 'Back', 'Join a plan']) await press(name);
  await expect(main).toContainText("This club can't take payments yet");
  await page.close();
  await server.restart();
});
