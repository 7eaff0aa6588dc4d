import {
  directBookingResponseSchema,
  teeTimeAreaQuerySchema,
  type TeeTimeScope,
  type TeeTimesQuery,
  teeTimesQuerySchema,
  teeTimesResponseSchema,
} from '@marram/core';
import { listDirectBookingClubs } from '../db/teeTimeSearch';
import { InvalidInputError } from '../errors';
import { createJsonTextResponse, defineRoute } from '../middleware/route';
import { searchTeeTimes } from '../services/teeTimes';

function getScope({ courseId, clubId, near, radiusKm }: TeeTimesQuery): TeeTimeScope {
  if (courseId !== undefined) return { courseId };
  if (clubId !== undefined) return { clubId };
  if (near !== undefined) return { near, radiusKm };
  throw new InvalidInputError('near: Required unless clubId or courseId is given');
}

export const teeTimeRoutes = [
  defineRoute({
    method: 'get',
    path: '/teetimes',
    summary: "List a day's matching tee times at every course with a feed in an area or a club",
    query: teeTimesQuerySchema,
    response: teeTimesResponseSchema,
    handle: async ({ query }, context) =>
      createJsonTextResponse(await searchTeeTimes(context, getScope(query), query.date, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/teetimes/direct',
    summary: 'List the 20 nearest clubs that have a course without a feed and are not private',
    query: teeTimeAreaQuerySchema,
    response: directBookingResponseSchema,
    handle: async ({ query }, { db }) => ({
      clubs: await listDirectBookingClubs(db.withGenericPlans, query),
    }),
  }),
];
