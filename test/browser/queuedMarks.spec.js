import { editSession } from '../support/bookings.js';
import { memberRow, signInAgain } from '../support/people.js';
import { markAll, marksOn, readLines, setUpRegister } from '../support/registers.js';
import { test as base, expect, REVOKED_ACCESS } from './fixtures.js';
import {
  button,
  pickerRow,
  shown,
  signInOnWelcome,
  signOut,
  storedText,
  switcher,
  switchTo,
} from './support/frame.js';
import { handsOn } from './support/hands.js';
import { loseSignal, markKey, rowsThatSay, storedMarks } from './support/pitch.js';

const isSendingMarks = ({ pathname }) => /^\/sessions\/.+\/register$/.test(pathname);
const ALL_PRESENT = { Ada: 'present', Ben: 'present', Cy: 'present' };

const test = base.extend({
  /** `openRegister(options)` gives what setUpRegister does, with the coach's `page` open at it, and `tap(...names)`. */
  openRegister: ({ server, openAs }, use) =>
    use(async (options) => {
      const made = await setUpRegister(server);
      const page = await openAs(made.coach, made.path, options);
      await expect(markKey(page, 'Present: Ada')).toBeVisible();
      async function tap(...names) {
        for (const name of names) await handsOn(page).press(name);
      }
      return { ...made, page, tap, reconnect: () => page.context().setOffline(false) };
    }),

  /** The same, once everyone has been marked present and saved with no signal. */
  savedOffline: async ({ openRegister }, use) => {
    const taken = await openRegister();
    await loseSignal(taken.page);
    await taken.tap('Mark the rest present', 'Save');
    await use(taken);
  },
});

test('marks survive a reload while offline, though Save was never pressed', async ({ openRegister }) => {
  const { page, tap, reconnect, onServer } = await openRegister({ serviceWorkers: 'allow' });
  await page.evaluate(() => navigator.serviceWorker.ready);
  await loseSignal(page, 'walkIn');
  await tap('Present: Ada', 'Late: Ada', 'Absent: Ben');
  page.on('dialog', (dialog) => dialog.accept());
  await page.reload();

  await expect(markKey(page, 'Late: Ada')).toBeChecked();
  await expect(shown(page, '2 marks waiting to sync')).toBeVisible();
  await reconnect();
  await expect.poll(onServer).toEqual({ Ada: 'late', Ben: 'absent' });
});

test('marks survive a club switch, show in the header and the picker, and go to their own club', async ({
  server,
  openRegister,
}) => {
  const { page, club, coach, tap, reconnect, onServer } = await openRegister();
  const other = await setUpRegister(server, { person: coach, name: 'Marden Hall' });
  await loseSignal(page, other.sister.id);
  await tap('Mark the rest present', 'Save', 'Back');
  await switchTo(page, other.club);

  await expect(button(page, '3 marks waiting to sync')).toBeVisible();
  await switcher(page).click();
  await expect(pickerRow(page, club)).toContainText('3 marks waiting to sync');
  await expect(pickerRow(page, other.club)).not.toContainText('waiting');
  await reconnect();
  await expect(pickerRow(page, club)).not.toContainText('waiting');
  expect([await onServer(), await other.onServer()]).toEqual([ALL_PRESENT, {}]);
});

test('S6 marks survive an expired sign-in, unseen by the next person, and go out only as their taker', async ({
  savedOffline,
  passTime,
}) => {
  const { page, club, coach, session, reconnect } = savedOffline;
  passTime({ days: 181 });
  const committee = (await signInAgain(club.founder)).in(club);
  const onServer = () => marksOn(committee, session);
  await reconnect();
  await signInOnWelcome(page, club.founder);
  await expect(switcher(page)).toContainText('Committee');
  await page.goto('/account/marks');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  await button(page, 'Back').click();
  await expect(switcher(page)).toBeVisible();
  await signOut(page);
  expect(await onServer()).toEqual({});

  await signInOnWelcome(page, coach);
  await expect.poll(onServer).toEqual(ALL_PRESENT);
  expect(await readLines(committee, session)).toMatchObject(Array(3).fill({ takenBy: coach.id }));
});

