import { readStored, storageKey } from '../../app/src/utils/storage';

const SCHEDULE = [
  { seconds: 5, title: 'Test reminder', body: 'Tap to open Sessions.', page: '/sessions' },
  { seconds: 30, title: 'Test announcement', body: 'Tap to open Home.', page: '' },
  { seconds: 60, title: 'Test message', body: 'Tap to open Chat.', page: '/chat' },
];

/**
 * The part of a push service that fires test notifications about the active club, once for each sign-in
 * or start. `show({ title, body, data })` puts one on the device.
 */
export function firingTestPushes(show) {
  let timers = [];

  async function fire({ title, body, page }) {
    const { id: userId } = await readStored(storageKey('user'));
    const clubId = (await readStored(storageKey(userId, 'whereabouts')))?.clubId;
    if (clubId) show({ title, body, data: { userId, clubId, path: `/c/${clubId}${page}` } });
  }

  return {
    async register(deviceId) {
      if (timers.length === 0) timers = SCHEDULE.map((push) => setTimeout(fire, push.seconds * 1000, push));
      return `stand-in-${deviceId}`;
    },
    async unregister() {
      timers.splice(0).forEach(clearTimeout);
    },
  };
}
