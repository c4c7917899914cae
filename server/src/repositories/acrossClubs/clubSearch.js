import { eq, or, sql } from 'drizzle-orm';
import { clubs } from '../../db/schema/clubs.js';
import { folded } from '../../db/schema/folding.js';

/** The clubs with this id or name, whatever its case and accents, oldest first. */
export function listClubsCalled({ db }, idOrName) {
  const wanted = folded(idOrName);
  return db
    .select({ id: clubs.id, createdAt: clubs.createdAt, timeZone: clubs.timeZone })
    .from(clubs)
    .where(or(eq(sql`${clubs.id}::text`, wanted), eq(folded(clubs.name), wanted)))
    .orderBy(clubs.createdAt);
}
