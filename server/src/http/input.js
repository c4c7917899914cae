import { may } from '#rules/permissions.js';
import { id } from '#rules/schemas/common.js';
import { forbidden, invalid, notFound } from '../refusals.js';

const MOST_FIELD_ERRORS = 50;

function parse(schema, value, part) {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value ?? {});
  if (!error) return data;

  const fields = {};
  for (const { path, message } of error.issues.slice(0, MOST_FIELD_ERRORS)) {
    fields[path.join('.') || part] ??= message;
  }
  throw invalid(fields);
}

// Unless a route says otherwise, each variable part of its path is an id. Anything else names nothing.
function readIds(params) {
  const ids = {};
  for (const name in params) {
    ids[name] = id.safeParse(params[name]).data;
    if (!ids[name]) throw notFound();
  }
  return ids;
}

/** What an admitted caller sent, validated, with the thing it concerns if their role may act on that. */
export async function readInput(call, declaration, ask) {
  const input = {
    params: declaration.params ? parse(declaration.params, ask.params, 'path') : readIds(ask.params),
    query: parse(declaration.query, ask.query, 'query'),
    body: declaration.accepts ? ask.body : parse(declaration.body, ask.body, 'body'),
    subject: undefined,
  };
  if (declaration.accepts && !input.body) {
    throw invalid({ body: `Send the file as ${declaration.accepts.type}` });
  }
  if (declaration.subject) {
    input.subject = await declaration.subject(call, input);
    if (!input.subject) throw notFound();
    if (declaration.action && !may(call, declaration.action, input.subject)) throw forbidden();
  }
  return input;
}
