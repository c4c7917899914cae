import { readFile } from 'node:fs/promises';
import { markAll, sendMarks, setUpRegister } from '../support/registers.js';
import { expect, test } from './fixtures.js';
import { shown, storedText, switchTo, tab } from './support/frame.js';
import { handsOn } from './support/hands.js';
import { loseSignal, markKey, rowsThatSay } from './support/pitch.js';

test('after a cold start with no signal, a register and its walk-ins work in a club never opened here', async ({
  server,
  openAs,
}) => {
  const first = await setUpRegister(server);
  const { club, sister, session, onServer } = await setUpRegister(server, {
    person: first.coach,
    name: 'Marden Hall',
  });
  const page = await openAs(first.coach, `/c/${first.club.id}`, { serviceWorkers: 'allow' });
  const { press, type } = handsOn(page);
  await page.evaluate(() => navigator.serviceWorker.ready);
  const keptRegister = `/registers\\",{\\"id\\":\\"${session.id}`;
  await loseSignal(page, keptRegister, sister.id);
  await page.reload();

  await switchTo(page, club);
  await press('Take Register');
  await press('Absent: Ben');
  await press('Mark the rest present');
  await press('Add a walk-in');
  await type('Search people', 'ZOE mol');
  await expect(page.getByRole('dialog')).not.toContainText('Pat Lee');
  await press('Zoë Møller');
  await press('Done');
  for (const name of ['3 present', '1 absent', '0 late', '0 to mark']) {
    await expect(page.getByRole('img', { name })).toBeVisible();
  }

  await press('Save');
  await page.context().setOffline(false);
  await expect
    .poll(onServer)
    .toEqual({ Ada: 'present', Ben: 'absent', Cy: 'present', 'Zoë Møller': 'present' });
});

test('with no signal, committee reaches any register from Home, or from a session never opened', async ({
  server,
  openAs,
}) => {
  const { club } = await setUpRegister(server);
  const page = await openAs(club.founder, `/c/${club.id}/sessions`);
  const { press } = handsOn(page);
  await expect(shown(page, 'Nets')).toBeVisible();
  await loseSignal(page, 'walkIn');

  for (const taps of [
    ['Nets', 'Take Register'],
    ['Back', 'Back', 'Home', 'Registers', 'Nets'],
  ]) {
    for (const name of taps) await press(name);
    await expect(markKey(page, 'Present: Ada')).toBeVisible();
  }
});

test('marks wait for Save, Undo takes back one tap at a time, and leaving asks first', async ({
  server,
  openAs,
}) => {
  const { coach, path, onServer } = await setUpRegister(server);
  const page = await openAs(coach, path);
  const { press } = handsOn(page);
  for (const name of ['Late: Ada', 'Absent: Ada', 'Absent: Ada', 'Mark the rest present', 'Undo', 'Undo'])
    await press(name);
  await expect(markKey(page, 'Late: Ada')).toBeChecked();
  await expect(rowsThatSay(page, 'Not marked')).toHaveCount(2);

  await press('Back');
  await expect(shown(page, 'You have 1 unsaved mark.')).toBeVisible();
  await press('Keep marking');
  expect(await onServer()).toEqual({});

  await press('Back');
  await press('Save and leave');
  await expect(shown(page, '1 of 3 marked')).toBeVisible();
  expect(await onServer()).toEqual({ Ada: 'late' });
});

test('a register left untouched for two minutes saves itself', async ({ server, openAs }) => {
  const { coach, path, onServer } = await setUpRegister(server);
  const page = await openAs(coach, null);
  await page.clock.install();
  await page.goto(path);
  await handsOn(page).press('Late: Ada');
  await expect(shown(page, '1 mark to save')).toBeVisible();
  await page.clock.fastForward('02:00');
  await expect.poll(onServer).toEqual({ Ada: 'late' });
});

test('two people who take one register each see the merge, who marked whom, and an overturned absent', async ({
  server,
  openAs,
}) => {
  const { club, coach, path, onServer } = await setUpRegister(server);
  const [dan, sam] = await Promise.all([openAs(coach, path), openAs(club.founder, path)]);
  await loseSignal(dan, 'walkIn');
  await handsOn(dan).press('Absent: Ada');
  await sam.reload();
  for (const name of ['Late: Ada', 'Late: Ben', 'Save']) await handsOn(sam).press(name);
  await expect(rowsThatSay(sam, 'Synced')).toHaveCount(2);
  server.clock.advance({ minutes: 1 });
  await dan.clock.setSystemTime(server.clock());
  for (const name of ['Present: Ben', 'Save']) await handsOn(dan).press(name);
  await dan.context().setOffline(false);

  await expect(shown(dan, 'Ada was marked absent by you, then late by Sam Okafor.')).toBeVisible();
  await expect(shown(sam, 'Ada was marked absent by Dan Whitlock, then late by you.')).toBeVisible();
  await expect(shown(dan, /\d by Sam Okafor/)).toBeVisible();
  await expect(shown(sam, /\d by Dan Whitlock/)).toBeVisible();
  for (const page of [dan, sam]) {
    for (const label of ['Late: Ada', 'Present: Ben']) await expect(markKey(page, label)).toBeChecked();
    await handsOn(page).press('Back');
    await expect(shown(page, '1 absence overturned')).toBeVisible();
  }
  expect(await onServer()).toEqual({ Ada: 'late', Ben: 'present' });
});

test('on a device whose clock is years slow and then goes backwards, each correction still stands', async ({
  server,
  openAs,
}) => {
  const { club, coach, session, children, path, onServer } = await setUpRegister(server);
  await markAll(club.founder, session, [children[0]], 'present');
  const page = await openAs(coach, null);
  const { press } = handsOn(page);
  await page.clock.setSystemTime('2020-06-01');
  await page.goto(path);
  for (const name of ['Late: Ada', 'Save']) await press(name);
  await expect.poll(onServer).toEqual({ Ada: 'late' });

  await press('Present: Ben');
  await page.clock.setSystemTime('2019-06-01');
  for (const name of ['Absent: Ada', 'Absent: Ben', 'Save']) await press(name);
  await expect.poll(onServer).toEqual({ Ada: 'absent', Ben: 'absent' });
});

test('committee reads attendance by session and by person and exports it, and a family sees its marks', async ({
  server,
  openAs,
}) => {
  const { club, coach, parent, session, children } = await setUpRegister(server);
  await sendMarks(coach, session, [
    [children[0], 'late'],
    [children[1], 'absent'],
  ]);
  const page = await openAs(club.founder, `/c/${club.id}`);
  const { press, type } = handsOn(page);
  await tab(page, 'Manage').click();
  await press('Attendance');
  await expect(shown(page, '1 late · 1 absent · 1 not marked')).toBeVisible();

  const [download] = await Promise.all([page.waitForEvent('download'), press('Export as CSV')]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Ada,Late,No,Dan Whitlock');

  for (const name of ['By person', 'Ben']) await press(name);
  await expect(page.getByRole('button', { name: /Nets/ })).toContainText('Absent');
  await press('Dates…');
  await type('First day', '2020-01-01');
  await type('Last day', '2020-12-31');
  await press('Show');
  await expect(shown(page, 'No marks on these days')).toBeVisible();

  const family = await openAs(parent, `/c/${club.id}/sessions/${session.id}`);
  await expect(family.getByText(/^Marked /)).toHaveCount(2);
  await expect(shown(family, 'Marked late')).toBeVisible();
  expect(await storedText(family)).not.toContain('/registers');
});
