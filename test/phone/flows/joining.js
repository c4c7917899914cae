import { Share } from 'react-native';
import { signUp, startClub } from '../../support/people';
import { openAs, press, screen, see, server, type } from '../phone';

test('Joining by code: the club appears in Club Picker with the role member', async () => {
  const club = await startClub(await signUp(server), { name: 'Tuesday Singers' });
  await openAs(await signUp(server));
  await see("You're not in any club yet");
  await press('Join with a code');
  await type('Join code', 'OOOOOO');
  await press('Find club');
  await see('No club has this code');

  await type('Join code', club.joinCode);
  await press('Find club');
  await press('Join club');
  await press('Switch club. Tuesday Singers, Member');
  await see('Your clubs');
  expect(screen.getAllByRole('button', { name: 'Tuesday Singers' }).at(-1)).toHaveTextContent(/Member/);
});

test("the join link goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const club = await startClub(await signUp(server));
  await openAs(club.founder, `/c/${club.id}/join-link`);
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(club.joinLink) });
});
