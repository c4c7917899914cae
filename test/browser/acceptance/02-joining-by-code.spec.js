import { signUp, startClub } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';

test('Joining by code: the club appears in Club Picker with the role member', async ({ server, openAs }) => {
  const club = await startClub(await signUp(server), { name: 'Tuesday Singers' });
  const page = await openAs(await signUp(server));
  const { press, type } = handsOn(page);
  await expect(page.getByText("You're not in any club yet")).toBeVisible();

  await press('Join with a code');
  await type('Join code', club.joinCode.toLowerCase());
  await press('Find club');
  await expect(page.getByRole('heading', { name: 'Tuesday Singers' })).toBeVisible();
  await press('Join club');

  await page.getByRole('button', { name: /^Switch club/ }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Tuesday Singers' })).toContainText(
    'Member',
  );
});
