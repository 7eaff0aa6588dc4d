import { z } from 'zod';
import { localitySchema } from '../catalogue';
import { dateSchema, idSchema, timestampSchema } from '../common';
import { coordinatesSchema } from '../geo';
import { earnedBadgeSchema } from './badges';
import { roundSchema } from './rounds';

export const passportSchema = z.object({
  handicapIndex: z.number().nullable(),
  roundCount: z.int(),
  courseCount: z.int(),
  /** The earned badges only. */
  badges: z.array(earnedBadgeSchema),
  /** The public link, or null while the passport is not shared. */
  shareUrl: z.string().nullable(),
});
export type Passport = z.infer<typeof passportSchema>;

export const passportShareSchema = z.object({ token: z.string(), url: z.string() });
export type PassportShare = z.infer<typeof passportShareSchema>;

export const playedCourseSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  name: z.string(),
  clubName: z.string(),
  ...coordinatesSchema.shape,
  ...localitySchema.shape,
  roundCount: z.int(),
  lastPlayedOn: dateSchema,
});
export type PlayedCourse = z.infer<typeof playedCourseSchema>;

export const playedCoursesSchema = z.object({ courses: z.array(playedCourseSchema) });
export type PlayedCourses = z.infer<typeof playedCoursesSchema>;

export const handicapSnapshotSchema = z.object({
  index: z.number(),
  playedOn: dateSchema,
  computedAt: timestampSchema,
});
export type HandicapSnapshot = z.infer<typeof handicapSnapshotSchema>;

export const handicapHistorySchema = z.object({
  handicapIndex: z.number().nullable(),
  /** The index after each of the latest rounds, oldest first. */
  snapshots: z.array(handicapSnapshotSchema),
  /** The last 20 rated rounds, newest first. `isCounting` marks those that make the index. */
  rounds: z.array(roundSchema.extend({ differential: z.number(), isCounting: z.boolean() })),
});
export type HandicapHistory = z.infer<typeof handicapHistorySchema>;
