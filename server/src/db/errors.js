import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const SERIALISATION_FAILURE = '40001';
const DEADLOCK = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
const INSUFFICIENT_PRIVILEGE = '42501';
// PostgreSQL quotes the offending value in the message of every error of this class.
const DATA_EXCEPTION_CLASS = '22';

/** Something the operator can put right. Its message is one line, and is all they need to see. */
export class OperatorError extends Error {
  name = 'OperatorError';
}

export class DatabaseUnavailable extends OperatorError {
  name = 'DatabaseUnavailable';

  constructor(cause) {
    const { message, code } = redactedError(cause);
    super(`The database cannot be reached: ${message || code}`, { cause });
  }
}

export class FolderInUse extends OperatorError {
  constructor(dataDir) {
    super(`Another Hatstand is using the data folder ${dataDir}. Stop it first, or set another DATA_DIR.`);
  }
}

function driverError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function violates(error, constraintName) {
  const cause = driverError(error);
  return cause instanceof DatabaseError && cause.constraint === constraintName;
}

export function lacksRight(error) {
  return driverError(error).code === INSUFFICIENT_PRIVILEGE;
}

export function isUnavailable(error) {
  return error instanceof DatabaseUnavailable;
}

/**
 * PostgreSQL gave this transaction up so that another could finish, or another deleted a row that this one
 * had read, such as its caller's account. Running it again is safe, and sees how things now stand.
 */
export function lostARace(error) {
  const cause = driverError(error);
  const races = [SERIALISATION_FAILURE, DEADLOCK, FOREIGN_KEY_VIOLATION];
  return cause instanceof DatabaseError && races.includes(cause.code);
}

/** What may be logged of any error. Drizzle's carry the query's values, and PostgreSQL's whole rows. */
export function redactedError(error) {
  if (!(error instanceof Error)) return { type: typeof error };
  const cause = driverError(error);
  const quotesValues = cause instanceof DatabaseError && cause.code.startsWith(DATA_EXCEPTION_CLASS);
  const message = quotesValues ? `The database refused a value (${cause.routine})` : cause.message;
  return {
    type: cause.constructor.name,
    message,
    code: cause.code,
    constraint: cause.constraint,
    query: error.query,
    stack: error.stack?.replace(error.message, () => message),
  };
}
