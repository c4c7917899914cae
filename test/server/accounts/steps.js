import { randomUUID } from 'node:crypto';
import { clientFor } from '../../support/client.js';
import { newAddress } from '../../support/people.js';

export const NEW_PASSWORD = 'kettle badger lantern';
export const RUN_OUT = { status: 400, fields: { code: 'That code no longer works. Ask for a new one' } };

export const newcomer = (details) => ({
  name: 'Jo Patel',
  email: newAddress(),
  password: randomUUID(),
  ...details,
});

export const anyCodeBut = (code) => (code === '111111' ? '222222' : '111111');

export const atOnce = (count, work) => Promise.all(Array.from({ length: count }, (_, index) => work(index)));

/** How many replies had each status. */
export const tally = (replies) =>
  replies.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

export const tokenWorks = async (server, { token }) =>
  (await clientFor(server, { token }).send('GET', '/me')).status === 200;

export const refresh = (server, { refreshToken }) =>
  clientFor(server).post('/auth/refresh', { refreshToken });

export async function resetCodeFor({ server, email }) {
  await clientFor(server).post('/auth/forgot', { email });
  return server.mailbox.nextCode(email);
}

export const reset = ({ server, email }, code, password = NEW_PASSWORD) =>
  clientFor(server).post('/auth/reset', { email, code, password });

export async function moveCodeFor(person, email) {
  await person.post('/me/email', { email, password: person.password });
  return person.server.mailbox.nextCode(email);
}
