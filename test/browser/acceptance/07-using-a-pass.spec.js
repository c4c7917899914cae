import { addPaidSession, sellPass, startPayingClub, usesLeft } from '../../support/money.js';
import { enrol } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';

test('Using a pass: its 2 uses left become 1', async ({ server, openAs }) => {
  const club = await startPayingClub(server);
  const session = await addPaidSession(club);
  const member = await enrol(club);
  const pass = await sellPass(club, member, { uses: 2 });
  const page = await openAs(member, `/c/${club.id}/sessions/${session.id}`);
  const { press } = handsOn(page);
  const main = page.getByRole('main');

  await press('Book');
  await expect(page.getByRole('radio', { checked: true })).toContainText('2 uses left');
  await press('Pay with pass');
  await expect(main).toContainText('Booking confirmed');
  expect(await usesLeft(member, pass)).toBe(1);

  await page.goto(`/c/${club.id}/membership`);
  await expect(main).toContainText('1 use left');
});
