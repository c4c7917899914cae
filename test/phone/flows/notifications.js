import { act } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { book, editSession } from '../../support/bookings';
import { addSession, enrol, signUp, startClub } from '../../support/people';
import {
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
import { receive, system, tapLatest } from '../support/notifications';

const SETTINGS = '/account/notifications';
const GRANTED = { granted: true, canAskAgain: true };
const NEVER_ASKED = { granted: false, canAskAgain: true };

const tokenOwners = async () =>
  (
    await server.sql`
      select user_id from push_tokens join device_preferences device on device.id = preference_id
      where token = ${system.token} and platform = ${Platform.OS}`
  ).map((row) => row.user_id);

const expectTokenWith = (...people) =>
  waitFor(async () => expect(await tokenOwners()).toEqual(people.map(({ id }) => id)));

/** A member of two clubs, with the football club open. `push` is about their choir rehearsal. */
async function singerAtFootball() {
  const founder = await signUp(server);
  const football = await startClub(founder, { name: 'Riverside FC' });
  const choir = await startClub(founder, { name: 'Ashcombe Choir' });
  const singer = await enrol(choir, 'member', { person: await enrol(football) });
  const session = await addSession(choir, { title: 'Rehearsal', description: 'Bring a pencil' });
  await book(singer, session);

  system.permission = GRANTED;
  await openAs(singer, `/c/${football.id}`);
  await see('Riverside FC');
  await expectTokenWith(singer);
  await editSession(choir.founder, session, { venue: 'The vestry' });
  return { choir, push: await server.gateway.next(system.token) };
}

async function expectRehearsalOpen() {
  await see('Bring a pencil');
  await see('Ashcombe Choir');
  expect(screen.queryByText('Riverside FC')).toBeNull();
}

test("S3: a tap on another club's push opens its session in that club", async () => {
  const { push } = await singerAtFootball();
  expect(await receive(push)).toBe(true);
  expect(screen.queryByText('Bring a pencil')).toBeNull();
  await act(async () => tapLatest());
  await expectRehearsalOpen();
});

test('S3: so does a tap that starts the app, and only on that start', async () => {
  const { push } = await singerAtFootball();
  screen.unmount();
  await receive(push);
  tapLatest();
  await openAs(null);
  await expectRehearsalOpen();

  await restart();
  await screen.findByRole('button', { name: /^Switch club/ });
  await see('Ashcombe Choir');
  expect(screen.queryByText('Bring a pencil')).toBeNull();
});

test('S6: no push of someone who signed out, even offline, stays or opens for the next person', async () => {
  const { choir, push } = await singerAtFootball();
  const next = await enrol(choir);
  await receive(push);
  await press('Profile');
  await setOffline(true);
  await press('Sign out');
  await waitFor(() => expect(system.calls).toContain('unregister'));
  expect(system.tray).toEqual([]);

  // Two more were already on their way, and one of them is tapped at Welcome.
  await setOffline(false);
  await Promise.all([receive(push), receive(push)]);
  tapLatest();
  await type('E-mail', next.email);
  await type('Password', next.password);
  await press('Sign in');
  await expectTokenWith(next);
  await see('Ashcombe Choir');

  expect(await receive(push)).toBe(false);
  expect(system.tray).toEqual([]);
  expect(screen.queryByText('Bring a pencil')).toBeNull();
});

describe('permission', () => {
  async function makeFirstBooking() {
    system.permission = NEVER_ASKED;
    const club = await startClub(await signUp(server));
    const member = await enrol(club);
    await openAs(member, `/c/${club.id}/sessions/${(await addSession(club)).id}`);
    await press('Book');
    await press('Done');
    return member;
  }

  test('is asked for after a first booking, not at launch', async () => {
    const member = await makeFirstBooking();
    await see('Turn on notifications?');
    expect(system.calls).toEqual([]);

    await press('Turn on');
    await expectTokenWith(member);
    expect(system.calls.indexOf('ask')).toBe(Platform.select({ ios: 0, android: 1 }));
  });

  test('after "Not now", is left for Notification Settings to ask', async () => {
    const member = await makeFirstBooking();
    await press('Not now');

    await restart(SETTINGS);
    expect(system.calls).toEqual([]);
    await press('Turn on notifications');
    await expectTokenWith(member);
    await seeNoMore('You get e-mails instead');
  });

  test('that the system denies brings a banner to its settings, and is followed both ways', async () => {
    const person = await signUp(server);
    await openAs(person, SETTINGS);
    await see('You get e-mails instead');
    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();

    async function returnWith(permission) {
      await setAppState('background');
      system.permission = permission;
      await setAppState('active');
    }
    await returnWith(GRANTED);
    await expectTokenWith(person);
    await seeNoMore('You get e-mails instead');

    await returnWith({ granted: false, canAskAgain: false });
    await expectTokenWith();
    await see('Notifications are off in system settings');
  });
});
