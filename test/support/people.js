import { randomUUID } from 'node:crypto';
import { clientFor } from './client.js';

const RENEW_AFTER_MS = 14 * 60_000;
const HOUR_MS = 3_600_000;

const timeOn = (server) => (server.clock?.() ?? new Date()).getTime();

export const newAddress = () => `${randomUUID()}@example.org`;

/**
 * Someone signed in: `{ id, name, email, password, token, refreshToken }` and a client's methods.
 * They renew their token when the clock has moved. `person.in(club)` is the same person, calling that club.
 */
export function signedIn(server, { user, token, refreshToken }, password) {
  const tokens = { token, refreshToken };
  let issuedAt = timeOn(server);
  let renewal;

  async function currentToken() {
    if (timeOn(server) - issuedAt > RENEW_AFTER_MS) {
      issuedAt = timeOn(server);
      renewal = clientFor(server).post('/auth/refresh', { refreshToken: tokens.refreshToken });
    }
    return Object.assign(tokens, await renewal).token;
  }

  const calling = (clubId, at) => ({
    ...user,
    ...clientFor(at, { token: currentToken, clubId }),
    server: at,
    clubId,
    password,
    currentToken,
    get token() {
      return tokens.token;
    },
    get refreshToken() {
      return tokens.refreshToken;
    },
    in: (club) => calling(club.id, at),
    /** The same person, calling another server process. */
    via: (other) => calling(clubId, other),
  });
  return calling(undefined, server);
}

export async function signUp(server, options = {}) {
  const { name = 'Sam Taylor', email = newAddress(), password = randomUUID(), verified = true } = options;
  const reply = await clientFor(server).post('/auth/register', { name, email, password });
  const person = signedIn(server, { ...reply, user: { ...reply.user, verified } }, password);
  if (verified) await person.post('/auth/verify', { code: await server.mailbox.nextCode(person.email) });
  return person;
}

/** Returns the same client as `signUp`, without the HTTP registration, password hash or verification mail. */
export async function createAccount(server, { name = 'Sam Taylor' } = {}) {
  const { password, ...grant } = await server.insertAccount({ name, email: newAddress() });
  return signedIn(server, grant, password);
}

/** The same person on another device. */
export async function signInAgain({ server, email, password }, more) {
  return signedIn(
    server,
    await clientFor(server).post('/auth/login', { email, password, ...more }),
    password,
  );
}

/** A new club, with `founder`, who is its committee, calling it. */
export async function startClub(founder, details) {
  const defaults = { name: 'Riverside Juniors', kind: 'sport', currency: 'GBP', timeZone: 'Europe/London' };
  const club = await founder.post('/clubs', { ...defaults, ...details });
  return { ...club, founder: founder.in(club) };
}

/** The row of the member list for an adult or a dependant. */
export async function memberRow(club, person) {
  return (await club.founder.list('/members?limit=200')).find(({ personRef }) => personRef === person.id);
}

/** Brings `person`, or someone new with a `name`, into the club with a role. Gives them, calling it. */
export async function enrol(club, role = 'member', { person, name, dependantIds } = {}) {
  const joiner = person ?? (await createAccount(club.founder.server, { name }));
  await joiner.post('/clubs/join', { joinCode: club.joinCode, dependantIds });
  if (role !== 'member') await club.founder.patch(`/members/${(await memberRow(club, joiner)).id}`, { role });
  return joiner.in(club);
}

export const addDependant = (guardian, details) =>
  guardian.post('/dependants', { name: 'Robin Taylor', dateOfBirth: '2017-05-14', ...details });

/** A free session of an hour, two days from now unless `details` say otherwise. */
export function addSession(club, details = {}) {
  const start = details.startsAt ? Date.parse(details.startsAt) : timeOn(club.founder.server) + 48 * HOUR_MS;
  return club.founder.post('/sessions', {
    title: 'Under-10s training',
    category: 'Training',
    startsAt: new Date(start).toISOString(),
    endsAt: new Date(start + HOUR_MS).toISOString(),
    venue: 'Top pitch',
    capacity: 20,
    price: 0,
    ...details,
  });
}
