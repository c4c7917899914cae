import { handsOn } from './hands.js';

/** Registers and verifies an account from Welcome, and gives that person's `{ page, press, type }`. */
export async function register(server, page, name, email) {
  const { press, type } = handsOn(page);
  await press('Register');
  await type('Name', name);
  await type('E-mail', email);
  await type('Password', 'kettle badger lantern');
  await press('Register');
  await type('Code', await server.mailbox.nextCode(email));
  await press('Verify');
  return { page, press, type };
}
