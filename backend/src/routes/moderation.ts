import { correctionInputSchema, idParamsSchema, reportInputSchema } from '@marram/core';
import { defineRoute } from '../middleware/route';
import { reportContent, suggestCorrection } from '../services/moderation';

export const moderationRoutes = [
  defineRoute({
    method: 'post',
    path: '/reviews/:id/reports',
    summary: 'Report a review to the editors',
    params: idParamsSchema,
    body: reportInputSchema,
    handle: ({ userId, params, body }, { db }) =>
      reportContent(db, userId, { reviewId: params.id }, body),
  }),
  defineRoute({
    method: 'post',
    path: '/photos/:id/reports',
    summary: 'Report a club photo to the editors',
    params: idParamsSchema,
    body: reportInputSchema,
    handle: ({ userId, params, body }, { db }) =>
      reportContent(db, userId, { photoId: params.id }, body),
  }),
  defineRoute({
    method: 'post',
    path: '/corrections',
    summary: 'Suggest a correction to a club or course',
    body: correctionInputSchema,
    handle: ({ userId, body }, { db }) => suggestCorrection(db, userId, body),
  }),
];
