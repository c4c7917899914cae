import { addDays } from '#rules/dates.js';
import { book, editSession, readSession } from '../support/bookings.js';
import { addDependant, addSession, enrol, signUp, startClub } from '../support/people.js';
import { test as base, expect } from './fixtures.js';
import { handsOn } from './support/hands.js';

const test = base.extend({
  club: async ({ server }, use) => use(await startClub(await signUp(server))),

  /** `visit(person, '/new')` opens an address under the club's sessions. */
  visit: ({ club, openAs }, use) =>
    use(async (person, path = '', options) => {
      const page = await openAs(person, `/c/${club.id}/sessions${path}`, options);
      const field = (label) => page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));
      return { page, field, main: page.getByRole('main'), ...handsOn(page) };
    }),
});

const inWeeks = (weeks) => addDays(new Date().toISOString().slice(0, 10), 4 + weeks * 7);

test('bad input in the session form gets an error at its field, and what was typed is kept', async ({
  club,
  visit,
}) => {
  await enrol(club, 'coach', { name: 'Dan Whitlock' });
  const { main, field, press, type } = await visit(club.founder, '/new', { timezoneId: 'America/New_York' });
  const typed = {
    Title: 'Nets',
    Category: 'Cricket',
    Start: '2099-03-18T18:00',
    End: '2099-03-18T17:00',
    Venue: 'The barn',
    Capacity: '501',
    Price: '-2',
  };
  for (const [label, text] of Object.entries(typed)) await type(label, text);
  await press('Save');

  await expect(field('End')).toHaveAccessibleDescription('The end must be later than the start');
  await expect(field('Capacity')).toHaveAccessibleDescription('Capacity must be 1 to 500');
  await expect(field('Price')).toHaveAccessibleDescription('The price must be 0 or more');
  for (const [label, text] of Object.entries(typed)) await expect(field(label)).toHaveValue(text);

  const mended = {
    End: '2099-03-18T19:30',
    Capacity: '12',
    Price: '2,50',
    'Repeat weekly until': '2099-04-01',
  };
  for (const [label, text] of Object.entries(mended)) await type(label, text);
  await expect(main).toContainText('This makes 3 sessions');
  await press('No coach');
  await press('Dan Whitlock');
  await press('Save');
  await expect(main).toContainText('18:00–19:30 London time');
  await expect(main).toContainText('Dan Whitlock');
  expect((await club.founder.list('/sessions'))[2]).toMatchObject({
    startsAt: '2099-04-01T17:00:00.000Z',
    price: 250,
  });
});

test("Edit is there for the session's coach, and not for a member or another coach", async ({
  club,
  visit,
}) => {
  const [member, other, coach] = await Promise.all([enrol(club), enrol(club, 'coach'), enrol(club, 'coach')]);
  const { id } = await addSession(club, { coachId: coach.id });
  for (const person of [member, other]) {
    const { page, main } = await visit(person, `/${id}`);
    await expect(main).toContainText('Top pitch');
    await expect(page.getByRole('button', { name: /Edit|Who is booked|Cancel this|Copy/ })).toHaveCount(0);
    await page.goto(`${page.url()}/edit`);
    await expect(main).toContainText("You don't have access");
  }

  const { main, field, press, type } = await visit(coach, `/${id}`);
  await press('Edit');
  await expect(field('Price')).not.toBeEditable();
  await type('Venue', 'The barn');
  await press('Save');
  await expect(main).toContainText('The time or venue has changed');
});

test('an edit of an outdated copy shows what changed, and then saves both edits', async ({
  club,
  visit,
  expectInConsole,
}) => {
  expectInConsole(/status of 409/);
  const session = await addSession(club);
  const { main, field, press, type } = await visit(club.founder, `/${session.id}/edit`);
  await type('Title', 'Nets');
  await type('Capacity', '8');
  await editSession(club.founder, session, { venue: 'The barn', capacity: 30 });
  await press('Save');

  await expect(main).toContainText('Venue is now The barn');
  await expect(main).toContainText('Capacity is now 30 (yours will replace it)');
  await expect(field('Venue')).toHaveValue('The barn');
  await press('Save');
  await expect(main).toContainText('8 places left');
  expect(await readSession(club.founder, session)).toMatchObject({ title: 'Nets', venue: 'The barn' });
});

test('a copy is offered a week later, and its end follows its start', async ({ club, visit }) => {
  const { id } = await addSession(club, { startsAt: '2099-03-25T18:00:00Z', endsAt: '2099-03-25T20:30:00Z' });
  const { main, field, press, type } = await visit(club.founder, `/${id}`);
  await press('Copy this session');
  await expect(field('Start')).toHaveValue('2099-04-01T18:00');
  await type('Start', '2099-04-02T09:00');
  await press('Save');
  await expect(main).toContainText('2 April 2099 · 09:00–11:30');
});

