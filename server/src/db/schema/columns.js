import { sql } from 'drizzle-orm';
import { customType, date, pgPolicy, pgRole, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();

/** A moment, as ISO text in UTC. The driver already gives that text, so Drizzle converts nothing. */
export const instant = customType({ dataType: () => 'timestamp with time zone' });

export const day = () => date({ mode: 'string' });

/** The role that a club's request runs as. It owns no table, so it cannot bypass a policy. */
export const clubRole = pgRole('hatstand_club').existing();

// As a subquery, a setting is read once for a statement, not once for each row.
const setting = (name) => sql.raw(`(select nullif(current_setting('hatstand.${name}', true), '')::uuid)`);
export const THIS_CLUB = setting('club_id');
export const THIS_USER = setting('user_id');

/** What a club's request may do to a table. Without a policy, it finds the table empty and cannot write. */
export const clubPolicy = (name, rule) => pgPolicy(name, { to: clubRole, ...rule });
