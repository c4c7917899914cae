import { addSession, signUp, startClub } from '../support/people.js';
import { expect, test } from './fixtures.js';

test('a stored list that cannot be drawn gives the error screen, and Restart recovers, still signed in', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/Minified React error #31/);
  const club = await startClub(await signUp(server));
  const session = await addSession(club);
  const page = await openAs(club.founder, `/c/${club.id}/sessions`);
  // Home's list has the same title, and may be stored before this screen's list has loaded.
  await page.waitForLoadState('networkidle');
  const storedKey = (title) => Object.keys(localStorage).find((key) => localStorage[key].includes(title));
  const key = await (await page.waitForFunction(storedKey, session.title)).jsonValue();

  await page.goto('/manifest.json');
  await page.evaluate(
    ([key, title]) => (localStorage[key] = localStorage[key].replaceAll(`"${title}"`, '{}')),
    [key, session.title],
  );
  await page.goto(`/c/${club.id}/sessions`);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();

  await page.getByRole('button', { name: 'Restart Hatstand' }).click();
  await expect(page.getByText(session.title).first()).toBeVisible();
});
