import {
  handicapHistorySchema,
  passportSchema,
  passportShareSchema,
  playedCoursesSchema,
} from '@marram/core';
import { clearShareToken, listPlayedCourses } from '../db/passport';
import { CustomResponse, defineRoute } from '../middleware/route';
import { getHandicapHistory } from '../services/handicap';
import { findPassportPage, getPassport, sharePassport } from '../services/passport';
import { renderMissingPassportPage } from '../services/passportPage';

export const passportRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/passport',
    summary: 'Get the caller’s handicap index, counts and badges',
    response: passportSchema,
    handle: ({ userId }, context) => getPassport(context, userId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/played-courses',
    summary: 'List the courses that the caller has played, most recent first',
    response: playedCoursesSchema,
    handle: async ({ userId }, { db }) => ({ courses: await listPlayedCourses(db, userId) }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/handicap',
    summary: 'Get the caller’s index over time and the differentials that count',
    response: handicapHistorySchema,
    handle: ({ userId }, { db }) => getHandicapHistory(db, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/passport/share',
    summary: 'Create the passport’s public link, or get the existing one',
    response: passportShareSchema,
    handle: ({ userId }, context) => sharePassport(context, userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/passport/share',
    summary: 'Revoke the passport’s public link',
    handle: ({ userId }, { db }) => clearShareToken(db, userId),
  }),
  defineRoute({
    method: 'get',
    path: '/passports/:token',
    summary: 'Get a shared passport as an HTML page',
    access: 'public',
    params: passportShareSchema.pick({ token: true }),
    async handle({ params }, context) {
      const page = await findPassportPage(context, params.token);
      return new CustomResponse((response) =>
        response.status(page ? 200 : 404).send(page ?? renderMissingPassportPage()),
      );
    },
  }),
];
