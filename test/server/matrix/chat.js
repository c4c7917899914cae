import { say } from '../../support/chat.js';
import { COMMITTEE, IN_CLUB, VERIFIED } from '../../support/matrix.js';

const reading = { allowed: IN_CLUB, can: 'thread.read' };
const reviewing = { allowed: COMMITTEE, can: 'report.review' };

const onThread = (suffix, body) => async (world) => {
  const about = `/threads/${(await world.session()).threadId}`;
  return { path: about + suffix, body, about };
};

const frameIn = (threadOf, more) => async (world) => {
  const { id } = await threadOf(world);
  return { frame: { threadId: id, ...more }, about: `/threads/${id}` };
};

const aSession = (world) => world.session();
const messageBy = async (author, world) => say(author, await world.session(), 'Who has the bibs?');
const onFounder = ({ club }) => ({ path: `/blocks/${club.founder.id}` });

export default [
  { route: 'GET /threads', ...reading },
  { route: 'GET /threads/:id', ...reading, ask: onThread('') },
  { route: 'GET /threads/:id/messages', ...reading, ask: onThread('/messages') },
  { route: 'GET /threads/:id/changes', ...reading, ask: onThread('/changes') },
  { route: 'PUT /threads/:id/read', ...reading, ask: onThread('/read', { counter: 1 }) },
  { route: 'PUT /threads/:id/muted', ...reading, ask: onThread('/muted', { muted: true }) },
  { event: 'join', ...reading, ask: frameIn(aSession) },
  { event: 'leave', allowed: VERIFIED, ask: frameIn(({ club }) => club) },
  { event: 'message', allowed: IN_CLUB, can: 'message.post', ask: frameIn(aSession, { body: 'Hello' }) },
  {
    event: 'message',
    allowed: COMMITTEE,
    can: 'message.post',
    ask: frameIn(({ club }) => club, { body: 'The pitch is closed' }),
  },
  {
    event: 'deleted',
    allowed: IN_CLUB,
    can: 'message.delete',
    ask: async (world, who) => ({ frame: { messageId: (await messageBy(who, world)).id } }),
  },
  {
    event: 'deleted',
    ...reviewing,
    ask: async (world) => ({ frame: { messageId: (await messageBy(world.club.founder, world)).id } }),
  },
  { route: 'GET /announcements', allowed: IN_CLUB, can: 'club.view' },
  {
    route: 'POST /announcements',
    allowed: COMMITTEE,
    can: 'announcement.post',
    ask: () => ({ body: { body: 'The pitch is closed' } }),
  },
  {
    route: 'POST /messages/:id/report',
    ...reading,
    ask: async (world) => ({ path: `/messages/${(await messageBy(world.club.founder, world)).id}/report` }),
  },
  { route: 'GET /reports', ...reviewing },
  {
    route: 'PATCH /reports/:id',
    ...reviewing,
    async ask(world) {
      const { founder } = world.club;
      await founder.post(`/messages/${(await messageBy(world.callers.member, world)).id}/report`);
      const [report] = await founder.list('/reports');
      return { path: `/reports/${report.id}`, body: { status: 'removed' } };
    },
  },
  { route: 'GET /blocks', ...reading },
  { route: 'PUT /blocks/:personRef', ...reading, ask: onFounder },
  { route: 'DELETE /blocks/:personRef', ...reading, ask: onFounder },
];
