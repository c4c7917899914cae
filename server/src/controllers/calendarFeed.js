import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { out, text } from '#rules/schemas/common.js';
import { deleteFeedOf, findFeedByKey } from '../repositories/calendarFeeds.js';
import { describeFeed, renewFeed, writeFeed } from '../services/calendarFeed.js';

const feed = z.object({ url: out.text.nullable() });

export default [
  {
    route: 'GET /calendar',
    summary: "Read the address of the caller's calendar feed, if it is on",
    scope: 'account',
    reply: feed,
    handle: describeFeed,
  },
  {
    route: 'POST /calendar',
    summary: 'Turn the calendar feed on, or give it a new address',
    scope: 'account',
    reply: feed,
    handle: renewFeed,
  },
  {
    route: 'DELETE /calendar',
    summary: 'End the calendar feed',
    scope: 'account',
    reply: null,
    handle: (call) => deleteFeedOf(call, call.user.id),
  },
  {
    route: 'GET /calendar/:key.ics',
    summary: "Read a family's agenda as iCalendar, by its secret address",
    scope: 'public',
    params: z.object({ key: text(LIMITS.name) }),
    subject: (call, { params }) => findFeedByKey(call, params.key),
    reply: null,
    produces: 'text/calendar',
    handle: async (call, { subject }) => ({ content: await writeFeed(call, subject) }),
  },
];
