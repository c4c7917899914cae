import { toInstant } from '#rules/dates.js';
import { bookedMember } from '../../support/notifications.js';
import { signUp, startClub } from '../../support/people.js';
import { expect, test } from '../fixtures.js';

test('Change notifications', async ({ server, openAs }) => {
  const club = await startClub(await signUp(server));
  const day = server.clock.after({ days: 5 }).slice(0, 10);
  const { member, session } = await bookedMember(club, { startsAt: toInstant(day, '18:00', club.timeZone) });

  /** A browser has no push token, so its device is given one as a phone's would be. */
  async function openDevice(platform) {
    const page = await openAs(member);
    const reading = page.waitForRequest('**/devices/*');
    await page.getByRole('button', { name: 'Profile' }).click();
    await page.getByRole('button', { name: 'Notification Settings' }).click();
    const path = new URL((await reading).url()).pathname;
    const pushToken = `${platform}-${member.id}`;
    return { page, path, pushToken, register: () => member.put(path, { platform, pushToken }) };
  }

  const quiet = await openDevice('android');
  await quiet.page.getByRole('switch', { name: 'Chat' }).click();
  await quiet.page.getByRole('switch', { name: 'Booking changes' }).click();
  await expect.poll(() => member.get(quiet.path)).toMatchObject({ chat: false, changes: false });
  await quiet.register();

  const other = await openDevice('ios');
  await expect(other.page.getByRole('switch', { name: 'Booking changes' })).toBeChecked();
  await other.register();

  const committee = await openAs(club.founder, `/c/${club.id}/sessions/${session.id}/edit`);
  await committee.getByLabel(/^Start/).fill(`${day}T17:30`);
  await committee.getByRole('button', { name: 'Save' }).first().click();

  const push = await server.gateway.next(other.pushToken);
  expect(push).toMatchObject({ title: club.name, message: expect.stringContaining('17:30') });
  await server.sweep();
  expect(server.gateway.sentTo(quiet.pushToken)).toEqual([]);
});
