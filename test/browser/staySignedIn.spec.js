import { addSession, signUp, startClub } from '../support/people.js';
import { inTwoClubs } from '../support/twoClubs.js';
import { expect, test, REVOKED_ACCESS } from './fixtures.js';
import {
  button,
  holdCalls,
  shown,
  signInOnWelcome,
  signOut,
  silenceSocket,
  storedText,
  switcher,
  switchTo,
  tab,
  watchForTogether,
} from './support/frame.js';

const OFFLINE_BAR = /^Offline – last updated \d\d:\d\d/;

test('S4 ten calls from two tabs with an expired token all succeed, and share the refresh', async ({
  server,
  openAs,
  passTime,
}) => {
  const { person, football, choir } = await inTwoClubs(server);
  const first = await openAs(person, null);
  const browser = first.context();
  await silenceSocket(first);
  const tabs = new Map([
    [first, football],
    [await browser.newPage(), choir],
  ]);
  for (const [page, club] of tabs) {
    await page.goto(`/c/${club.id}`);
    await tab(page, 'Sessions').click();
    await expect(shown(page, club.session.title)).toBeVisible();
  }
  await browser.setOffline(true);
  for (const page of tabs.keys()) await expect(shown(page, OFFLINE_BAR)).toBeVisible();
  passTime({ minutes: 16 });
  const replies = [];
  browser.on('response', (reply) => replies.push(reply));
  const callsThatGot = (status) =>
    replies
      .filter((reply) => reply.status() === status && reply.request().headers().authorization)
      .map((reply) => `${tabs.get(reply.frame().page()).name} ${reply.url()}`)
      .sort();

  // Coming back online makes each tab refetch all that it shows, at once.
  await browser.route('**/auth/refresh', async (route) => {
    await expect.poll(() => callsThatGot(401).length).toBeGreaterThanOrEqual(10);
    await route.continue();
  });
  await browser.setOffline(false);

  await expect.poll(() => callsThatGot(200).length).toBeGreaterThanOrEqual(10);
  await expect.poll(() => callsThatGot(200)).toEqual(expect.arrayContaining(callsThatGot(401)));
  expect(replies.filter((reply) => reply.url().endsWith('/auth/refresh'))).toHaveLength(1);
  for (const [page, club] of tabs) await expect(switcher(page)).toContainText(club.name);
});

test('S5 with an expired token and no network, the app starts signed in with its lists', async ({
  server,
  openAs,
  passTime,
}) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${choir.id}/sessions`, { serviceWorkers: 'allow' });
  await expect.poll(() => storedText(page)).toContain(choir.session.title);
  // Too far off to be among the registers that the app stores, so only the list can have stored it.
  const distant = await addSession(football, {
    title: 'Summer tour',
    startsAt: server.clock.after({ days: 90 }),
  });
  await page.goto(`/c/${football.id}/sessions`);
  await expect.poll(() => storedText(page)).toContain(distant.title);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  passTime({ hours: 26 });
  await page.clock.setSystemTime(server.clock());

  await page.goto('/');

  await expect(shown(page, football.session.title)).toBeVisible();
  await expect(shown(page, OFFLINE_BAR)).toBeVisible();
  await switchTo(page, choir);
  await expect(shown(page, choir.session.title)).toBeVisible();
  const refetched = page.waitForResponse((reply) => reply.ok() && reply.url().endsWith('/sessions'));
  await page.context().setOffline(false);
  await refetched;
  await expect(shown(page, OFFLINE_BAR)).toBeHidden();
});

test('a refresh that fails on the server signs nobody out, and Retry carries on', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 503/);
  const { person, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${choir.id}/sessions`);
  await expect.poll(() => storedText(page)).toContain(choir.session.title);
  await silenceSocket(page);
  await page.route('**/auth/refresh', (route) => route.fulfill({ status: 503, body: 'Down' }));

  await page.reload();

  await expect(shown(page, "Couldn't update")).toBeVisible();
  await expect(shown(page, choir.session.title)).toBeVisible();
  await page.unroute('**/auth/refresh');
  await button(page, 'Retry').click();
  await expect(shown(page, "Couldn't update")).toBeHidden();
});

