import { ANYONE, IN_CLUB, VERIFIED } from '../../support/matrix.js';

export default [
  { route: 'GET /agenda', allowed: VERIFIED },
  {
    route: 'GET /sessions/:id/clashes',
    allowed: IN_CLUB,
    can: 'booking.make',
    async ask({ session }) {
      const about = `/sessions/${(await session()).id}`;
      return { path: `${about}/clashes`, about };
    },
  },
  { route: 'GET /calendar', allowed: VERIFIED },
  { route: 'POST /calendar', allowed: VERIFIED },
  { route: 'DELETE /calendar', allowed: VERIFIED },
  {
    route: 'GET /calendar/:key.ics',
    allowed: ANYONE,
    ask: async ({ callers }) => ({ path: new URL((await callers.member.post('/calendar')).url).pathname }),
  },
];
