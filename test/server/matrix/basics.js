import { ANYONE, VERIFIED } from '../../support/matrix.js';

export default [
  { route: 'GET /health', allowed: ANYONE },
  { route: 'GET /openapi.json', allowed: ANYONE },
  { event: 'auth', allowed: VERIFIED },
  { event: 'ping', allowed: VERIFIED },
];
