import { randomUUID } from 'node:crypto';
import { clientFor } from '../../support/client.js';
import { ANYONE, SIGNED_IN, VERIFIED } from '../../support/matrix.js';
import { newAddress, signInAgain, signUp } from '../../support/people.js';

/** A row for a route that anyone may call, about an account that is made for the purpose. */
const aboutSomeoneElse = (route, bodyFor) => ({
  route,
  allowed: ANYONE,
  ask: async ({ server }) => ({ body: await bodyFor(await signUp(server)) }),
});

export default [
  {
    route: 'POST /auth/register',
    allowed: ANYONE,
    ask: () => ({ body: { name: 'Jo Patel', email: newAddress(), password: randomUUID() } }),
  },
  aboutSomeoneElse('POST /auth/login', ({ email, password }) => ({ email, password })),
  aboutSomeoneElse('POST /auth/refresh', ({ refreshToken }) => ({ refreshToken })),
  aboutSomeoneElse('POST /auth/reset', async ({ server, email }) => {
    await clientFor(server).post('/auth/forgot', { email });
    return { email, code: await server.mailbox.nextCode(email), password: randomUUID() };
  }),
  { route: 'POST /auth/forgot', allowed: ANYONE, ask: () => ({ body: { email: newAddress() } }) },
  { route: 'POST /auth/resend', allowed: ['unverified'] },
  {
    route: 'POST /auth/verify',
    allowed: ['unverified'],
    alone: true,
    ask: async ({ server }, who) => ({
      body: { code: who.verified ? '123456' : await server.mailbox.nextCode(who.email) },
    }),
  },
  { route: 'POST /auth/logout', allowed: SIGNED_IN, alone: true },

  { route: 'GET /me', allowed: SIGNED_IN },
  { route: 'PATCH /me', allowed: VERIFIED, ask: (world, { name }) => ({ body: { name } }) },
  {
    route: 'DELETE /me',
    allowed: SIGNED_IN,
    alone: true,
    ask: (world, { password }) => ({ body: { password } }),
  },
  {
    route: 'POST /me/password',
    allowed: VERIFIED,
    ask: (world, { password }) => ({ body: { currentPassword: password, newPassword: password } }),
  },
  {
    route: 'POST /me/email',
    allowed: VERIFIED,
    ask: (world, { password }) => ({ body: { email: newAddress(), password } }),
  },
  {
    route: 'POST /me/email/verify',
    allowed: VERIFIED,
    alone: true,
    async ask({ server }, who) {
      const email = newAddress();
      await who.post('/me/email', { email, password: who.password });
      return { body: { code: await server.mailbox.nextCode(email) } };
    },
  },
  { route: 'GET /me/sign-ins', allowed: VERIFIED },
  {
    route: 'DELETE /me/sign-ins/:id',
    allowed: VERIFIED,
    async ask(world, who) {
      await signInAgain(who);
      const other = (await who.list('/me/sign-ins')).find(({ current }) => !current);
      return { path: `/me/sign-ins/${other.id}` };
    },
  },
  { route: 'GET /me/data', allowed: VERIFIED },
];
