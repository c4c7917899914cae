import { eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.js';
import { clubs } from '../db/schema/clubs.js';

const byId = prepared('current_club', (db) =>
  db
    .select()
    .from(clubs)
    .where(eq(clubs.id, sql.placeholder('clubId'))),
);

/** The whole row of the club that the call is inside, join code and fee included. */
export async function currentClub({ db, clubId }) {
  const [club] = await byId(db, { clubId });
  return club;
}

/** Gives the club once no other transaction is changing who is in it. Bookings and chat do not wait. */
export async function lockClub({ db, clubId }) {
  const [club] = await db.select().from(clubs).where(eq(clubs.id, clubId)).for('no key update');
  return club;
}

export async function insertClub({ db, clubId, now }, details) {
  await db.insert(clubs).values({ ...details, id: clubId, createdAt: now });
}

export async function saveClub({ db, clubId }, changes) {
  await db.update(clubs).set(changes).where(eq(clubs.id, clubId));
}
