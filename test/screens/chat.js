import { conversation, say } from '../support/chat.js';

const inFootball =
  (path) =>
  ({ clubs }) =>
    `/c/${clubs.football.id}/${path}`;
const matchThread = ({ sessions: { match } }) => `/c/${match.club.id}/chat/${match.threadId}`;
const announcements = ({ clubs: { football } }) => `/c/${football.id}/chat/${football.id}`;

/** An entry in a club of its own, at the path that `where` gives, after `prepare`. */
const inOwnClub = (where, prepare) => ({
  async setUp({ server }) {
    const world = await conversation(server);
    await prepare?.(world);
    return { ...world, secretary: world.club.founder };
  },
  who: 'ann',
  at: (world) => `/c/${world.club.id}/${where(world)}`,
});

const ownThread = ({ session }) => `chat/${session.threadId}`;
const hello = ({ ben, session }) => say(ben, session, 'Has anyone seen a blue coat?');

export default [
  { name: 'threads', route: 'Chat', who: 'yusuf', at: inFootball('chat'), shows: 'Start a conversation' },
  {
    name: 'threads for committee',
    route: 'Chat',
    who: 'sam',
    at: inFootball('chat'),
    shows: '1 report to look at',
  },
  {
    name: 'threads of a new club',
    route: 'Chat',
    ...inOwnClub(() => 'chat'),
    shows: 'News from the committee',
  },
  {
    name: 'nothing unread',
    route: 'Chat',
    ...inOwnClub(
      () => 'chat',
      ({ ann, ben }) => ann.put(`/blocks/${ben.id}`),
    ),
    steps: ({ press }) => press('Unread'),
    shows: 'all caught up',
  },
  { name: 'thread', route: 'Thread', who: 'priya', at: matchThread, shows: 'everyone plays' },
  { name: 'empty thread', route: 'Thread', ...inOwnClub(ownThread), shows: 'No messages yet' },
  {
    name: 'long words',
    route: 'Thread',
    ...inOwnClub(ownThread, async ({ ann, ben, coach, session }) => {
      await coach.patch('/me', { name: 'Wilhelmina '.repeat(11).trim() });
      await say(ben, session, 'I am closing my account. Goodbye, all.');
      await ben.delete('/me', { password: ben.password });
      await say(coach, session, `https://example.org/${'directions'.repeat(9)}`);
      await say(ann, session, `<b>${'Hooray'.repeat(12)}</b>`);
    }),
    steps: ({ type }) => type('Message', 'La la la. '.repeat(201)),
    shows: '9 characters too many',
  },
  {
    name: 'message menu',
    route: 'Thread',
    ...inOwnClub(ownThread, hello),
    who: 'secretary',
    steps: ({ press }) => press("Options for Ben Baker's message"),
    shows: 'Remove message',
  },
  {
    name: 'report form',
    route: 'Thread',
    ...inOwnClub(ownThread, hello),
    async steps({ press }) {
      await press("Options for Ben Baker's message");
      await press('Report message');
    },
    shows: 'Only the committee sees a report',
  },
  {
    name: 'announcements',
    route: 'Thread',
    who: 'rachel',
    at: announcements,
    shows: 'Only the committee can post',
  },
  {
    name: 'post an announcement',
    route: 'PostAnnouncement',
    who: 'sam',
    at: inFootball('announce'),
    shows: 'To the whole club',
  },
  { name: 'reports', route: 'Reports', who: 'sam', at: inFootball('reports'), shows: 'two sofas' },
  {
    name: 'no reports',
    route: 'Reports',
    ...inOwnClub(() => 'reports'),
    who: 'secretary',
    shows: 'Nothing to look at',
  },
  {
    name: 'blocked people',
    route: 'BlockedPeople',
    ...inOwnClub(
      () => 'blocked',
      ({ ann, ben }) => ann.put(`/blocks/${ben.id}`),
    ),
    shows: 'Ben Baker',
  },
];
