// The one place that says whose family a person is in: an adult's own, and a dependant's guardian's.
import { eq, or, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { people } from '../db/schema/people.js';

const kin = alias(people, 'kin');

const isFamilyOf = (person, userId) => or(eq(person.id, userId), eq(person.guardianId, userId));

/** The id of the adult who answers for a row of `people`. */
export const headOfFamily = sql`coalesce(${people.guardianId}, ${people.id})`;

/** A condition: the personRef is this user, or a dependant of theirs. `userId` may be a placeholder or column. */
export function inFamily(personRef, userId) {
  const ids = new QueryBuilder({ casing: 'snake_case' })
    .select({ id: kin.id })
    .from(kin)
    .where(isFamilyOf(kin, userId));
  return sql`${personRef} = any(array${ids})`;
}

/** A user and then their dependants, eldest first, whichever clubs they are in. */
export function listFamily({ db }, userId) {
  return db
    .select()
    .from(people)
    .where(isFamilyOf(people, userId))
    .orderBy(sql`${people.guardianId} nulls first`, people.dateOfBirth, people.name);
}
