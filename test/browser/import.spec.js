import { readFile } from 'node:fs/promises';
import { newAddress, signUp, startClub } from '../support/people.js';
import { expect, test } from './fixtures.js';
import { handsOn } from './support/hands.js';

async function choose(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await handsOn(page).press('Choose a file');
  await (await chooser).setFiles({ name, buffer, mimeType: 'application/vnd.ms-excel' });
}

test("a new club's guide leads from a file to invitations, and its export imports again", async ({
  server,
  openAs,
  expectInConsole,
}) => {
  const [club, email] = [await startClub(await signUp(server)), newAddress()];
  const file = `Squad\r\nName;E-mail;Role\r\nZoë O'Neill;${email};Treasurer\r\nSam;${club.founder.email};\r\nBo;nowhere;\r\n`;
  const page = await openAs(club.founder, `/c/${club.id}`);
  const { press, see } = handsOn(page);
  await press('Bring people in');
  await press('Import people');

  await choose(page, 'huge.csv', Buffer.alloc(2 ** 21 + 1, 'a'));
  await see('huge.csv was not read');
  expectInConsole(/status of 400/);
  await choose(page, 'squad.csv', Buffer.from(file, 'latin1'));
  await see('This file is not UTF-8');

  await choose(page, 'squad.csv', Buffer.from(file));
  for (const text of ['Line 5', "Zoë O'Neill", 'Already here · 1', 'Stays a committee member'])
    await see(text);
  expect(await club.founder.list('/members?status=invited')).toEqual([]);
  await press('Send 1 invitation');
  await see('1 person will be invited onto the committee');
  await press('Send');
  await see('1 invitation sent');
  await expect(page).toHaveURL(/\/people$/);
  await see(email);
  await server.mailbox.next(email, /as a committee member/);

  await press('Import or export people');
  const download = page.waitForEvent('download');
  await press('Export people');
  await choose(page, 'people.csv', await readFile(await (await download).path()));
  await see('2 people found');
  await expect(page.getByRole('button', { name: 'Nobody new to invite' })).toBeDisabled();
});

test('pasted rows are kept for mending, and nothing is sent until the date question is answered', async ({
  server,
  openAs,
}) => {
  const [club, email] = [await startClub(await signUp(server)), newAddress()];
  const rows = `Name\tDOB\tParent e-mail\nTom Nair\t03/04/2017\t${email}`;
  const page = await openAs(club.founder, `/c/${club.id}/manage`);
  const { press, type, see } = handsOn(page);
  await press('Import people');
  await press('Paste rows');
  await type('Rows', rows);
  await press('Check these rows');
  await expect(page.getByRole('button', { name: 'Answer the date question first' })).toBeDisabled();
  await press('Change');
  await expect(page.getByLabel('Rows', { exact: true })).toHaveValue(rows);

  await press('Check these rows');
  await press('4 Mar 2017');
  await see('Born 4 Mar 2017');
  await press('Back');
  await press('Keep editing');
  await press('Send 1 invitation');
  await press('Send');
  await expect(page).toHaveURL(/\/people$/);
  const [{ children }] = await club.founder.list('/members?status=invited');
  expect(children).toEqual([{ name: 'Tom Nair', dateOfBirth: '2017-03-04' }]);

  await page.goto(`${server.url}/c/${club.id}/log`);
  await see('Sam Taylor imported 1 person');
});
