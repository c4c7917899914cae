import { is, SQL, sql } from 'drizzle-orm';
import { handleFor, senderOf } from './transaction.js';

// A prepared Drizzle query belongs to the handle that built it. All of ours are built on this one,
// which lends each the caller's connection for just the synchronous moment in which it is sent.
let borrowed = null;
const builder = handleFor(({ name, text }, values) => borrowed({ name, text, rowMode: 'array' }, values));
let count = 0;

// The driver can do this too, but each of its results has a new hidden class, which slows all that reads them.
function keyedByColumn({ fields, rows }) {
  const names = fields.map(({ name }) => name);
  return rows.map((values) => {
    const row = {};
    for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
    // V8 may have put the driver's arrays in its old space, where they would keep every value alive.
    values.length = 0;
    return row;
  });
}

function compile(name, query) {
  if (!is(query, SQL)) {
    const statement = query.prepare(name);
    return (values) => statement.execute(values);
  }
  const statement = builder._.session.prepareQuery(builder.execute(query).getQuery(), undefined, name, false);
  return (values) => statement.execute(values).then(keyedByColumn);
}

/**
 * A query whose SQL is built once, and which the database parses once for each connection.
 * `query` is `(db) => db.select()…` or an sql`` template, with `sql.placeholder('x')` for each value.
 * Run it as `await statement(db, { x })`. A template gives its rows, keyed by their column names.
 */
export function prepared(name, query) {
  // The number keeps two modules that chose the same name apart.
  const uniqueName = `${++count}_${name}`;
  let execute;
  return (db, values) => {
    execute ??= compile(uniqueName, typeof query === 'function' ? query(builder) : query);
    borrowed = senderOf(db);
    try {
      return execute(values);
    } finally {
      borrowed = null;
    }
  };
}

/**
 * For a query whose SQL depends on which filters are given: `query(db, filters)` may look at that, but not at
 * their values. Each mix has a prepared statement, and so a plan, of its own: `statement(filters)(db, values)`.
 */
export function preparedByFilters(name, query, prepare = prepared) {
  const statements = new Map();
  return (filters) => {
    const mix = [name, ...Object.keys(filters).filter((filter) => filters[filter])].join('_');
    if (!statements.has(mix)) {
      const statement = prepare(mix, (db) => query(db, filters));
      statements.set(mix, statement);
    }
    return statements.get(mix);
  };
}

/**
 * A selection whose columns are named as its fields. Prepared as `query.getSQL()`, its rows come straight from
 * the driver: for a page of wide rows, Drizzle's mapping takes as long as the query.
 */
export const named = (fields) =>
  Object.fromEntries(Object.entries(fields).map(([name, field]) => [name, sql`${field}`.as(name)]));

/** A placeholder, cast to its SQL type. */
export const given = (name, type) => sql`${sql.placeholder(name)}::${sql.raw(type)}`;
