import { pageOf, pageQuery } from '#rules/schemas/common.js';
import { paymentFilters } from '#rules/schemas/money.js';
import { listMemberships, listPasses, listWithoutMembership } from '../services/money/holdings.js';
import { membership, nonMember, pass } from './replies/money.js';

export default [
  {
    route: 'GET /memberships',
    summary: "List the family's memberships, newest first",
    scope: 'club',
    action: 'payment.make',
    query: pageQuery,
    reply: pageOf(membership),
    handle: (call, { query }) => listMemberships(call, query),
  },
  {
    route: 'GET /memberships/missing',
    summary: 'List the people who have no current membership',
    scope: 'club',
    action: 'payment.manage',
    query: pageQuery.extend({ search: paymentFilters.shape.search }),
    reply: pageOf(nonMember),
    handle: (call, { query }) => listWithoutMembership(call, query),
  },
  {
    route: 'GET /passes',
    summary: "List the family's passes, newest first",
    scope: 'club',
    action: 'payment.make',
    query: pageQuery,
    reply: pageOf(pass),
    handle: (call, { query }) => listPasses(call, query),
  },
];
