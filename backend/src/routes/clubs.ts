import { idParamsSchema, savedClubsSchema } from '@marram/core';
import { deleteSavedClub, listSavedClubs } from '../db/savedClubs';
import { defineRoute } from '../middleware/route';
import { saveClub } from '../services/savedClubs';

export const clubRoutes = [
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
