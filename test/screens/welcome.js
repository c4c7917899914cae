import { signUp } from '../support/people.js';

const unverified = {
  setUp: async ({ server }) => ({ newcomer: await signUp(server, { name: 'Jo Patel', verified: false }) }),
  who: 'newcomer',
  at: '/',
};

export default [
  { name: 'sign in', route: 'Welcome', at: '/', shows: 'New to Hatstand?' },
  {
    name: 'sign in refused',
    route: 'Welcome',
    at: '/',
    steps: async ({ press, type }) => {
      await type('E-mail', 'nobody@example.org');
      await type('Password', 'not the one');
      await press('Sign in');
    },
    shows: "That e-mail address or password isn't right",
  },
  {
    name: 'by a join link',
    route: 'Welcome',
    at: ({ clubs }) => `/join/${clubs.choir.joinCode}`,
    shows: "You're joining a club",
  },
  { name: 'register', route: 'NewAccount', at: '/account/register', shows: 'Create your account' },
  {
    name: 'register with errors',
    route: 'NewAccount',
    at: '/account/register',
    steps: async ({ press, type }) => {
      await type('E-mail', 'jo.example.org');
      await type('Password', 'short');
      await press('Register');
    },
    shows: 'Use 8 characters or more',
  },
  { name: 'forgotten password', route: 'PasswordReset', at: '/account/reset', shows: 'Reset your password' },
  {
    name: 'new password',
    route: 'PasswordReset',
    at: '/account/reset',
    steps: async ({ press, type }) => {
      await type('E-mail', 'jo@example.org');
      await press('I already have a code');
    },
    shows: 'Choose a new password',
  },
  { name: 'verify', route: 'Verify', ...unverified, shows: 'Check your e-mail' },
  {
    name: 'another address',
    route: 'OtherAddress',
    ...unverified,
    steps: ({ press }) => press('Use another address'),
    shows: 'Correct your details',
  },
  {
    name: 'delete unverified',
    route: 'Verify',
    ...unverified,
    steps: ({ press }) => press('Delete account'),
    shows: 'Nothing stays',
  },
];
