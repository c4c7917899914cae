import { signUp, startClub } from '../support/people.js';
import { expect, test } from './fixtures.js';
import { tab } from './support/frame.js';

const PRIVATE_USE_CHARACTER = /\p{Co}/u;

test('icons render even if their font outlasts the load timeout', async ({ server, openAs }) => {
  const club = await startClub(await signUp(server));
  const page = await openAs(club.founder, null);
  await page.route('**/*.ttf', () => {});
  await page.clock.install();
  await page.goto(`/c/${club.id}`, { waitUntil: 'domcontentloaded' });
  await expect(tab(page, 'Home')).toBeVisible();

  await page.clock.fastForward(20_000);

  await expect(tab(page, 'Home')).toContainText(PRIVATE_USE_CHARACTER);
});
