import { newAddress } from '../support/people.js';
import { expect, test, REVOKED_ACCESS } from './fixtures.js';
import { register } from './support/newcomer.js';

const CLUB = 'Marden Bell Ringers';

const expectRole = ({ page }, role) =>
  expect(page.getByRole('button', { name: `Switch club. ${CLUB}, ${role}` })).toBeVisible();

test('through screens alone, a club is started, and someone is invited, joins, is promoted and is removed', async ({
  server,
  page,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  await page.goto('/');
  const pat = await register(server, page, 'Pat Lee', newAddress());
  await pat.press('Start a club');
  await pat.type('Club name', CLUB);
  await pat.press('Community group');
  await pat.press('Start');
  await expectRole(pat, 'Committee');

  const email = newAddress();
  await pat.press('Manage');
  await pat.press('Invite someone');
  await pat.type('E-mail', email);
  await pat.press('Coach');
  await pat.press('Send');
  await expect(page.getByRole('button', { name: email })).toContainText('Invited');

  const [link] = (await server.mailbox.next(email, /invited/)).text.match(/http\S+\/invite\/[\w-]+/);
  const jo = await register(server, await openAs(null, link), 'Jo Marsh', email);
  await expect(jo.page.getByText('From Pat Lee')).toBeVisible();
  await jo.press('Accept invitation');
  await expectRole(jo, 'Coach');
  await expect(jo.page.getByRole('tab', { name: 'Manage' })).toHaveCount(0);

  await pat.press('Jo Marsh');
  await pat.press('Committee');
  await pat.press('Change role');
  await expect(jo.page.getByText(`You are now a committee member at ${CLUB}`)).toBeVisible();
  await expect(jo.page.getByRole('tab', { name: 'Manage' })).toBeVisible();

  await pat.press('Remove from the club');
  await pat.press('Remove');
  await expect(jo.page.getByText("You're not in any club yet")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pat Lee' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Jo Marsh' })).toHaveCount(0);

  await pat.press('Back');
  await pat.press('Club log');
  await expect(page.getByRole('main').getByText(/^(Pat Lee|Jo Marsh) /)).toHaveText([
    'Pat Lee removed Jo Marsh',
    'Pat Lee made Jo Marsh a committee member',
    'Jo Marsh joined by invitation, as a coach',
    'Pat Lee invited Jo Marsh as a coach',
    'Pat Lee started the club',
  ]);
});
