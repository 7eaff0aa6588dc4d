import { z } from 'zod';
import { publicProfileSchema } from '../accounts';
import {
  accessTypeSchema,
  courseRankSchema,
  facilitySchema,
  genderSchema,
  localitySchema,
  sourceSchema,
  starRatingSchema,
} from '../catalogue';
import { dateSchema, idSchema } from '../common';
import { coordinatesSchema } from '../geo';
import { bookingContactSchema, clubNoticeSchema, clubTeeTimesSchema } from '../teeTimes';
import { golferPhotoSchema } from './media';
import { reviewSchema, starCountsSchema } from './reviews';

/** What heads a club's page, and what a row that leads to it shows. */
export const clubHeadingSchema = z.object({
  id: idSchema,
  name: z.string(),
  accessType: accessTypeSchema.nullable(),
  rating: starRatingSchema,
  ...localitySchema.shape,
  ...coordinatesSchema.shape,
});
export type ClubHeading = z.infer<typeof clubHeadingSchema>;

export const savedClubsSchema = z.object({ clubs: z.array(clubHeadingSchema) });
export type SavedClubs = z.infer<typeof savedClubsSchema>;

const teeTotalsSchema = z.object({
  gender: genderSchema,
  lengthYards: z.int().nullable(),
  par: z.int().nullable(),
  rating: z.number().nullable(),
  slope: z.int().nullable(),
});

export const clubCourseSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  name: z.string(),
  holes: z.int().nullable(),
  par: z.int().nullable(),
  lengthYards: z.int().nullable(),
  ...coordinatesSchema.shape,
  rating: starRatingSchema,
  starCounts: starCountsSchema,
  tees: z.array(teeTotalsSchema).describe('Longest first'),
  hasGeometry: z.boolean().describe('True if GET /courses/:id/shapes has anything to draw'),
});
export type ClubCourse = z.infer<typeof clubCourseSchema>;

export const clubDetailQuerySchema = z.object({
  date: dateSchema
    .optional()
    .describe('The day of teeTimes: today, or tomorrow after sunset, if omitted'),
});

export const clubDetailSchema = clubHeadingSchema.extend({
  ...bookingContactSchema.shape,
  description: z.string().nullable(),
  facilities: z.array(facilitySchema),
  address: z.string().nullable(),
  timeZone: z.string(),
  architect: z.string().nullable(),
  yearBuilt: z.int().nullable(),
  photoUrls: z.array(z.string()),
  golferPhotos: z.array(golferPhotoSchema).describe('The first of GET /clubs/:id/photos'),
  golferPhotoCount: z.int(),
  starCounts: starCountsSchema,
  courses: z.array(clubCourseSchema),
  ranks: z.array(
    courseRankSchema.extend({ courseId: idSchema, publisher: z.string(), year: z.int() }),
  ),
  teeTimes: clubTeeTimesSchema,
  notices: z.array(clubNoticeSchema),
  sources: z.array(sourceSchema),
  isSaved: z.boolean(),
  ownReviews: z.array(reviewSchema),
});
export type ClubDetail = z.infer<typeof clubDetailSchema>;

const clubRoundSchema = z.object({
  id: idSchema,
  courseName: z.string(),
  playedOn: dateSchema,
  holeCount: z.int().nullable(),
  totalStrokes: z.int(),
});

/** The parts of a club's page below its first screen. */
export const clubConnectionsSchema = z.object({
  roundCount: z.int(),
  latestRounds: z.array(clubRoundSchema),
  bestRound: clubRoundSchema
    .nullable()
    .describe('The lowest score over 18 holes, or else over the nearest hole count'),
  friends: z.array(publicProfileSchema).describe('Who have played here, most recent first'),
  nearbyClubs: z.array(clubHeadingSchema),
});
export type ClubConnections = z.infer<typeof clubConnectionsSchema>;
