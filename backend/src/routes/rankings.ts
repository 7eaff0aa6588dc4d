import { idSchema, rankingEntriesResponseSchema, rankingListsResponseSchema } from '@marram/core';
import { z } from 'zod';
import { hasRankingList, listRankingEntries, listRankingLists } from '../db/rankings';
import { NotFoundError } from '../errors';
import { defineRoute } from '../middleware/route';

export const rankingRoutes = [
  defineRoute({
    method: 'get',
    path: '/rankings',
    summary: 'List the ranking lists, newest first',
    response: rankingListsResponseSchema,
    handle: async (_request, { db }) => ({ lists: await listRankingLists(db) }),
  }),
  defineRoute({
    method: 'get',
    path: '/rankings/:listId',
    summary: "Get a list's entries in rank order",
    params: z.object({ listId: idSchema }),
    response: rankingEntriesResponseSchema,
    async handle({ params: { listId }, userId }, { db }) {
      const entries = await listRankingEntries(db, listId, userId);
      if (entries.length === 0 && !(await hasRankingList(db, listId))) {
        throw new NotFoundError('That ranking no longer exists.');
      }
      return { entries };
    },
  }),
];
