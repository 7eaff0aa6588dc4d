import {
  clubNoticeSchema,
  dateSchema,
  feedCourseSchema,
  feedDayPatchSchema,
  feedDaySchema,
  feedNoticesSchema,
  feedReceiptSchema,
  idSchema,
} from '@marram/core';
import express from 'express';
import { z } from 'zod';
import { listFeedCourses } from '../db/feedKeys';
import { type BodyParser, createJsonBodyParser, defineRoute } from '../middleware/route';
import { patchDay, replaceDay, replaceDaysFromCsv, replaceNotices } from '../services/feed';

const dayBodyParser = createJsonBodyParser('1mb');
const csvBodyParser: BodyParser = {
  contentType: 'text/csv',
  middleware: express.text({ type: 'text/csv', limit: '2mb' }),
};

const courseParamsSchema = z.object({ courseId: idSchema });
const dayParamsSchema = courseParamsSchema.extend({ date: dateSchema });

export const feedRoutes = [
  defineRoute({
    method: 'get',
    path: '/feeds/courses',
    summary: 'List the courses that the feed key opens',
    access: 'feed',
    response: z.object({ courses: z.array(feedCourseSchema) }),
    handle: async ({ clubId }, { db }) => ({ courses: await listFeedCourses(db, clubId) }),
  }),
  defineRoute({
    method: 'put',
    path: '/feeds/courses/:courseId/days/:date',
    summary: "Replace a course's tee times for one day",
    access: 'feed',
    params: dayParamsSchema,
    bodyParser: dayBodyParser,
    body: feedDaySchema,
    response: feedReceiptSchema,
    handle: ({ clubId, params, body }, context) => replaceDay(context, { clubId, ...params }, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/feeds/courses/:courseId/days/:date',
    summary: "Change or remove some of a day's tee times",
    access: 'feed',
    params: dayParamsSchema,
    bodyParser: dayBodyParser,
    body: feedDayPatchSchema,
    response: feedReceiptSchema,
    handle: ({ clubId, params, body }, context) => patchDay(context, { clubId, ...params }, body),
  }),
  defineRoute({
    method: 'put',
    path: '/feeds/courses/:courseId/sheet',
    summary: "Replace each day from a spreadsheet's first date to its last",
    access: 'feed',
    params: courseParamsSchema,
    bodyParser: csvBodyParser,
    body: z.string(),
    response: z.object({ days: z.array(feedReceiptSchema) }),
    handle: async ({ clubId, params, body }, context) => ({
      days: await replaceDaysFromCsv(context, { clubId, ...params }, body),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/feeds/notices',
    summary: "Replace the club's dated notices, other than those that editors wrote",
    access: 'feed',
    body: feedNoticesSchema,
    response: z.object({ notices: z.array(clubNoticeSchema) }),
    handle: async ({ clubId, body }, context) => ({
      notices: await replaceNotices(context, clubId, body.notices),
    }),
  }),
];
