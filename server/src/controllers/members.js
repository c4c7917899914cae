import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { newInvitation } from '#rules/schemas/clubs.js';
import { out, pageOf, pageQuery, role, text } from '#rules/schemas/common.js';
import { countMembers, findListed } from '../repositories/memberList.js';
import { invite } from '../services/invitations.js';
import { changeRole, listMembers, removeListed, withFamily } from '../services/members.js';
import { member, memberWithFamily } from './replies/members.js';

const roles = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(role));

const memberQuery = pageQuery.extend({
  search: text(LIMITS.name).optional(),
  role: roles.optional(),
  status: z.enum(['active', 'invited'], 'Ask for active or invited').optional(),
  dependants: z.stringbool('Send true or false').optional(),
});

export default [
  {
    route: 'GET /members',
    summary: "List the club's people by name: for committee in full, with invitations",
    scope: 'club',
    action: 'member.list',
    query: memberQuery,
    reply: pageOf(member),
    handle: (call, { query }) => listMembers(call, query),
  },
  {
    route: 'GET /members/counts',
    summary: "Count the club's people and open invitations",
    scope: 'club',
    action: 'member.details',
    reply: z.record(z.enum(['adults', 'dependants', 'coaches', 'committee', 'invited']), out.count),
    handle: countMembers,
  },
  {
    route: 'GET /members/:id',
    summary: "Read a person's details, or an invitation",
    scope: 'club',
    action: 'member.details',
    subject: (call, { params }) => findListed(call, params.id),
    reply: memberWithFamily,
    handle: (call, { subject }) => withFamily(call, subject),
  },
  {
    route: 'PATCH /members/:id',
    summary: 'Change the role of a person, or of an invitation',
    scope: 'club',
    action: 'member.manage',
    body: z.object({ role }),
    reply: member,
    handle: (call, { params, body }) => changeRole(call, params.id, body.role),
  },
  {
    route: 'DELETE /members/:id',
    summary: 'Remove a person, or withdraw an invitation',
    scope: 'club',
    action: 'member.manage',
    reply: null,
    handle: (call, { params }) => removeListed(call, params.id),
  },
  {
    route: 'POST /invitations',
    summary: 'Invite an e-mail address, or send its invitation again',
    scope: 'club',
    action: 'member.manage',
    body: newInvitation,
    reply: member,
    status: 201,
    handle: (call, { body }) => invite(call, body),
  },
];
