import { and, eq } from 'drizzle-orm';
import { people } from '../db/schema/people.js';

const mine = (user, id) => and(eq(people.id, id), eq(people.guardianId, user.id));

export async function findOwnDependant({ db, user }, id) {
  const [dependant] = await db.select().from(people).where(mine(user, id));
  return dependant;
}

export function insertDependants({ db, user }, children) {
  return db
    .insert(people)
    .values(children.map(({ name, dateOfBirth }) => ({ name, dateOfBirth, guardianId: user.id })))
    .returning();
}

/** Whatever is left out stays as it is. */
export async function saveDependant({ db, user }, id, changes) {
  const { name = people.name, dateOfBirth = people.dateOfBirth } = changes;
  const [dependant] = await db.update(people).set({ name, dateOfBirth }).where(mine(user, id)).returning();
  return dependant;
}

export async function deleteDependant({ db, user }, id) {
  await db.delete(people).where(mine(user, id));
}
