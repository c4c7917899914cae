import { loadDeclarations } from '../http/declarations.js';
import { describeApi } from '../http/openApi.js';

let description;

export default [
  {
    route: 'GET /openapi.json',
    summary: 'Describe this API',
    scope: 'public',
    reply: null,
    produces: 'application/json',
    async handle() {
      description ??= JSON.stringify(describeApi(await loadDeclarations()));
      return { content: description };
    },
  },
];
