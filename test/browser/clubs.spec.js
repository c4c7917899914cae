import jsQR from 'jsqr';
import { enrol, memberRow, signUp, startClub } from '../support/people.js';
import { expect, test, REVOKED_ACCESS } from './fixtures.js';
import { handsOn } from './support/hands.js';

/** What a camera would read from a picture of the page's QR code. */
async function scanQrCode(page) {
  const picture = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const { pixels, width, height } = await page.evaluate(
    async (bytes) => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d');
      canvas.drawImage(image, 0, 0);
      return {
        pixels: canvas.getImageData(0, 0, image.width, image.height).data,
        width: image.width,
        height: image.height,
      };
    },
    [...picture],
  );
  return jsQR(pixels, width, height)?.data;
}

test('the join link can be scanned, copied, renewed and turned off', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  const club = await startClub(await signUp(server));
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openAs(club.founder, `/c/${club.id}/join-link`, { permissions });
  const { press } = handsOn(page);
  expect(await scanQrCode(page)).toBe(club.joinLink);
  await press('Copy link');
  await expect(page.getByText('Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(club.joinLink);

  await press('Renew the code');
  await press('Renew');
  await expect(page.getByText(club.joinCode)).toHaveCount(0);
  const { joinLink } = await club.founder.get('/club');
  await expect(page.getByText(joinLink)).toBeVisible();

  await press('Joining by code');
  await expect(page.getByText('Joining by code is off')).toBeVisible();
  expectInConsole(/status of 404/);
  const visitor = await openAs(await signUp(server), joinLink);
  await expect(visitor.getByText("This link doesn't work")).toBeVisible();
});

test('a parent adds a child while joining, then takes them out, renames them and removes them', async ({
  server,
  openAs,
}) => {
  const club = await startClub(await signUp(server));
  const parent = await signUp(server, { name: 'Jo Marsh' });
  const page = await openAs(parent, club.joinLink);
  const { press, type } = handsOn(page);
  await press('Add a child');
  await type("Child's name", 'Kit Marsh');
  await type('Date of birth', '2018-04-09');
  await press('Save');
  await expect(page.getByRole('checkbox', { name: 'Kit Marsh' })).toBeChecked();
  await press('Jo Marsh');
  await press('Join club');
  await press('Profile');
  expect(await parent.list('/clubs')).toMatchObject([
    { guardianOnly: true, dependants: [{ name: 'Kit Marsh' }] },
  ]);

  await press('Dependants');
  await press('Kit Marsh');
  await press(club.name);
  await press('Take out');
  await expect(page.getByRole('switch', { name: club.name })).not.toBeChecked();

  await press('Edit name or date of birth');
  await type("Child's name", 'Kitty Marsh');
  await press('Save');
  await expect(page.getByRole('heading', { name: 'Kitty Marsh' })).toBeVisible();

  await press('Remove from my account');
  await press('Remove');
  await expect(page.getByText('No dependants yet')).toBeVisible();
});

test('saving the settings keeps what another committee member changed meanwhile', async ({
  server,
  openAs,
}) => {
  const club = await startClub(await signUp(server));
  const page = await openAs(club.founder, `/c/${club.id}/settings`);
  const { press, type } = handsOn(page);
  await type('Club name', 'Riverside United');
  await club.founder.patch('/club', { refundPolicy: 'Ask the treasurer.' });
  await press('Save');
  await expect(page.getByRole('button', { name: 'Switch club. Riverside United' })).toBeVisible();
  expect((await club.founder.get('/club')).refundPolicy).toBe('Ask the treasurer.');
});

test('the last committee member is told why they cannot step down, hands over, and leaves', async ({
  server,
  openAs,
  expectInConsole,
}) => {
  const club = await startClub(await signUp(server));
  const successor = await memberRow(club, await enrol(club));
  const page = await openAs(club.founder, `/c/${club.id}/people/${(await memberRow(club, club.founder)).id}`);
  const { press } = handsOn(page);
  expectInConsole(/status of 409/);
  expectInConsole(REVOKED_ACCESS);
  await press('Member');
  await press('Change role');
  await expect(page.getByText('Put someone else on the committee first')).toBeVisible();

  await club.founder.patch(`/members/${successor.id}`, { role: 'committee' });
  await press('Member');
  await press('Change role');
  await expect(page.getByRole('button', { name: `Switch club. ${club.name}, Member` })).toBeVisible();

  await press('Profile');
  await press('Clubs and roles');
  await press(club.name);
  await press('Leave this club');
  await press('Leave club');
  await expect(page.getByRole('heading', { name: "You're not in any club yet" })).toBeVisible();
});

test('an invitation arrives in the open app, and can be declined', async ({ server, openAs }) => {
  const club = await startClub(await signUp(server));
  const person = await signUp(server);
  const page = await openAs(person);
  const { press } = handsOn(page);
  await expect(page.getByText("You're not in any club yet")).toBeVisible();
  await club.founder.post('/invitations', { email: person.email, role: 'member' });
  await press(club.name);
  await press('Decline');
  await press('Decline invitation');
  await expect(page.getByText('Invitation declined')).toBeVisible();
  await expect(page.getByText(club.name)).toHaveCount(0);
});

test('People can be searched, with the network and without', async ({ server, openAs }) => {
  const club = await startClub(await signUp(server, { name: 'Zoë Lindqvist' }));
  await enrol(club, 'member', { name: "Siobhán O'Connor" });
  const page = await openAs(club.founder, `/c/${club.id}/people`);
  const { type } = handsOn(page);
  const rows = page.getByRole('button', { name: '@example.org' });
  await expect(rows).toHaveCount(2);
  await type('Search people', 'siobhan');
  await expect(rows).toHaveText([/Siobhán/]);
  await page.context().setOffline(true);
  await type('Search people', 'zoe');
  await expect(rows).toHaveText([/Zoë/]);
});
