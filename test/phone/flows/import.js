import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { newAddress, signUp, startClub } from '../../support/people';
import { openAs, press, see, server } from '../phone';

test("a file from the phone's picker becomes invitations, and no copy of it stays in the app", async () => {
  const [club, email] = [await startClub(await signUp(server)), newAddress()];
  const copy = new File(Paths.cache, 'squad.csv');
  copy.create();
  copy.write(`Name;Born;Parent;Parent e-mail\nLéa;03.04.2017;Zoë O'Neill;${email}\nBo;;;\n`);
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ name: 'squad.csv', uri: copy.uri, size: copy.size }],
  });

  await openAs(club.founder, `/c/${club.id}/people`);
  await press('Import or export people');
  await press('Choose a file');
  await press('3 Apr 2017');
  await see('Born 3 Apr 2017');
  await see('Line 3');
  await press('Send 1 invitation');
  await press('Send');
  await see('1 invitation sent');

  expect(await club.founder.list('/members?status=invited')).toMatchObject([
    { email, name: "Zoë O'Neill", children: [{ name: 'Léa', dateOfBirth: '2017-04-03' }] },
  ]);
  expect(copy.exists).toBe(false);
});
