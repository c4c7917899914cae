import { z } from 'zod';
import { pingDatabase } from '../repositories/health.js';

export default [
  {
    route: 'GET /health',
    summary: 'Check that the server and its database are ready',
    scope: 'public',
    reply: z.object({ status: z.literal('ready') }),
    async handle(call) {
      await pingDatabase(call);
      return { status: 'ready' };
    },
  },
];
