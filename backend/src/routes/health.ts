import { z } from 'zod';
import { pingDatabase } from '../db/health';
import { defineRoute } from '../middleware/route';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can reach its database',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    async handle(_request, { db }) {
      await pingDatabase(db);
      return { status: 'ok' as const };
    },
  }),
];
