import { z } from 'zod';
import { codeEntry, whoJoins } from '#rules/schemas/clubs.js';
import { out } from '#rules/schemas/common.js';
import { networkOf, withNetwork } from '../http/network.js';
import { declineInvitation, describeInvitation } from '../services/invitations.js';
import { clubWithCode } from '../services/joinCodes.js';
import { acceptInvitation, joinByCode } from '../services/joining.js';
import { club, clubFromOutside } from './replies/clubs.js';
import { child } from './replies/members.js';

export default [
  {
    route: 'GET /clubs/preview',
    summary: 'See which club a join code is for',
    scope: 'account',
    query: codeEntry,
    reply: clubFromOutside,
    steps: true,
    handle: (call, { query }, { request }) => clubWithCode(call, query.joinCode, networkOf(request)),
  },
  {
    route: 'POST /clubs/join',
    summary: 'Join a club by its code',
    scope: 'account',
    body: codeEntry.extend(whoJoins.shape),
    reply: club,
    steps: true,
    handle: withNetwork(joinByCode),
  },
  {
    route: 'GET /clubs/:id/invitation',
    summary: 'Read my invitation to a club',
    scope: 'account',
    reply: z.object({
      club: clubFromOutside,
      role: out.text,
      senderName: out.text.nullable(),
      children: z.array(child),
      expiresAt: out.instant,
    }),
    handle: (call, { params }) => describeInvitation(call, params.id),
  },
  {
    route: 'POST /clubs/:id/accept',
    summary: 'Accept my invitation to a club',
    scope: 'account',
    body: whoJoins,
    reply: club,
    handle: (call, { params, body }) => acceptInvitation(call, params.id, body),
  },
  {
    route: 'POST /clubs/:id/decline',
    summary: 'Decline my invitation to a club',
    scope: 'account',
    reply: null,
    handle: (call, { params }) => declineInvitation(call, params.id),
  },
];
