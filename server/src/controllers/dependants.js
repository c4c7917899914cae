import { out, pageOf } from '#rules/schemas/common.js';
import { dependantDetails } from '#rules/schemas/family.js';
import { findOwnDependant } from '../repositories/dependants.js';
import { addDependant, editDependant, listDependants, removeDependant } from '../services/dependants.js';
import { putDependantIn } from '../services/joining.js';
import { takeDependantOut } from '../services/leaving.js';
import { child } from './replies/members.js';

const dependant = child.extend({ id: out.id, guardianId: out.id });

const ownDependant = (call, { params }) => findOwnDependant(call, params.id);

export default [
  {
    route: 'GET /dependants',
    summary: 'List my dependants, eldest first',
    scope: 'account',
    reply: pageOf(dependant),
    handle: async (call) => ({ items: await listDependants(call), next: null }),
  },
  {
    route: 'POST /dependants',
    summary: 'Add a dependant',
    scope: 'account',
    body: dependantDetails,
    reply: dependant,
    status: 201,
    handle: (call, { body }) => addDependant(call, body),
  },
  {
    route: 'PATCH /dependants/:id',
    summary: "Change a dependant's name or date of birth",
    scope: 'account',
    subject: ownDependant,
    body: dependantDetails.partial(),
    reply: dependant,
    handle: (call, { subject, body }) => editDependant(call, subject, body),
  },
  {
    route: 'DELETE /dependants/:id',
    summary: 'Remove a dependant from my account and from every club',
    scope: 'account',
    subject: ownDependant,
    reply: null,
    handle: (call, { subject }) => removeDependant(call, subject),
  },
  {
    route: 'PUT /club/dependants/:id',
    summary: 'Put a dependant of mine in the club',
    scope: 'club',
    action: 'family.enrol',
    subject: ownDependant,
    reply: null,
    handle: (call, { subject }) => putDependantIn(call, subject.id),
  },
  {
    route: 'DELETE /club/dependants/:id',
    summary: 'Take a dependant of mine out of the club',
    scope: 'club',
    action: 'family.enrol',
    subject: ownDependant,
    reply: null,
    handle: (call, { subject }) => takeDependantOut(call, subject.id),
  },
];
