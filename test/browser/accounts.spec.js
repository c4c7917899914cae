import { json } from 'node:stream/consumers';
import { addDependant, enrol, newAddress, signInAgain, signUp, startClub } from '../support/people.js';
import { expect, test, REVOKED_ACCESS } from './fixtures.js';
import { switcher } from './support/frame.js';
import { handsOn } from './support/hands.js';

const NEW_PASSWORD = 'kettle badger lantern';
const NO_CLUB = "You're not in any club yet";
const WELCOME = 'New to Hatstand?';

const using = (page) => ({ ...handsOn(page), page });

test('a forgotten password is reset with a mailed code', async ({ page, server, expectInConsole }) => {
  expectInConsole(/status of 40[01]/);
  const person = await signUp(server);
  const { press, type, see } = using(page);
  await page.goto('/');
  await type('E-mail', person.email);
  await type('Password', 'half remembered');
  await page.keyboard.press('Enter');
  await see("That e-mail address or password isn't right");

  await press('Forgot password?');
  await see('Reset your password');
  await type('E-mail', person.email);
  await press('Send code');
  await type('Code', await server.mailbox.nextCode(person.email));
  await type('New password', 'password123');
  await press('Save and sign in');
  await see('This password is too common');

  await type('New password', NEW_PASSWORD);
  await press('Save and sign in');
  await see(NO_CLUB);
  expect((await signInAgain({ ...person, password: NEW_PASSWORD })).id).toBe(person.id);
});

test('a mistyped address is corrected, and a code is sent again', async ({ server, openAs }) => {
  const { press, type, see } = using(await openAs(await signUp(server, { verified: false })));
  const email = newAddress();
  await press('Use another address');
  await type('E-mail', email);
  await type('Password', NEW_PASSWORD);
  await press('Send code');
  await server.mailbox.nextCode(email);

  await press('Send a new code');
  await see('A new code is on its way');
  await type('Code', await server.mailbox.nextCode(email));
  await press('Verify');
  await see(NO_CLUB);
});

test('someone who has verified on another device moves on', async ({ server, openAs, expectInConsole }) => {
  expectInConsole(/status of 403/);
  const person = await signUp(server, { verified: false });
  const { press, type, see } = using(await openAs(person));
  const code = await server.mailbox.nextCode(person.email);
  await type('Code', code);
  await person.post('/auth/verify', { code });
  await press('Verify');
  await see(NO_CLUB);
});

test('Profile changes the name, address and password, and the new ones sign in', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const person = await signUp(server);
  const { page, press, type, see } = using(await openAs(person, '/account/profile'));
  const email = newAddress();

  await press('Edit name');
  await type('Name', 'Samantha Taylor-Reid');
  await press('Save');
  await expect(page.getByRole('heading', { name: 'Samantha Taylor-Reid' })).toBeVisible();

  await press('Change e-mail');
  await type('New e-mail', email);
  await type('Password', person.password);
  await press('Send code');
  await type('Code', await server.mailbox.nextCode(email));
  await press('Confirm');
  await expect(page.getByText(email, { exact: true })).toBeVisible();

  await press('Change password');
  await type('Current password', person.password);
  await type('New password', NEW_PASSWORD);
  await press('Save');
  await see('Password changed');

  await press('Sign out');
  await type('E-mail', email);
  await type('Password', NEW_PASSWORD);
  await press('Sign in');
  await see(NO_CLUB);
});

test('a device that is signed out from another returns to Welcome by itself', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(REVOKED_ACCESS);
  const club = await startClub(await signUp(server));
  const there = using(await openAs(club.founder));
  await there.see(club.name);

  const { page, press, see } = using(await openAs(club.founder, '/account/devices'));
  await press('Sign out Chrome on Linux');
  await press('Sign it out');
  await see('Chrome on Linux is signed out');
  await expect(page.getByRole('button', { name: 'Sign out Chrome on Linux' })).toHaveCount(0);

  await there.see("You've been signed out on this device");
  await expect(there.page.getByText(club.name)).toHaveCount(0);
});

test('Download my data saves a file, and says why when it cannot', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 503/);
  const parent = await signUp(server);
  await addDependant(parent, { name: 'Zoë Taylor' });
  const { page, press, see } = using(await openAs(parent, '/account/profile'));
  const refusal = { status: 503, json: { error: { code: 'unavailable', message: 'Not just now' } } };
  await page.route('**/me/data', (route) => route.fulfill(refusal), { times: 1 });
  await press('Download my data');
  await see('Not just now');

  const [download] = await Promise.all([page.waitForEvent('download'), press('Download my data')]);
  expect(download.suggestedFilename()).toBe('hatstand-data.json');
  const { family } = await json(await download.createReadStream());
  expect(family.map(({ person }) => person).sort()).toEqual(['Sam Taylor', 'Zoë Taylor']);
});

test('deleting an account takes the password, a confirmation and a successor on the committee', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  expectInConsole(/status of 40[019]/);
  const club = await startClub(await signUp(server));
  await enrol(club);
  const { page, press, type, see } = using(await openAs(club.founder));
  async function deleteWith(password) {
    await type('Password', password);
    await press('Delete my account');
    await press('Delete for good');
  }

  await expect(switcher(page)).toBeVisible();
  await press('Profile');
  await press('Delete account');
  await see('What goes');
  await see('What stays');
  await deleteWith('a guess');
  await see("That isn't your password");
  await deleteWith(club.founder.password);
  await see(`You are the only committee member of ${club.name}`);

  await enrol(club, 'committee');
  await deleteWith(club.founder.password);
  await see('Your account has been deleted');
  await see(WELCOME);
  await expect(page.getByText("You've been signed out")).toHaveCount(0);
  await expect(signInAgain(club.founder)).rejects.toMatchObject({ status: 401 });
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(club.founder.id);
});

test('an unverified account can delete itself', async ({ server, openAs }) => {
  const person = await signUp(server, { verified: false });
  const { press, type, see } = using(await openAs(person));
  await press('Delete account');
  await type('Password', person.password);
  await press('Delete for good');
  await see(WELCOME);
  await expect(signInAgain(person)).rejects.toMatchObject({ status: 401 });
});