test('a parent books the family for every week, and committee cancels the rest', async ({
  server,
  club,
  visit,
}) => {
  const person = await signUp(server, { name: 'Ann Lee' });
  const child = await addDependant(person, { name: 'Robin Lee' });
  const parent = await enrol(club, 'member', { person, dependantIds: [child.id] });
  const { id } = await addSession(club, { repeatUntil: inWeeks(2) });
  const { page, main, press } = await visit(parent, `/${id}`);
  await press('Book');
  await expect(main).toContainText('Tick who the booking is for');
  for (const control of ['Robin Lee', 'Ann Lee', 'Every week', 'Book']) await press(control);
  await expect(page.getByRole('dialog')).toContainText('2 later weeks added');
  await press('Done');
  expect(await parent.list('/bookings?upcoming=1')).toHaveLength(6);

  const committee = await visit(club.founder, `/${id}`);
  await committee.press('Cancel this and later weeks');
  await committee.press('Cancel them');
  await expect(main).toContainText('This session is cancelled');
  expect(await parent.list('/bookings?upcoming=1')).toEqual([]);
});

test('booking every week says so when this week is full and only the later ones are confirmed', async ({
  club,
  visit,
}) => {
  const session = await addSession(club, { capacity: 1, repeatUntil: inWeeks(2) });
  await book(club.founder, session);
  const { page, press } = await visit(await enrol(club), `/${session.id}`);
  for (const control of ['Every week', 'Join waitlist']) await press(control);
  await expect(page.getByRole('dialog')).toContainText(/Added to the waitlist.*2 later weeks added/s);
});

test('a parent brings a child into the club from a session, and books them', async ({ club, visit }) => {
  const parent = await enrol(club);
  const child = await addDependant(parent);
  const { id } = await addSession(club);
  const { page, press } = await visit(parent, `/${id}`);
  for (const control of ['Add a child', child.name, club.name]) await press(control);
  await expect(page.getByRole('switch', { name: club.name })).toBeChecked();
  await press('Back');
  await expect(page).toHaveURL(/dependants$/);
  await press('Back');
  await page.getByRole('checkbox', { name: child.name }).click();
  for (const control of ['Book', 'Done']) await press(control);
  expect(await parent.list('/bookings')).toMatchObject([{ personRef: child.id }]);
});

test('committee finds a member, books them on, and cancels for them', async ({ club, visit }) => {
  const member = await enrol(club, 'member', { name: 'Zoë Lindqvist' });
  const { id } = await addSession(club);
  const { page, main, press, type } = await visit(club.founder, `/${id}`);
  await press('Who is booked');
  await press('Book someone on');
  await type('Search people', 'zoe');
  await expect(page.getByRole('dialog')).not.toContainText(club.founder.name);
  await press('Zoë Lindqvist');
  await expect(page.getByRole('dialog')).toContainText('Added');
  await page.keyboard.press('Escape');
  await expect(main).toContainText('1 of 20 booked');

  await press('Cancel booking for Zoë Lindqvist');
  await press('Cancel booking');
  await expect(main).toContainText('Nobody has booked');
  expect(await member.list('/bookings')).toMatchObject([{ cancelReason: 'by_club' }]);
});

test('Sessions scrolls past its first page, and filters by category, bookings and the past', async ({
  server,
  club,
  visit,
}) => {
  const startsIn = (days) => server.clock.after({ days });
  await addSession(club, { title: 'Nets', repeatUntil: inWeeks(52) });
  await addSession(club, { title: 'Old gala', startsAt: startsIn(-3) });
  await addSession(club, { title: 'Quiz', category: 'Social', startsAt: startsIn(1) });
  await book(club.founder, await addSession(club, { title: 'Tour', startsAt: startsIn(400) }));
  const { page, main, press } = await visit(club.founder);
  const cards = main.getByRole('button', { name: /Top pitch/ });

  await cards.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(main.getByText('Tour')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await press('Social');
  await expect(cards).toHaveText([/Quiz/]);
  await press('My bookings');
  await expect(main).toContainText('Nothing in Social');
  await press('All');
  await expect(cards).toHaveText([/Tour/]);
  await press("What's on");
  await press('Past');
  await expect(cards).toHaveText([/Old gala/]);

  await press('Home');
  await press('See all: Your next bookings');
  await expect(cards).toHaveText([/Tour/]);
});

test('Book is disabled offline', async ({ club, visit }) => {
  const { page } = await visit(club.founder, `/${(await addSession(club)).id}`);
  const button = page.getByRole('button', { name: 'Book', exact: true });
  await expect(button).toBeEnabled();
  await page.context().setOffline(true);
  await expect(button).toBeDisabled();
});

test("Home ticks off a new club's first steps, and shows only the next 3 bookings", async ({
  club,
  openAs,
}) => {
  const page = await openAs(club.founder, `/c/${club.id}`);
  const main = page.getByRole('main');
  await expect(
    main.getByRole('button', { name: /Add a session|Bring people in|Say how to pay/ }),
  ).toHaveCount(3);

  const { id } = await addSession(club, { repeatUntil: inWeeks(3) });
  await club.founder.post(`/sessions/${id}/group-bookings`, {
    personRefs: [club.founder.id],
    restOfRepeat: true,
  });
  await addSession(club, { title: 'Open day' });
  await enrol(club);
  await expect(main.getByText('Done')).toHaveCount(2);
  const [booking, another] = [/Top pitch.Confirmed/u, /Open day.*20 places left/];
  await expect(main.getByRole('button', { name: /Top pitch/ })).toHaveText([
    booking,
    booking,
    booking,
    another,
  ]);

  await club.founder.patch('/club', { paymentInstructions: 'Cash on the night' });
  await expect(main).not.toContainText('Get your club started');
});
