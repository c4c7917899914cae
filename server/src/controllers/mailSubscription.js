import { mailSubscription } from '#rules/schemas/devices.js';
import { unsubscribePage } from '../letters/unsubscribePage.js';
import { findSubscription, setOwnSubscription, unsubscribe } from '../repositories/mailSubscriptions.js';

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
};

const pageAfter =
  (act) =>
  async (call, { params }, { response }) => {
    const subscription = await act(call, params.key);
    response.status(subscription ? 200 : 404).set(PAGE_HEADERS);
    return { content: unsubscribePage(subscription) };
  };

export default [
  {
    route: 'PUT /me/mail',
    summary: 'Stop or restart the e-mail that stands in for pushes',
    scope: 'account',
    body: mailSubscription,
    reply: null,
    handle: (call, { body }) => setOwnSubscription(call, body.subscribed),
  },
  // Mail scanners follow every link, so this one only asks.
  {
    route: 'GET /unsubscribe/:key',
    summary: 'The page behind the unsubscribe link of a mail',
    scope: 'public',
    reply: null,
    produces: 'text/html',
    handle: pageAfter(findSubscription),
  },
  {
    route: 'POST /unsubscribe/:key',
    summary: "Unsubscribe, from that page or by a mail program's own button",
    scope: 'public',
    reply: null,
    produces: 'text/html',
    handle: pageAfter(unsubscribe),
  },
];
