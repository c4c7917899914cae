import { newAddress } from '../../support/people.js';
import { expect, test } from '../fixtures.js';
import { handsOn } from '../support/hands.js';

test('New account: registering and verifying leads to "not in any club", with the join code option', async ({
  page,
  server,
}) => {
  const { press, type } = handsOn(page);
  const email = newAddress();
  await page.goto('/');
  await press('Register');
  await type('Name', 'Jo Patel');
  await type('E-mail', email);
  await type('Password', 'kettle badger lantern');
  await press('Register');

  await expect(page.getByText(email)).toBeVisible();
  await type('Code', await server.mailbox.nextCode(email));
  await press('Verify');
  await expect(page.getByText("You're not in any club yet")).toBeVisible();
  await expect(page.getByRole('button', { name: 'Join with a code' })).toBeVisible();

  await page.reload();
  await expect(page.getByText("You're not in any club yet")).toBeVisible();
  const [cookie] = await page.context().cookies();
  const readable = await page.evaluate(() => JSON.stringify([document.cookie, localStorage, sessionStorage]));
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(readable).not.toContain(cookie.value);
});
