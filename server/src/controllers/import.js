import { z } from 'zod';
import { LIMITS } from '#rules/limits.js';
import { out } from '#rules/schemas/common.js';
import { exportPeople } from '../services/import/exportPeople.js';
import { importPeople } from '../services/import/importPeople.js';

const importQuery = z.object({
  preview: z.stringbool('Send 1 or 0').default(false),
  dateOrder: z.enum(['dayFirst', 'monthFirst'], 'Send dayFirst or monthFirst').optional(),
});

const importedPerson = z.object({
  name: out.text,
  email: out.text,
  role: out.text,
  dateOfBirth: out.day.nullable(),
  child: out.flag,
  guardianName: out.text.nullable(),
  outcome: z.enum(['new', 'waiting', 'here']),
  currentRole: out.text.nullable(),
});

const importReport = z.object({
  people: z.array(importedPerson),
  problems: z.array(z.object({ line: out.count, message: out.text })),
  invitations: out.count,
  dateQuestion: z.object({ text: out.text, dayFirst: out.day, monthFirst: out.day }).nullable(),
  unusedColumns: z.array(out.text),
});

export default [
  {
    route: 'POST /members/import',
    summary: 'Invite the people in a spreadsheet, or preview what that would do',
    scope: 'club',
    action: 'member.manage',
    steps: true,
    accepts: { type: 'text/csv', limit: LIMITS.importBytes },
    query: importQuery,
    reply: importReport,
    handle: (call, { body, query }) => importPeople(call, body, query),
  },
  {
    route: 'GET /members/export',
    summary: "Export the club's people and open invitations, in a form that imports again",
    scope: 'club',
    action: 'member.details',
    produces: 'text/csv',
    reply: null,
    handle: exportPeople,
  },
];
