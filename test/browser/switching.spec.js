import { addSession, signUp, startClub } from '../support/people.js';
import { inTwoClubs } from '../support/twoClubs.js';
import { expect, test } from './fixtures.js';
import {
  button,
  holdCalls,
  shown,
  signInOnWelcome,
  storedText,
  switcher,
  switchTo,
  tab,
  watchForTogether,
} from './support/frame.js';

// An intermittent failure in this file can be a data leak between clubs.
test.describe.configure({ retries: 0 });

const refusal = (status, code) => ({ status, json: { error: { code, message: 'Refused' } } });

test("S1 one club's late replies never show under another's name, and sign nobody out", async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 40[13]/);
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, null);
  const release = await holdCalls(page, football);
  await page.goto(`/c/${football.id}`);
  await tab(page, 'Sessions').click();
  const leaked = await watchForTogether(page, `Switch club. ${choir.name}`, football.session.title);
  const blamed = await watchForTogether(page, "You don't have access");
  await switchTo(page, choir);

  const [expired, forbidden, ...rest] = release();
  const retry = page.waitForResponse(
    (reply) =>
      reply.ok() &&
      reply.url() === expired.request().url() &&
      reply.request().headers()['x-club-id'] === football.id,
  );
  await expired.fulfill(refusal(401, 'not_signed_in'));
  await forbidden.fulfill(refusal(403, 'forbidden'));
  await Promise.all(rest.map((route) => route.continue()));
  await retry;
  await expect.poll(() => storedText(page)).toContain(football.session.title);

  await tab(page, 'Sessions').click();
  await expect(shown(page, choir.session.title)).toBeVisible();
  await switchTo(page, football);
  await expect(shown(page, football.session.title)).toBeVisible();
  await switchTo(page, choir);
  expect(await leaked()).toBe(false);
  expect(await blamed()).toBe(false);
});

test('S2 each browser tab keeps its own club, for a form and on reload', async ({ server, openAs }) => {
  const person = await signUp(server);
  const hall = await startClub(person, { name: 'Marden Hall' });
  const band = await startClub(person, { name: 'Silver Band' });
  const first = await openAs(person, `/c/${hall.id}/settings`);
  await first.getByLabel('Refund policy').fill('A week’s notice');
  const second = await first.context().newPage();
  await second.goto(`/c/${band.id}`);
  await expect(switcher(second)).toContainText(band.name);

  await button(first, 'Save').click();

  await expect.poll(async () => (await hall.founder.get('/club')).refundPolicy).toBe('A week’s notice');
  expect((await band.founder.get('/club')).refundPolicy).toBe('');
  for (const [page, club] of [
    [first, hall],
    [second, band],
  ]) {
    await expect(switcher(page)).toContainText(club.name);
    await page.goto('/');
    await expect(switcher(page)).toContainText(club.name);
    await page.reload();
    await expect(switcher(page)).toContainText(club.name);
  }
});

test('S3 a link into another of my clubs makes it active and opens the item', async ({ server, openAs }) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}`);
  await expect(switcher(page)).toContainText(football.name);

  await page.goto(`/c/${choir.id}/sessions/${choir.session.id}`);

  await expect(shown(page, choir.session.title)).toBeVisible();
  await expect(page.getByRole('banner')).toContainText(choir.name);
  await expect(page).toHaveTitle(`Session · ${choir.name} · Hatstand`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL(`/c/${choir.id}`);
  const restarted = await page.context().newPage();
  await restarted.goto('/');
  await expect(switcher(restarted)).toContainText(choir.name);
});

test('S3 a link waits through a reload and sign-in', async ({ server, page }) => {
  const { person, choir } = await inTwoClubs(server);
  const link = `/c/${choir.id}/sessions/${choir.session.id}`;
  await page.goto(link);
  await expect(button(page, 'Sign in')).toBeVisible();
  await page.reload();

  await signInOnWelcome(page, person);

  await expect(shown(page, choir.session.title)).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('S3 a link is not lost when the stored sign-in turns out to have expired', async ({
  server,
  openAs,
  passTime,
}) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}`);
  await expect(switcher(page)).toContainText(football.name);
  await page.goto('about:blank');
  passTime({ days: 181 });
  const link = `/c/${choir.id}/sessions/${choir.session.id}`;

  await page.goto(link);
  await signInOnWelcome(page, person);

  await expect(shown(page, choir.session.title)).toBeVisible();
  await expect(page).toHaveURL(link);
});

