import { bookedMember } from '../support/notifications.js';
import { signUp, startClub } from '../support/people.js';
import { expect, test } from './fixtures.js';
import { axeViolations } from './support/axe.js';

const SETTINGS = '/account/notifications';

const switchOn = (page, name) => page.getByRole('switch', { name });

test('switches move at once, are saved in order, and are there after a reload', async ({
  server,
  openAs,
}) => {
  const person = await signUp(server);
  const page = await openAs(person, SETTINGS);
  await expect(switchOn(page, 'Chat')).toBeChecked();
  let release;
  const slowNetwork = new Promise((resolve) => (release = resolve));
  await page.route('**/devices/*', (route) => slowNetwork.then(() => route.continue()));

  for (const [name, checked] of [
    ['Chat', false],
    ['Announcements', false],
    ['Chat', true],
  ]) {
    await switchOn(page, name).click();
    await expect(switchOn(page, name)).toBeChecked({ checked });
  }
  await page.getByRole('radio', { name: '3 h' }).click();
  release();
  const saved = () => server.sql`select lead_hours from device_preferences where user_id = ${person.id}`;
  await expect.poll(saved).toEqual([{ lead_hours: 3 }]);

  await page.reload();
  await expect(page.getByRole('radio', { name: '3 h' })).toBeChecked();
  await expect(switchOn(page, 'Chat')).toBeChecked();
  await expect(switchOn(page, 'Announcements')).not.toBeChecked();

  const elsewhere = await openAs(person, SETTINGS);
  await expect(elsewhere.getByText('as you chose on another device')).toBeVisible();
});

test('a switch that cannot be saved moves back and says so', async ({ server, openAs, expectInConsole }) => {
  expectInConsole(/status of 503/);
  const page = await openAs(await signUp(server), SETTINGS);
  await expect(switchOn(page, 'Chat')).toBeChecked();
  await page.route('**/devices/*', (route) => route.fulfill({ status: 503 }));
  await switchOn(page, 'Chat').click();
  await expect(page.getByText('That was not saved')).toBeVisible();
  await expect(switchOn(page, 'Chat')).toBeChecked();
});

test('a mail unsubscribes its reader signed out, and the app can undo that', async ({
  server,
  page,
  openAs,
}) => {
  const { member, edit } = await bookedMember(await startClub(await signUp(server)));
  await edit({ venue: 'Room 1' });
  await page.setContent((await server.mailbox.next(member.email, /Room 1/)).html);
  expect(await axeViolations(page)).toEqual([]);
  await page.getByRole('link', { name: 'Unsubscribe' }).click();
  await page.getByRole('button', { name: 'Unsubscribe' }).click();
  await expect(page.getByRole('heading', { name: 'You have unsubscribed' })).toBeVisible();

  const link = await page.getByRole('link', { name: 'Open Notification Settings' }).getAttribute('href');
  const app = await openAs(member, link);
  await app.getByRole('button', { name: 'Get e-mails again' }).click();
  await expect(app.getByText('You get e-mails instead')).toBeVisible();
  await edit({ venue: 'Room 2' });
  await server.mailbox.next(member.email, /Room 2/);
});
