import { z } from 'zod';
import { pageOf, pageQuery } from '#rules/schemas/common.js';
import { newPassType, newPlan } from '#rules/schemas/money.js';
import { OFFERS } from '../repositories/offers.js';
import { tellClub } from '../services/live.js';
import { passType, plan } from './replies/money.js';

const routesFor = ({ path, noun, offers, details, reply }) => [
  {
    route: `GET /${path}`,
    summary: `List the ${noun}s on sale, cheapest first`,
    scope: 'club',
    action: 'club.view',
    query: pageQuery.extend({ withRetired: z.stringbool().optional() }),
    reply: pageOf(reply),
    handle: (call, { query }) => offers.list(call, query),
  },
  {
    route: `POST /${path}`,
    summary: `Create a ${noun}`,
    scope: 'club',
    action: 'plan.manage',
    body: details,
    reply,
    status: 201,
    async handle(call, { body }) {
      await tellClub(call, [path]);
      return offers.insert(call, body);
    },
  },
  {
    route: `PATCH /${path}/:id`,
    summary: `Edit or retire a ${noun}. What has been sold keeps its terms.`,
    scope: 'club',
    action: 'plan.manage',
    subject: (call, { params }) => offers.find(call, params.id),
    body: details.extend({ retired: z.boolean() }).partial(),
    reply,
    async handle(call, { subject, body }) {
      if (Object.keys(body).length === 0) return subject;
      await tellClub(call, [path]);
      return offers.save(call, subject.id, body);
    },
  },
];

export default [
  ...routesFor({ path: 'plans', noun: 'plan', offers: OFFERS.membership, details: newPlan, reply: plan }),
  ...routesFor({
    path: 'pass-types',
    noun: 'pass type',
    offers: OFFERS.pass,
    details: newPassType,
    reply: passType,
  }),
];
