import { z } from 'zod';
import { dependsOnSubject, PERMISSIONS } from '#rules/permissions.js';
import { loadFolder } from '../loadFolder.js';

const schema = z.instanceof(z.ZodType);
const code = z.custom((value) => typeof value === 'function', 'Expected a function');

// docs/architecture.md says what each part means.
const declaration = z
  .strictObject({
    route: z
      .string()
      .regex(/^(GET|POST|PUT|PATCH|DELETE) \/\S*$/)
      .optional(),
    event: z.string().optional(),
    summary: z.string().min(1),
    scope: z.enum(['public', 'unverified', 'account', 'club']),
    action: z.enum(Object.keys(PERMISSIONS)).optional(),
    subject: code.optional(),
    params: schema.optional(),
    query: schema.optional(),
    body: schema.optional(),
    accepts: z.strictObject({ type: z.string(), limit: z.int() }).optional(),
    reply: schema.nullable(),
    produces: z.string().optional(),
    status: z.int().optional(),
    steps: z.literal(true).optional(),
    handle: code,
  })
  .refine(({ route, event }) => !route !== !event, 'Name either a route or an event')
  .refine(({ scope, action }) => (scope === 'club') === Boolean(action), 'Club scope goes with an action')
  .refine(
    ({ action, subject }) => !action || subject || !dependsOnSubject(action),
    'This action has a condition, so it needs a subject',
  );

export const nameOf = ({ route, event }) => route ?? `socket ${event}`;

/** Throws unless each declaration is whole and has a name of its own. */
export function checkDeclarations(declarations) {
  const names = new Set();
  for (const each of declarations) {
    const name = nameOf(each);
    const { error } = declaration.safeParse(each);
    if (error) throw new Error(`${name} is not fully declared.\n${z.prettifyError(error)}`);
    if (names.has(name)) throw new Error(`${name} is declared twice.`);
    names.add(name);
  }
  return declarations;
}

/** Every route and socket event. */
export async function loadDeclarations() {
  return checkDeclarations(Object.values(await loadFolder('controllers')).flat());
}
