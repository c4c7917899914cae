import { COMMITTEE, IN_CLUB, SESSION_STAFF } from '../../support/matrix.js';

/** A call about a new session. `body` is given the session, the world and the caller. */
const onSession = (suffix, body) => async (world, who) => {
  const session = await world.session();
  const about = `/sessions/${session.id}`;
  return { path: about + suffix, body: body?.(session, world, who), about };
};

const onBookingOf = (owner) => async (world, who) => {
  const person = owner(world, who);
  const about = `/sessions/${(await world.session()).id}`;
  const booking = await person.post(`${about}/bookings`, { personRef: person.id });
  return { path: `/bookings/${booking.id}`, about };
};

const edit = (changes) => onSession('', ({ updatedAt }, world) => ({ updatedAt, ...changes(world) }));

const viewing = { allowed: IN_CLUB, can: 'club.view' };
const editing = { allowed: SESSION_STAFF, can: 'session.edit' };
const settingTerms = { allowed: COMMITTEE, can: 'session.setTerms' };

const bookingRows = (access, person) => [
  {
    route: 'POST /sessions/:id/bookings',
    ...access,
    ask: onSession('/bookings', (session, ...rest) => ({ personRef: person(...rest).id })),
  },
  {
    route: 'POST /sessions/:id/group-bookings',
    ...access,
    ask: onSession('/group-bookings', (session, ...rest) => ({ personRefs: [person(...rest).id] })),
  },
  { route: 'GET /bookings/:id', ...access, ask: onBookingOf(person) },
  { route: 'DELETE /bookings/:id', ...access, ask: onBookingOf(person) },
];

export default [
  { route: 'GET /sessions', ...viewing },
  { route: 'GET /sessions/categories', ...viewing },
  {
    route: 'GET /sessions/:id',
    ...viewing,
    ask: async (world) => ({ path: `/sessions/${(await world.session()).id}` }),
  },
  {
    route: 'POST /sessions',
    allowed: COMMITTEE,
    can: 'session.create',
    async ask(world) {
      const { title, category, startsAt, endsAt, venue, capacity, price, coachId } = await world.session();
      return { body: { title, category, startsAt, endsAt, venue, capacity, price, coachId } };
    },
  },
  { route: 'PATCH /sessions/:id', ...editing, ask: edit(() => ({ venue: 'Sports hall' })) },
  { route: 'PATCH /sessions/:id', ...editing, ask: edit(() => ({ status: 'cancelled' })) },
  { route: 'PATCH /sessions/:id', ...settingTerms, ask: edit(() => ({ price: 500 })) },
  {
    route: 'PATCH /sessions/:id',
    ...settingTerms,
    ask: edit(({ callers }) => ({ coachId: callers.coach.id })),
  },
  { route: 'POST /sessions/:id/cancel-rest', ...editing, ask: onSession('/cancel-rest') },
  {
    route: 'GET /sessions/:id/bookings',
    allowed: SESSION_STAFF,
    can: 'register.take',
    ask: onSession('/bookings'),
  },
  { route: 'GET /bookings', allowed: IN_CLUB, can: 'booking.make' },
  ...bookingRows({ allowed: IN_CLUB, can: 'booking.make' }, (world, who) => who),
  ...bookingRows({ allowed: COMMITTEE, can: 'booking.manage' }, (world) => world.club.founder),
];