test('a link into a club I am not in says so, and leaves my own club active', async ({ server, openAs }) => {
  const { football, choir } = await inTwoClubs(server);
  const page = await openAs(choir.founder, `/c/${football.id}/sessions/${football.session.id}`);
  await expect(shown(page, "You're not in this club")).toBeVisible();
  await expect(page.getByText(football.name)).toHaveCount(0);

  await page.goto(`/c/${choir.id}/no/such/page`);
  await expect(shown(page, "There's nothing at this address")).toBeVisible();
  await expect(page).toHaveURL(`/c/${choir.id}/no/such/page`);
  await button(page, 'Go to the start').click();
  await expect(switcher(page)).toContainText(choir.name);
});

test('a visited club paints from its cache on the tab where it was left, then refreshes', async ({
  server,
  openAs,
}) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}/sessions`);
  await expect(shown(page, football.session.title)).toBeVisible();
  await switchTo(page, choir);
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
  const release = await holdCalls(page, football);
  await addSession(football, { title: 'Cup final' });

  await switchTo(page, football);

  await expect(page).toHaveURL(`/c/${football.id}/sessions`);
  await expect(shown(page, football.session.title)).toBeVisible();
  await Promise.all(release().map((route) => route.continue()));
  await expect(shown(page, 'Cup final')).toBeVisible();
});

test('opening the picker warms a club never visited, which then opens offline', async ({
  server,
  openAs,
}) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}`);
  await switcher(page).click();
  await expect.poll(() => storedText(page)).toContain(choir.session.title);
  await page.keyboard.press('Escape');
  await expect(switcher(page)).toBeFocused();
  await page.context().setOffline(true);

  await switchTo(page, choir);

  await expect(shown(page, choir.session.title)).toBeVisible();
  await expect(shown(page, /^Offline – last updated \d\d:\d\d/)).toBeVisible();
});

test("a half-filled form asks before Back, the browser's Back or closing the tab loses it", async ({
  server,
  openAs,
}) => {
  const club = await startClub(await signUp(server));
  const page = await openAs(club.founder, `/c/${club.id}/manage`);
  await page.getByRole('button', { name: 'Club settings' }).click();
  await page.getByLabel('Refund policy').fill('Half a thought');

  for (const leave of [() => button(page, 'Back').click(), () => page.goBack()]) {
    await leave();
    await button(page, 'Keep editing').click();
    await expect(page).toHaveURL(`/c/${club.id}/settings`);
  }
  const [question] = await Promise.all([page.waitForEvent('dialog'), page.close({ runBeforeUnload: true })]);
  await question.dismiss();
  await expect(page.getByLabel('Refund policy')).toHaveValue('Half a thought');

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(`/c/${club.id}/manage`);
});

test('a create whose reply was lost is made once when the person tries again', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/ERR_FAILED/);
  const { football } = await inTwoClubs(server);
  const page = await openAs(football.founder, `/c/${football.id}/sessions/${football.session.id}/copy`);
  await page.getByLabel('Title', { exact: true }).fill('Cup final');
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route(`${server.url}/sessions`, loseReply, { times: 1 });

  await button(page, 'Save').click();
  await expect(shown(page, "Hatstand can't be reached")).toBeVisible();
  await button(page, 'Save').click();

  await expect(page).not.toHaveURL(/copy$/);
  const titles = (await football.founder.list('/sessions')).map(({ title }) => title);
  expect(titles.sort()).toEqual(['Cup final', football.session.title]);
});