test('a call that is never answered shows loading, then stops and offers Retry', async ({
  server,
  openAs,
}) => {
  const { person, choir } = await inTwoClubs(server);
  const page = await openAs(person, null);
  const release = await holdCalls(page, choir);

  await page.goto(`/c/${choir.id}/sessions`);

  await expect(page.getByRole('main').getByRole('progressbar')).toBeVisible();
  await expect(shown(page, 'That took too long')).toBeVisible({ timeout: 25_000 });
  release();
  await button(page, 'Retry').click();
  await expect(shown(page, choir.session.title)).toBeVisible();
});

test('an expired sign-in returns to Welcome and keeps the active club', async ({
  server,
  openAs,
  passTime,
}) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}`);
  await switchTo(page, choir);
  await tab(page, 'Sessions').click();
  await expect.poll(() => storedText(page)).toContain(choir.session.title);

  passTime({ days: 181 });

  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(choir.session.title);
  await signInOnWelcome(page, person);
  await expect(page).toHaveURL(`/c/${choir.id}/sessions`);
});

test("S6 after a sign-out, nothing of that person's is stored or reaches the next", async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const { person, football } = await inTwoClubs(server);
  const hall = await startClub(await signUp(server), { name: 'Marden Hall' });
  const page = await openAs(person, `/c/${football.id}`);
  await tab(page, 'Sessions').click();
  await expect.poll(() => storedText(page)).toContain(football.session.title);

  await signOut(page);

  await expect.poll(() => storedText(page)).not.toMatch(new RegExp(`${person.id}|${football.id}`));
  const sawClub = await watchForTogether(page, football.name);
  const sawSession = await watchForTogether(page, football.session.title);
  await signInOnWelcome(page, hall.founder);
  await expect(switcher(page)).toContainText(hall.name);
  await page.goBack();
  await expect(shown(page, "You're not in this club")).toBeVisible();
  expect([await sawClub(), await sawSession()]).toEqual([false, false]);
});

test("S6 other tabs follow a sign-out, and the next person's sign-in", async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const { person, football, choir } = await inTwoClubs(server);
  const hall = await startClub(await signUp(server), { name: 'Marden Hall' });
  const page = await openAs(person, `/c/${choir.id}`);
  const other = await page.context().newPage();
  await other.goto(`/c/${football.id}/settings`);
  await other.getByLabel('Refund policy').fill('Half a thought');

  await signOut(page);
  await expect(button(other, 'Sign in')).toBeVisible();
  await signInOnWelcome(page, hall.founder);

  await expect(switcher(other)).toContainText(hall.name);
  expect(await storedText(other)).not.toContain(person.id);
});

test("S6 a tab that missed the change of person never sends one person's form as the other", async ({
  server,
  openAs,
  passTime,
}) => {
  const { person, football } = await inTwoClubs(server);
  const page = await openAs(person, null);
  await silenceSocket(page);
  await page.goto(`/c/${football.id}/settings`);
  await page.getByLabel('Refund policy').fill('Half a thought');
  // A background request would detect the change before Save does.
  await page.waitForLoadState('networkidle');
  const { email, password } = football.founder;
  await page.request.post('/auth/login', { data: { email, password, cookie: true } });
  passTime({ minutes: 16 });

  await button(page, 'Save').click();

  await button(page, 'Profile').click();
  await expect(shown(page, email)).toBeVisible();
  expect((await football.founder.get('/club')).refundPolicy).toBe('');
});

test('a sign-out with no network holds at once, and reaches the server later', async ({ server, openAs }) => {
  const { person, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${choir.id}/sessions`);
  await expect(shown(page, choir.session.title)).toBeVisible();
  await page.context().setOffline(true);

  await signOut(page);

  await expect(button(page, 'Sign in')).toBeVisible();
  await page.goto('about:blank');
  await page.context().setOffline(false);
  expect(await person.list('/me/sign-ins')).toHaveLength(2);
  await page.goto('/');
  await expect.poll(() => person.list('/me/sign-ins')).toHaveLength(1);
  await expect(button(page, 'Sign in')).toBeVisible();
});
