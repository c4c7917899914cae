import AsyncStorage from '@react-native-async-storage/async-storage';
import { addSession } from '../../support/people';
import { inTwoClubs, removeFrom, setRole } from '../../support/twoClubs';
import {
  followLink,
  openAs,
  press,
  restart,
  screen,
  see,
  seeNoMore,
  server,
  setAppState,
  setOffline,
  type,
  waitFor,
} from '../phone';
import { callsEnded } from '../support/network';

const { keychain } = jest.requireMock('expo-secure-store');

const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const untilStored = (text) => waitFor(async () => expect(await storedText()).toContain(text));
const inClub = (club, role) => screen.findByLabelText(`Switch club. ${club.name}, ${role}`);
const linkTo = (club) => `/c/${club.id}/sessions/${club.session.id}`;

async function switchTo(club) {
  await press(/^Switch club/);
  await press(club.name);
}

test('one sign-in moves between clubs, each with its own sessions and role, and sign-out leaves nothing', async () => {
  const { person, football, choir } = await inTwoClubs(server);
  await openAs(null);
  await type('E-mail', person.email);
  await type('Password', person.password);
  await press('Sign in');
  await press(football.name);
  await see(football.session.title);
  await press('Manage');

  await switchTo(choir);

  await inClub(choir, 'Member');
  await see(choir.session.title);
  expect(screen.queryByText(football.session.title, { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Manage' })).toBeNull();
  expect(keychain.size).toBe(1);
  expect(await storedText()).not.toContain([...keychain.values()][0]);

  await press('Profile');
  await press('Sign out');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['hatstand.deviceId']));
  expect(keychain.size).toBe(0);
});

test('S3 a link into another club opens there, from cold and while running', async () => {
  const { person, football, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${football.id}`);
  await inClub(football, 'Committee');

  await restart(linkTo(choir));
  await see(choir.session.title);
  await press('Back');
  await inClub(choir, 'Member');

  await followLink(linkTo(football));
  await see(football.session.title);
  await press('Back');
  await inClub(football, 'Committee');
});

test('a half-filled form asks before a link switches club', async () => {
  const { person, football, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${football.id}/settings`);
  await type('Refund policy', 'Half a thought');

  await followLink(linkTo(choir));
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half a thought')).toBeTruthy();

  await followLink(linkTo(choir));
  await press('Discard');
  await see(choir.session.title);
});

test("a link into another club takes the first club's question away, unanswered", async () => {
  const { person, football, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${football.id}/permissions`);
  await press('Leave this club');
  await see(`Leave ${football.name}?`);

  await followLink(linkTo(choir));

  await see(choir.session.title);
  await seeNoMore(football.name);
  expect(await person.list('/clubs')).toHaveLength(2);
});

test('a link does not leave a sheet over the screen that it opens', async () => {
  const { person, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${choir.id}`);
  await press(/^Switch club/);

  await followLink(linkTo(choir));

  await press('Book');
  await see('Booking confirmed');
});

test('S5 a restart with an expired token and no network shows the active club, then catches up', async () => {
  const { person, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${choir.id}/sessions`);
  await untilStored(choir.session.title);
  await untilStored(choir.name);
  await setOffline(true);
  server.clock.advance({ minutes: 16 });
  await addSession(choir, { title: 'Evensong' });

  await restart();

  await see(choir.session.title);
  await see('Offline – last updated');
  await setOffline(false);
  await see('Evensong');
});

test('a new role, and then removal, reach the open app', async () => {
  const { person, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${choir.id}`);
  await untilStored(choir.session.title);

  await setRole(choir, person, 'committee');
  await screen.findByRole('tab', { name: 'Manage' });

  await removeFrom(choir, person);
  await see('Choose one to open');
  await waitFor(async () => expect(await storedText()).not.toContain(choir.id));
});

test('coming back from the background shows what changed without a word from the socket', async () => {
  const { person, choir } = await inTwoClubs(server);
  await openAs(person, `/c/${choir.id}/sessions`);
  await untilStored(choir.session.title);
  await setAppState('background');
  await callsEnded();
  await server.sql`update sessions set title = 'Evensong' where id = ${choir.session.id}`;

  await setAppState('active');

  await see('Evensong');
});
