import { idParamsSchema, scorecardSchema } from '@marram/core';
import { defineRoute } from '../middleware/route';
import { getScorecard } from '../services/scorecards';

export const scorecardRoutes = [
  defineRoute({
    method: 'get',
    path: '/courses/:id/holes',
    summary: 'Get a course’s tee sets and holes',
    params: idParamsSchema,
    response: scorecardSchema,
    handle: ({ params, userId }, { db }) => getScorecard(db, params.id, userId),
  }),
];
