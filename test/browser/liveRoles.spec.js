import { addSession } from '../support/people.js';
import { inTwoClubs, removeFrom, setRole } from '../support/twoClubs.js';
import { expect, test, REVOKED_ACCESS } from './fixtures.js';
import {
  button,
  pickerRow,
  shown,
  silenceSocket,
  storedText,
  switcher,
  switchTo,
  tab,
  watchForTogether,
} from './support/frame.js';

const NO_ACCESS = "You don't have access";

/** Opens a page, and waits until its socket is signed in. `readies` gains the socket each time it is. */
async function openLive(openAs, person, path) {
  const page = await openAs(person, null);
  const readies = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => JSON.parse(payload).type === 'ready' && readies.push(socket)),
  );
  await page.goto(path);
  await expect.poll(() => readies.length).toBe(1);
  return { page, readies };
}

test('R1 no committee screen follows a switch to a club where I am a member', async ({ server, openAs }) => {
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}`);
  await tab(page, 'Manage').click();
  await expect(shown(page, 'Club settings')).toBeVisible();
  const leaked = await watchForTogether(page, `Switch club. ${choir.name}`, 'aria-label="Manage"');

  await switchTo(page, choir);

  await expect(tab(page, 'Manage')).toHaveCount(0);
  await expect(page.getByText('Club settings')).toHaveCount(0);
  await page.goBack();
  await expect(switcher(page)).toContainText(football.name);
  await page.goForward();
  await expect(switcher(page)).toContainText(choir.name);
  expect(await leaked()).toBe(false);

  for (const path of ['manage', 'settings', 'people', 'sessions/new', `sessions/${choir.session.id}/edit`]) {
    await page.goto(`/c/${choir.id}/${path}?clubId=${football.id}`);
    await expect(shown(page, NO_ACCESS)).toBeVisible();
    await expect(button(page, 'Save')).toHaveCount(0);
  }
});

test('a promotion brings its controls to the open app, with a line saying why', async ({
  server,
  openAs,
}) => {
  const { person, choir } = await inTwoClubs(server);
  const { page } = await openLive(openAs, person, `/c/${choir.id}/sessions/${choir.session.id}`);
  await expect(button(page, 'Book')).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);

  await setRole(choir, person, 'committee');

  await expect(shown(page, /^You are now .*committee.* Ashcombe Choir/)).toBeVisible();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();
  await expect(switcher(page)).toContainText('Committee');
  await expect(tab(page, 'Manage')).toBeVisible();
});

test('a demotion closes the open form, and takes what only committee may read off the device', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { person, football } = await inTwoClubs(server);
  const { page } = await openLive(openAs, person, `/c/${football.id}/people`);
  await expect.poll(() => storedText(page)).toContain(football.founder.email);
  await button(page, 'Back').click();
  await tab(page, 'Manage').click();
  await page.getByRole('button', { name: 'Club settings' }).click();
  await page.getByLabel('Refund policy').fill('Half a thought');

  await setRole(football, person, 'member');

  await expect(shown(page, /^You are now .*member.* Riverside Juniors/)).toBeVisible();
  await expect(shown(page, NO_ACCESS)).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toContain(football.founder.email);
  await expect.poll(() => storedText(page)).not.toContain(football.joinCode);
  await button(page, 'Go to Home').click();
  await expect(switcher(page)).toContainText('Member');
  await expect(tab(page, 'Manage')).toHaveCount(0);
});

test('a club that was left on Manage opens on Home after a demotion', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { person, football, choir } = await inTwoClubs(server);
  const { page } = await openLive(openAs, person, `/c/${football.id}/manage`);
  await switchTo(page, choir);
  await switcher(page).click();

  await setRole(football, person, 'coach');

  await expect(pickerRow(page, football)).toContainText('Coach');
  await pickerRow(page, football).click();
  await expect(page).toHaveURL(`/c/${football.id}`);
});

test('removal wipes the club from the device and moves the person to the picker', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { person, football, choir } = await inTwoClubs(server);
  const { page } = await openLive(openAs, person, `/c/${football.id}/settings`);
  await page.getByLabel('Refund policy').fill('Half a thought');
  await expect.poll(() => storedText(page)).toContain(football.session.title);

  await removeFrom(football, person);

  await expect(shown(page, `The committee has removed you from ${football.name}`)).toBeVisible();
  await expect(page).toHaveURL('/account/clubs');
  await expect(pickerRow(page, football)).toHaveCount(0);
  await pickerRow(page, choir).click();
  await expect.poll(() => storedText(page)).toContain(choir.session.title);
  await expect.poll(() => storedText(page)).not.toContain(football.id);
});

test('a removal made while the app was closed is acted on when it opens', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { person, football, choir } = await inTwoClubs(server);
  const page = await openAs(person, `/c/${football.id}/sessions`);
  await expect.poll(() => storedText(page)).toContain(football.session.title);
  await page.goto('about:blank');
  await removeFrom(football, person);

  await page.goto(`/c/${choir.id}`);

  await expect.poll(() => storedText(page)).not.toContain(football.id);
});

test('a 403 says so, changes nothing and signs nobody out', async ({ server, openAs, expectInConsole }) => {
  expectInConsole(/status of 403/);
  const { person, football } = await inTwoClubs(server);
  const page = await openAs(person, null);
  await silenceSocket(page);
  await page.goto(`/c/${football.id}/settings`);
  await page.getByLabel('Refund policy').fill('No refunds');
  // A background request would detect the change before Save does.
  await page.waitForLoadState('networkidle');
  await setRole(football, person, 'member');

  await button(page, 'Save').click();

  await expect(shown(page, NO_ACCESS)).toBeVisible();
  expect((await football.founder.get('/club')).refundPolicy).toBe('');
  await button(page, 'Go to Home').click();
  await expect(switcher(page)).toContainText('Member');
});

test('the socket renews an expired token without reconnecting, and still brings changes', async ({
  server,
  openAs,
  passTime,
}) => {
  const { person, choir } = await inTwoClubs(server);
  const { page, readies } = await openLive(openAs, person, `/c/${choir.id}/sessions`);

  passTime({ minutes: 15 });

  await expect.poll(() => readies.length).toBe(2);
  expect(new Set(readies).size).toBe(1);
  await addSession(choir, { title: 'Evensong' });
  await expect(shown(page, 'Evensong')).toBeVisible();
});

test('a change made while the socket was down shows once it has reconnected', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const { person, choir } = await inTwoClubs(server);
  const page = await openAs(person, null);
  let down = true;
  await page.routeWebSocket('**/socket', (socket) => (down ? socket.close() : socket.connectToServer()));
  await page.goto(`/c/${choir.id}/sessions`);
  await expect(shown(page, choir.session.title)).toBeVisible();
  await addSession(choir, { title: 'Evensong' });
  await setRole(choir, person, 'coach');

  down = false;

  await expect(shown(page, 'Evensong')).toBeVisible();
  await expect(switcher(page)).toContainText('Coach');
});

test('a socket that dies without a word is found out by a ping and replaced', async ({ server, openAs }) => {
  const { person, choir } = await inTwoClubs(server);
  const page = await openAs(person, null);
  const lines = [];
  await page.clock.install();
  await page.routeWebSocket('**/socket', (socket) => {
    const line = { dead: false, heard: [] };
    lines.push(line);
    socket.connectToServer().onMessage((text) => {
      if (!line.dead) socket.send(text);
      line.heard.push(JSON.parse(text).type);
    });
  });
  await page.goto(`/c/${choir.id}/sessions`);
  await expect.poll(() => lines[0]?.heard ?? []).toContain('ready');
  await expect(shown(page, choir.session.title)).toBeVisible();
  lines[0].dead = true;

  await page.clock.fastForward(25_000);
  await expect.poll(() => lines[0].heard).toContain('pong');
  await page.clock.fastForward(10_000);

  await expect.poll(() => lines[1]?.heard ?? []).toContain('ready');
});
