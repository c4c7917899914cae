import express from 'express';
import { LIMITS } from '#rules/limits.js';
import { OperatorError } from '../db/errors.js';
import { notFound } from '../refusals.js';
import { serveWebApp } from '../web/webApp.js';
import { refusalFor } from './failures.js';
import { answer } from './pipeline.js';
import { sendContent, sendJson, sendNothing, sendRefusal } from './replies.js';

const BEARER = /^Bearer +(\S+)$/i;

const readJson = express.json({ limit: LIMITS.jsonBytes });

function bodyReaders({ accepts, body }) {
  if (accepts) return [express.raw(accepts)];
  return body ? [readJson] : [];
}

const askOf = ({ method, headers, params, query, body }) => ({
  token: BEARER.exec(headers.authorization)?.[1],
  clubId: headers['x-club-id'],
  idempotencyKey: method === 'POST' ? headers['idempotency-key'] : undefined,
  params,
  query,
  body,
});

const handlerFor = (system, declaration) => async (request, response) => {
  const result = await answer(system, declaration, askOf(request), { request, response });
  if (declaration.produces) await sendContent(response, declaration.produces, result);
  else if (declaration.reply) sendJson(response, declaration.status ?? 200, result);
  else sendNothing(response);
};

// An address can hold a secret, so logs name the route's pattern instead.
const routeOf = (request) => `${request.method} ${request.route?.path ?? 'other'}`;

const logEachCall = (log) => (request, response, next) => {
  const started = performance.now();
  response.once('close', () => {
    const ms = Math.round(performance.now() - started);
    log.debug({ route: routeOf(request), status: response.statusCode, ms }, 'answered');
  });
  next();
};

function trustProxy(app, proxies) {
  try {
    app.set('trust proxy', proxies);
  } catch {
    throw new OperatorError('TRUST_PROXY must be the number of proxies, or a list of their addresses.');
  }
}

// Express takes the first route that fits, so /payments/export has to come before /payments/:id.
const variableParts = ({ route }) => route.split(':').length;

export function createApp(system, declarations, trackHandler) {
  const { settings, log } = system;
  const app = express().disable('x-powered-by');
  trustProxy(app, settings.trustProxy);
  if (log.isLevelEnabled('debug')) app.use(logEachCall(log));

  const routes = declarations.filter(({ route }) => route);
  for (const declaration of routes.sort((a, b) => variableParts(a) - variableParts(b))) {
    const [method, path] = declaration.route.split(' ');
    const handler = trackHandler(handlerFor(system, declaration));
    app[method.toLowerCase()](path, ...bodyReaders(declaration), handler);
  }
  serveWebApp(app, settings);

  app.use((request, response) => sendRefusal(response, notFound('There is nothing at this address')));
  app.use((error, request, response, next) => {
    sendRefusal(response, refusalFor(error, log, routeOf(request)));
  });
  return app;
}
