import {
  clubListQuerySchema,
  clubListResponseSchema,
  courseCountsQuerySchema,
  courseCountsSchema,
  courseFilterQuerySchema,
  coursePinsResponseSchema,
} from '@marram/core';
import { countCourses } from '../db/explore/counts';
import { defineRoute } from '../middleware/route';
import { getClubList } from '../services/explore/clubList';
import { getPins } from '../services/explore/pins';

export const exploreRoutes = [
  defineRoute({
    method: 'get',
    path: '/clubs',
    summary: 'List the clubs that have a course matching the filters',
    query: clubListQuerySchema,
    response: clubListResponseSchema,
    handle: ({ query, userId }, { db, getCurrentTime }) =>
      getClubList(db.withGenericPlans, { ...query, userId, now: getCurrentTime() }),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/pins',
    summary: 'Map pins for the matching courses, or for grid cells when over 2,000 match',
    query: courseFilterQuerySchema,
    response: coursePinsResponseSchema,
    handle: async ({ query, userId }, { db, getCurrentTime }) => ({
      pins: await getPins(db.withGenericPlans, { ...query, userId, now: getCurrentTime() }),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/counts',
    summary: 'Count the matching courses, and those that each filter option would give',
    query: courseCountsQuerySchema,
    response: courseCountsSchema,
    handle: ({ query, userId }, { db, getCurrentTime }) =>
      countCourses(db.withGenericPlans, { ...query, userId, now: getCurrentTime() }),
  }),
];
