import { signUp, startClub } from '../support/people.js';

const settings = { route: 'NotificationSettings', at: '/account/notifications' };

export default [
  { ...settings, name: 'e-mail instead', who: 'tom', shows: 'You get e-mails instead' },
  { ...settings, name: 'pushes to another device', who: 'priya', shows: 'your other device' },
  {
    ...settings,
    name: 'unsubscribed and all off',
    async setUp({ server }) {
      const hermit = await signUp(server);
      await startClub(hermit);
      await hermit.put('/me/mail', { subscribed: false });
      return { hermit };
    },
    who: 'hermit',
    steps: ({ press }) => press(/^Turn everything off/),
    shows: 'You have unsubscribed',
  },
];
