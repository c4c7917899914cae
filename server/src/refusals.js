/** An answer of "no" that the caller is meant to read. Throwing one undoes the transaction. */
export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfter } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, retryAfter });
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** Bad input, as `{ fieldName: message }`. */
export const invalid = (fields) => new Refusal(400, 'invalid', Object.values(fields)[0], { fields });

export const malformed = (message) => new Refusal(400, 'malformed', message);

export const notSignedIn = () => new Refusal(401, 'not_signed_in', 'Sign in to go on');

export const forbidden = (code = 'forbidden') => new Refusal(403, code, "You don't have access");

export const notFound = (message = "We couldn't find that") => new Refusal(404, 'not_found', message);

/** A rule of the club or the account stands in the way. */
export const conflict = (code, message, fields) => new Refusal(409, code, message, { fields });

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

export const tooOften = (message, seconds) => new Refusal(429, 'too_often', message, { retryAfter: seconds });
