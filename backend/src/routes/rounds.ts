import {
  idParamsSchema,
  newRoundSchema,
  roundChangesSchema,
  roundSchema,
  roundsPageSchema,
  roundsQuerySchema,
} from '@marram/core';
import { defineRoute } from '../middleware/route';
import { editRound, getRound, getRoundsPage, logRound, removeRound } from '../services/rounds';

export const roundRoutes = [
  defineRoute({
    method: 'get',
    path: '/rounds',
    summary: 'List the caller’s rounds, newest first',
    query: roundsQuerySchema,
    response: roundsPageSchema,
    handle: ({ query, userId }, { db }) => getRoundsPage(db, userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/rounds',
    summary: 'Log a round, and update the handicap index and badges',
    body: newRoundSchema,
    response: roundSchema,
    handle: ({ body, userId }, context) => logRound(context, userId, body),
  }),
  defineRoute({
    method: 'get',
    path: '/rounds/:id',
    summary: 'Get one of the caller’s rounds',
    params: idParamsSchema,
    response: roundSchema,
    handle: ({ params, userId }, { db }) => getRound(db, userId, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/rounds/:id',
    summary: 'Edit a round, and rescore the rounds played after it',
    params: idParamsSchema,
    body: roundChangesSchema,
    response: roundSchema,
    handle: ({ params, body, userId }, context) => editRound(context, userId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/rounds/:id',
    summary: 'Delete a round, and rescore the rounds played after it',
    params: idParamsSchema,
    handle: ({ params, userId }, context) => removeRound(context, userId, params.id),
  }),
];
