/**
 * What every part of the server shares. Its `transaction` gives `work` a call, which is what services
 * take first: `{ db, now, settings, log, adapters, user, signInId, clubId, role }`, with nobody signed in.
 */
export function createSystem({ database, settings, log, adapters = {}, clock = () => new Date() }) {
  const callOn = (db) => ({
    db,
    now: clock().toISOString(),
    settings,
    log,
    adapters,
    user: null,
    signInId: null,
    tokenExpiresAt: null,
    clubId: null,
    role: null,
  });

  return {
    settings,
    log,
    adapters,
    clock,
    transaction: (work, options) => database.transaction((db) => work(callOn(db)), options),
  };
}
