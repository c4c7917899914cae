import { COMMITTEE, SESSION_STAFF, STAFF } from '../../support/matrix.js';

const RANGE = '?from=2020-01-01&to=2099-01-01';

const onSession = (pathOf, body) => async (world) => {
  const { id } = await world.session();
  return { path: pathOf(id), body: body?.(world), about: `/sessions/${id}` };
};

const taking = { allowed: SESSION_STAFF, can: 'register.take' };
const reviewing = { allowed: COMMITTEE, can: 'attendance.review' };

export default [
  { route: 'GET /sessions/:id/register', ...taking, ask: onSession((id) => `/sessions/${id}/register`) },
  {
    route: 'POST /sessions/:id/register',
    ...taking,
    ask: onSession(
      (id) => `/sessions/${id}/register`,
      ({ callers }) => ({ marks: [{ personRef: callers.member.id, mark: 'present', takenAt: new Date() }] }),
    ),
    refuses: ({ items, refused }) => items.length === 0 && refused.length === 1,
  },
  { route: 'GET /registers', allowed: STAFF, can: 'register.take' },
  { route: 'GET /registers/:id', ...taking, ask: onSession((id) => `/registers/${id}`) },
  ...['sessions', 'people', 'export'].map((report) => ({
    route: `GET /attendance/${report}`,
    ...reviewing,
    ask: () => ({ path: `/attendance/${report}${RANGE}` }),
  })),
  {
    route: 'GET /attendance/people/:personRef',
    ...reviewing,
    ask: ({ callers }) => ({ path: `/attendance/people/${callers.member.id}${RANGE}` }),
  },
];
