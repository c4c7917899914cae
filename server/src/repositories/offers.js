// Plans and pass types differ only in their terms, so they share these queries.
import { and, eq } from 'drizzle-orm';
import { passTypes, plans } from '../db/schema/money.js';
import { pagedBy } from './paging.js';

function offersIn(table) {
  const cheapestFirst = pagedBy({ price: table.price, id: table.id });
  const theOne = (clubId, id) => and(eq(table.id, id), eq(table.clubId, clubId));

  return {
    async find({ db, clubId }, id) {
      const [offer] = await db.select().from(table).where(theOne(clubId, id));
      return offer;
    },

    async list({ db, clubId }, { withRetired, after, limit }) {
      const onSale = withRetired ? undefined : eq(table.retired, false);
      const rows = await db
        .select()
        .from(table)
        .where(and(eq(table.clubId, clubId), onSale, cheapestFirst.after(after)))
        .orderBy(...cheapestFirst.order)
        .limit(limit + 1);
      return cheapestFirst.page(rows, limit);
    },

    async insert({ db, clubId }, details) {
      const [offer] = await db
        .insert(table)
        .values({ ...details, clubId })
        .returning();
      return offer;
    },

    async save({ db, clubId }, id, changes) {
      const [offer] = await db.update(table).set(changes).where(theOne(clubId, id)).returning();
      return offer;
    },
  };
}

/** By a payment's itemType. */
export const OFFERS = { membership: offersIn(plans), pass: offersIn(passTypes) };
