import { z } from 'zod';

export default [
  {
    event: 'auth',
    summary: 'Sign the socket in, or renew its token',
    scope: 'account',
    body: z.object({ token: z.string() }),
    reply: z.object({ type: z.literal('ready') }),
    handle(call, { body }, { connection }) {
      connection.signIn(call, body.token);
      return { type: 'ready' };
    },
  },
  {
    event: 'ping',
    summary: 'Check that the socket is open and still signed in',
    scope: 'account',
    reply: z.object({ type: z.literal('pong') }),
    handle: () => ({ type: 'pong' }),
  },
];
