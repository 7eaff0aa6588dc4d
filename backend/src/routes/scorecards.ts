import {
  idParamsSchema,
  newTeeSetSchema,
  scorecardSchema,
  teeSetInputSchema,
  teeSetSchema,
} from '@marram/core';
import { defineRoute } from '../middleware/route';
import { getScorecard } from '../services/scorecards';
import { addTeeSet, editTeeSet, removeTeeSet } from '../services/teeSets';

export const scorecardRoutes = [
  defineRoute({
    method: 'get',
    path: '/courses/:id/holes',
    summary: 'Get a course’s tee sets and holes',
    params: idParamsSchema,
    response: scorecardSchema,
    handle: ({ params, userId }, { db }) => getScorecard(db, params.id, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/tee-sets',
    summary: 'Add a tee set that only the caller sees until an editor publishes it',
    body: newTeeSetSchema,
    response: teeSetSchema,
    handle: ({ body, userId }, context) => addTeeSet(context, userId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/tee-sets/:id',
    summary: 'Replace the figures of a tee set that the caller added',
    params: idParamsSchema,
    body: teeSetInputSchema,
    response: teeSetSchema,
    handle: ({ params, body, userId }, context) => editTeeSet(context, userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/tee-sets/:id',
    summary: 'Delete a tee set that the caller added',
    params: idParamsSchema,
    handle: ({ params, userId }, context) => removeTeeSet(context, userId, params.id),
  }),
];
