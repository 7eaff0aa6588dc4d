import { sourceSchema } from '@marram/core';
import { z } from 'zod';
import { listExternalSources } from '../db/sources';
import { defineRoute } from '../middleware/route';

export const sourceRoutes = [
  defineRoute({
    method: 'get',
    path: '/sources',
    summary: "List the catalogue's data sources with their credits",
    response: z.object({ sources: z.array(sourceSchema) }),
    handle: async (_request, { db }) => ({ sources: await listExternalSources(db) }),
  }),
];
