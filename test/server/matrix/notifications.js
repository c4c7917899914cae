import { ANYONE, VERIFIED } from '../../support/matrix.js';

async function unsubscribeLink({ server, callers: { member } }) {
  await member.put('/me/mail', { subscribed: true });
  const [{ key }] = await server.sql`select key from mail_subscriptions where user_id = ${member.id}`;
  return { path: `/unsubscribe/${key}` };
}

export default [
  { route: 'GET /devices/:deviceId', allowed: VERIFIED, ask: () => ({ path: '/devices/laptop' }) },
  {
    route: 'PUT /devices/:deviceId',
    allowed: VERIFIED,
    ask: () => ({ path: '/devices/laptop', body: { platform: 'web', chat: false } }),
  },
  { route: 'PUT /me/mail', allowed: VERIFIED, ask: () => ({ body: { subscribed: false } }) },
  { route: 'GET /unsubscribe/:key', allowed: ANYONE, ask: unsubscribeLink },
  { route: 'POST /unsubscribe/:key', allowed: ANYONE, ask: unsubscribeLink },
];
