import { newAddress, signInAgain, signUp } from '../support/people.js';

const LONGEST_NAME = 'Wolfeschlegelsteinhausenbergerdorff '.repeat(4).slice(0, 120);

const someoneNew = (details) => ({
  setUp: async ({ server }) => ({ owner: await signUp(server, details) }),
  who: 'owner',
});

async function withDevices({ server }) {
  const owner = await signUp(server);
  for (const deviceName of ['Pixel 8', 'Safari on Mac', 'iPhone']) await signInAgain(owner, { deviceName });
  await owner.post('/auth/logout');
  return { owner };
}

export default [
  { name: 'profile', route: 'Profile', who: 'priya', at: '/account/profile', shows: 'Download my data' },
  {
    name: 'longest name',
    route: 'Profile',
    ...someoneNew({ name: LONGEST_NAME }),
    at: '/account/profile',
    shows: 'Download my data',
  },
  {
    name: 'name',
    route: 'EditName',
    who: 'priya',
    at: '/account/name',
    shows: 'All your clubs see this name',
  },
  {
    name: 'password',
    route: 'EditPassword',
    who: 'priya',
    at: '/account/password',
    shows: 'Current password',
  },
  { name: 'e-mail', route: 'EditEmail', who: 'priya', at: '/account/email', shows: 'Step 1 of 2' },
  {
    name: 'e-mail code',
    route: 'EditEmail',
    ...someoneNew(),
    at: '/account/email',
    steps: async ({ press, type }, { owner }) => {
      await type('New e-mail', newAddress());
      await type('Password', owner.password);
      await press('Send code');
    },
    shows: 'Step 2 of 2',
  },
  {
    name: 'devices',
    route: 'SignedInDevices',
    setUp: withDevices,
    who: 'owner',
    at: '/account/devices',
    shows: 'Safari on Mac',
  },
  { name: 'delete', route: 'DeleteAccount', who: 'priya', at: '/account/delete', shows: 'What stays' },
  {
    name: 'delete confirmation',
    route: 'DeleteAccount',
    ...someoneNew(),
    at: '/account/delete',
    steps: async ({ press, type }, { owner }) => {
      await type('Password', owner.password);
      await press('Delete my account');
    },
    shows: "This can't be undone",
  },
];
