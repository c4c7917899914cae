import { createRequire } from 'node:module';
import { z } from 'zod';
import { PERMISSIONS, ROLE_NAMES, roleAllows, ROLES } from '#rules/permissions.js';
import { id } from '#rules/schemas/common.js';

const { version, description } = createRequire(import.meta.url)('../../../package.json');

const PATH_VARIABLE = /:(\w+)/g;

const WHO = {
  public: 'Anyone.',
  unverified: 'Anyone who is signed in.',
  account: 'Anyone who is signed in and verified.',
};

const refusal = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

function jsonSchema(schema, io) {
  const { $schema, ...rest } = z.toJSONSchema(schema, { io });
  return rest;
}

const json = (schema, io) => ({ 'application/json': { schema: jsonSchema(schema, io) } });

function whoMay({ scope, action }) {
  if (!action) return WHO[scope];
  return ROLES.filter((role) => roleAllows(role, action))
    .map((role) => `${ROLE_NAMES[role]}: ${PERMISSIONS[action][role].words.toLowerCase()}.`)
    .join(' ');
}

function parametersIn(place, object) {
  const { properties, required = [] } = jsonSchema(object, 'input');
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function parameters({ route, scope, params, query }) {
  const pathIds = Object.fromEntries([...route.matchAll(PATH_VARIABLE)].map(([, name]) => [name, id]));
  const headers = {
    ...(scope === 'club' && { 'X-Club-Id': id }),
    ...(scope !== 'public' && route.startsWith('POST') && { 'Idempotency-Key': z.string().optional() }),
  };
  return [
    ...parametersIn('path', params ?? z.object(pathIds)),
    ...parametersIn('query', query ?? z.object({})),
    ...parametersIn('header', z.object(headers)),
  ];
}

function requestBody({ accepts, body }) {
  if (accepts) return { required: true, content: { [accepts.type]: {} } };
  return body && { content: json(body, 'input') };
}

function success({ reply, produces, status = 200 }) {
  if (produces) return { 200: { description: 'The file', content: { [produces]: {} } } };
  if (reply) return { [status]: { description: 'Done', content: json(reply, 'output') } };
  return { 204: { description: 'Done' } };
}

const operation = (declaration) => ({
  summary: declaration.summary,
  description: whoMay(declaration),
  tags: [declaration.route.split('/')[1]],
  security: declaration.scope === 'public' ? [] : [{ token: [] }],
  parameters: parameters(declaration),
  requestBody: requestBody(declaration),
  responses: { ...success(declaration), default: { $ref: '#/components/responses/refusal' } },
});

const socketEvent = (declaration) => ({
  summary: declaration.summary,
  description: whoMay(declaration),
  frame: declaration.body && jsonSchema(declaration.body, 'input'),
  reply: declaration.reply && jsonSchema(declaration.reply, 'output'),
});

/** An OpenAPI 3.1 description. OpenAPI has no place for a socket, so its events are under `x-socket`. */
export function describeApi(declarations) {
  const paths = {};
  const events = {};
  for (const declaration of declarations) {
    if (declaration.event) {
      events[declaration.event] = socketEvent(declaration);
    } else {
      const [method, path] = declaration.route.replace(PATH_VARIABLE, '{$1}').split(' ');
      paths[path] = { ...paths[path], [method.toLowerCase()]: operation(declaration) };
    }
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Hatstand', version, description },
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      responses: { refusal: { description: 'Refused', content: json(refusal, 'output') } },
    },
    'x-socket': events,
  };
}
