import { addDays, localDay, toInstant } from '#rules/dates.js';
import { newAddress } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { button, pickerRow, shown, switcher, switchTo } from '../support/frame.js';
import { register } from '../support/newcomer.js';
import { loseSignal } from '../support/pitch.js';

const ZONE = 'Europe/London';
const CRICKET = { name: 'Marden Cricket Club', secretary: 'Pat Lee', session: 'Nets' };
const HALL = { name: 'Oakfield Hall', secretary: 'Zoë Marsh', session: 'Badminton' };

test('a coach at two clubs takes a register offline in each, switching between them, then reconnects', async ({
  server,
  openAs,
}) => {
  test.slow();
  // It is morning, so that the evening's sessions are today's whenever this runs.
  const day = addDays(localDay(new Date(), ZONE), 1);
  server.clock.set(toInstant(day, '09:00', ZONE));

  async function newcomer(name, email = newAddress()) {
    const page = await openAs(null, null);
    await page.clock.setSystemTime(server.clock());
    await page.goto('/');
    return register(server, page, name, email);
  }

  const email = newAddress();
  const dan = await newcomer('Dan Whitlock', email);

  async function setUp(club) {
    const secretary = await newcomer(club.secretary);
    const { page, press, type } = secretary;
    await press('Start a club');
    await type('Club name', club.name);
    for (const name of ['Community group', 'Start', 'Manage', 'Invite someone']) await press(name);
    await type('E-mail', email);
    for (const name of ['Coach', 'Send']) await press(name);

    const [link] = (await server.mailbox.next(email, /invited/)).text.match(/http\S+\/invite\/[\w-]+/);
    await dan.page.goto(link);
    await dan.press('Accept invitation');
    await expect(switcher(dan.page)).toContainText(club.name);

    for (const name of ['Back', 'New session']) await press(name);
    const details = {
      Title: club.session,
      Category: 'Training',
      Start: `${day}T18:00`,
      Venue: 'Sports hall',
      Capacity: '12',
    };
    for (const [label, text] of Object.entries(details)) await type(label, text);
    for (const name of ['No coach', 'Dan Whitlock', 'Save']) await press(name);
    await expect(shown(page, '12 places left')).toBeVisible();
    return secretary;
  }

  const pat = await setUp(CRICKET);
  for (const name of ['Book', 'Done']) await pat.press(name);
  const zoe = await setUp(HALL);
  await loseSignal(dan.page, 'walkIn', HALL.session, HALL.secretary);

  for (const name of ['Take Register', 'Add a walk-in']) await dan.press(name);
  await dan.type('Search people', 'zoe');
  for (const name of [HALL.secretary, 'Done', 'Save', 'Back']) await dan.press(name);
  await switchTo(dan.page, CRICKET);
  for (const name of ['Take Register', 'Late: Pat Lee', 'Save', 'Back']) await dan.press(name);

  await expect(button(dan.page, '2 marks waiting to sync')).toBeVisible();
  await switcher(dan.page).click();
  for (const club of [CRICKET, HALL]) await expect(pickerRow(dan.page, club)).toContainText('1 mark waiting');
  await dan.page.context().setOffline(false);
  await expect(dan.page.getByText(/waiting to sync/)).toHaveCount(0);

  for (const [secretary, tally] of [
    [pat, '1 late'],
    [zoe, '1 present'],
  ]) {
    for (const name of ['Back', 'Attendance']) await secretary.press(name);
    await expect(shown(secretary.page, tally)).toBeVisible();
  }
});
