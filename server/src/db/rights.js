import { sql } from 'drizzle-orm';
import { lacksRight, OperatorError } from './errors.js';
import { clubRole } from './schema/columns.js';

const CLUB_ROLE = clubRole.name;

function adviceFor(failedStatement, { user, database }) {
  return /\bROLE\b/.test(failedStatement)
    ? `The database user ${user} may not use the role ${CLUB_ROLE}. Have a superuser run ` +
        `"CREATE ROLE ${CLUB_ROLE} NOLOGIN", unless it exists, then "GRANT ${CLUB_ROLE} TO ${user}".`
    : `The database user ${user} must own the database and its tables. For a new database, have a ` +
        `superuser run "ALTER DATABASE ${database} OWNER TO ${user}".`;
}

/** Runs `changeSchema`, and checks that a club's request could run. A missing right is named with its cure. */
export async function explainingRights(db, changeSchema) {
  const { rows } = await db.execute(
    sql`select quote_ident(current_user) as user, quote_ident(current_database()) as database`,
  );
  try {
    await changeSchema();
    await db.execute(sql.raw(`SET LOCAL ROLE ${CLUB_ROLE}; SET LOCAL ROLE NONE`));
  } catch (error) {
    throw lacksRight(error) ? new OperatorError(adviceFor(error.query, rows[0])) : error;
  }
}