test('S6 signing out warns of unsent marks, and then leaves none on the device', async ({
  savedOffline,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const { page, tap } = savedOffline;
  await tap('Back');
  await signOut(page);
  await expect(shown(page, '3 register marks that the club has not received')).toBeVisible();
  await tap('Cancel');
  expect(await storedMarks(page)).toBe(3);

  await tap('Sign out', 'Sign out anyway');
  await expect.poll(() => storedText(page)).not.toMatch(/Ada|\.mark\./);
});

test('marks survive a 500 and a lost reply, and the resend overturns no correction', async ({
  openRegister,
  expectInConsole,
}) => {
  expectInConsole(/status of 500/, /ERR_FAILED/);
  const { page, club, session, children, tap, onServer } = await openRegister();
  const mishaps = [
    (route) => route.fulfill({ status: 500 }),
    async (route) => {
      await route.fetch();
      await markAll(club.founder, session, [children[0]], 'late');
      await route.abort();
    },
  ];
  await page.route(isSendingMarks, (route) =>
    mishaps.length > 0 ? mishaps.shift()(route) : route.continue(),
  );
  await tap('Mark the rest present', 'Save');

  await expect.poll(() => mishaps.length).toBe(0);
  expect(await storedMarks(page)).toBe(3);
  await expect.poll(() => storedMarks(page)).toBe(0);
  await expect(markKey(page, 'Late: Ada')).toBeChecked();
  expect(await onServer()).toEqual({ ...ALL_PRESENT, Ada: 'late' });
});

test('a reply that arrives after a newer tap leaves that tap standing', async ({ openRegister }) => {
  const { page, tap, onServer } = await openRegister();
  const held = [];
  await page.route(isSendingMarks, (route) => (held.length > 0 ? route.continue() : held.push(route)));
  await tap('Absent: Ada', 'Present: Ben', 'Save');
  await expect.poll(() => held.length).toBe(1);
  await tap('Late: Ada');
  await held[0].continue();

  await expect(rowsThatSay(page, 'Synced')).toHaveCount(1);
  await expect(markKey(page, 'Late: Ada')).toBeChecked();
  await tap('Save');
  await expect.poll(onServer).toEqual({ Ada: 'late', Ben: 'present' });
});

test("two tabs keep each other's marks, and the one left open sends them all", async ({ openRegister }) => {
  const { page, path, tap, reconnect, onServer } = await openRegister();
  const second = await page.context().newPage();
  await second.goto(path);
  await expect(markKey(second, 'Late: Cy')).toBeVisible();
  await loseSignal(second);
  await Promise.all([tap('Present: Ada', 'Absent: Ben'), markKey(second, 'Late: Cy').click()]);

  for (const each of [page, second]) await expect(rowsThatSay(each, 'Local')).toHaveCount(3);
  await second.close();
  await tap('Save');
  await reconnect();
  await expect.poll(onServer).toEqual({ Ada: 'present', Ben: 'absent', Cy: 'late' });
});

test('a device with no room says so at the first tap, and still sends the mark', async ({ openRegister }) => {
  const { page, tap, reconnect, onServer } = await openRegister();
  await loseSignal(page, 'walkIn', 'Zoë');
  await page.evaluate(() => {
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('ballast', (localStorage.ballast ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
  await tap('Late: Ada');
  await expect(page.getByRole('alert')).toContainText("This device can't store your marks");
  expect(await storedMarks(page)).toBe(0);

  await tap('Save');
  await reconnect();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await onServer()).toEqual({ Ada: 'late' });
});

test('a coach taken off the session is told why the marks were refused, and can send them once back on it', async ({
  savedOffline,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { page, club, coach, session, tap, reconnect, onServer } = savedOffline;
  await editSession(club.founder, session, { coachId: null });
  await reconnect();
  await expect(page.getByRole('alert')).toContainText(
    /3 marks were refused.*no longer the coach of this session/,
  );

  await page.reload();
  await expect(shown(page, "You don't have access")).toBeVisible();
  await tap('See unsent marks');
  await expect(rowsThatSay(page, 'Ada')).toHaveCount(1);
  expect(await onServer()).toEqual({});

  await editSession(club.founder, session, { coachId: coach.id });
  await tap('Try again');
  await expect(shown(page, 'Nothing is waiting')).toBeVisible();
  expect(await onServer()).toEqual(ALL_PRESENT);
});

test('a coach removed from the club sees only how many marks were refused, and why', async ({
  savedOffline,
  expectInConsole,
}) => {
  expectInConsole(/status of 403/);
  const { page, club, coach, tap, reconnect } = savedOffline;
  await club.founder.delete(`/members/${(await memberRow(club, coach)).id}`);
  await reconnect();

  await expect(shown(page, "You're not in any club yet")).toBeVisible();
  await expect(page.getByRole('alert')).toContainText(/3 marks were refused.*no longer in this club/);
  await tap('See unsent marks');
  await expect(button(page, 'Discard')).toBeVisible();
  await expect(page.getByText('Ada', { exact: true })).toHaveCount(0);
  await expect.poll(() => storedText(page)).not.toMatch(/Ada|Nets/);

  await tap('Discard', 'Discard for good');
  await expect.poll(() => storedMarks(page)).toBe(0);
});
