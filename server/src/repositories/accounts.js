import { eq } from 'drizzle-orm';
import { credentials } from '../db/schema/accounts.js';
import { people, users } from '../db/schema/people.js';

// Hatstand is its own account service, so the id that signs a user in is their own.
const USER = {
  id: users.id,
  authId: credentials.userId,
  name: people.name,
  email: users.email,
  verified: users.verified,
  createdAt: users.createdAt,
};

const named = ({ id, email }) => (id ? eq(users.id, id) : eq(users.email, email));

/** The `{ user, passwordHash }` with this `{ id }` or `{ email }`. */
export async function findAccount({ db }, which) {
  const [account] = await db
    .select({ user: USER, passwordHash: credentials.passwordHash })
    .from(users)
    .innerJoin(people, eq(people.id, users.id))
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .where(named(which));
  return account;
}

export const findUser = async (call, id) => (await findAccount(call, { id }))?.user;

/** Waits for any other change to the account, then reads it in a second statement, to see that change whole. */
export async function lockAccount(call, which) {
  const [user] = await call.db.select({ id: users.id }).from(users).where(named(which)).for('no key update');
  return user && findAccount(call, user);
}

export async function addAccount(call, { name, email, passwordHash }) {
  const { db, now } = call;
  const [{ id }] = await db.insert(people).values({ name }).returning({ id: people.id });
  await db.insert(users).values({ id, email, createdAt: now });
  await db.insert(credentials).values({ userId: id, passwordHash });
  return findUser(call, id);
}

export async function setVerifiedAddress({ db }, userId, email) {
  await db.update(users).set({ email, verified: true }).where(eq(users.id, userId));
}

export async function setName({ db }, userId, name) {
  await db.update(people).set({ name }).where(eq(people.id, userId));
}

export async function setPasswordHash({ db }, userId, passwordHash) {
  await db.update(credentials).set({ passwordHash }).where(eq(credentials.userId, userId));
}

/** For a person about to be deleted. Until this transaction ends, no other can put them in a club. */
export async function lockPerson({ db }, personRef) {
  await db.select({ id: people.id }).from(people).where(eq(people.id, personRef)).for('update');
}

/** Foreign keys delete or blank every other row that names the user or their dependants. */
export async function eraseAccount({ db }, userId) {
  await db.delete(people).where(eq(people.id, userId));
}
