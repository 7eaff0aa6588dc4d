import {
  clubConnectionsSchema,
  clubDetailQuerySchema,
  clubDetailSchema,
  idParamsSchema,
  savedClubsSchema,
} from '@marram/core';
import { findClubConnections } from '../db/clubConnections';
import { deleteSavedClub, listSavedClubs } from '../db/savedClubs';
import { defineRoute } from '../middleware/route';
import { createClubNotFoundError, getClubDetail } from '../services/clubDetail';
import { saveClub } from '../services/savedClubs';

export const clubRoutes = [
  defineRoute({
    method: 'get',
    path: '/clubs/:id',
    summary: 'Get a club with its courses, ranks, photos, tee times and notices',
    params: idParamsSchema,
    query: clubDetailQuerySchema,
    response: clubDetailSchema,
    handle: ({ userId, params, query }, context) =>
      getClubDetail(context, userId, params.id, query.date),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/connections',
    summary: "Get the caller's rounds at a club, the friends who have played it, and nearby clubs",
    params: idParamsSchema,
    response: clubConnectionsSchema,
    async handle({ userId, params }, { db }) {
      const connections = await findClubConnections(db.withGenericPlans, userId, params.id);
      if (!connections) throw createClubNotFoundError();
      return connections;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me/saved-clubs',
    summary: 'List the clubs that the caller wants to play, newest first',
    response: savedClubsSchema,
    handle: async ({ userId }, { db }) => ({ clubs: await listSavedClubs(db, userId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/me/saved-clubs/:id',
    summary: 'Add a club to the want-to-play list',
    params: idParamsSchema,
    handle: ({ userId, params }, { db }) => saveClub(db, userId, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/saved-clubs/:id',
    summary: 'Remove a club from the want-to-play list',
    params: idParamsSchema,
    handle: ({ userId, params }, { db }) => deleteSavedClub(db, userId, params.id),
  }),
];
