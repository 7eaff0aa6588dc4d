import { z } from 'zod';
import {
  accessTypeSchema,
  courseRankSchema,
  facilitySchema,
  localitySchema,
  starRatingSchema,
} from '../catalogue';
import { idSchema } from '../common';
import { coordinatesSchema } from '../geo';
import { currencyCodeSchema, nextTeeTimesSchema, priceCentsSchema } from '../teeTimes';
import {
  courseFilterNameSchema,
  courseKindSchema,
  holesOptionSchema,
  minRatingOptionSchema,
  nullableFilterSchema,
} from './filters';

export const listedCourseSchema = z.object({
  id: idSchema,
  clubId: idSchema,
  name: z.string(),
  holes: z.int().nullable(),
  ...coordinatesSchema.shape,
  par: z.int().nullable(),
  lengthYards: z.int().nullable().describe('The longest tee'),
  rating: starRatingSchema.describe("The course's own rating, or else its club's"),
  rank: courseRankSchema.nullable().describe('The rank on listId, or else the best rank'),
  teeTimes: nextTeeTimesSchema.nullable(),
});
export type ListedCourse = z.infer<typeof listedCourseSchema>;

export const listedClubSchema = z.object({
  id: idSchema,
  name: z.string(),
  accessType: accessTypeSchema.nullable(),
  ...coordinatesSchema.shape,
  ...localitySchema.shape,
  courses: z.array(listedCourseSchema).describe('The matching courses only'),
});
export type ListedClub = z.infer<typeof listedClubSchema>;

export const clubListResponseSchema = z.object({
  clubs: z.array(listedClubSchema),
  next: z.string().nullable().describe('The cursor of the next page'),
});
export type ClubListResponse = z.infer<typeof clubListResponseSchema>;

/** A pin with a count of 1 is a course and has its id and title. Any other pin is a grid cell. */
export const coursePinSchema = z.object({
  ...coordinatesSchema.shape,
  count: z.int(),
  courseId: idSchema.optional(),
  title: z.string().optional(),
  isPrivate: z.literal(true).optional(),
});
export type CoursePin = z.infer<typeof coursePinSchema>;

export const coursePinsResponseSchema = z.object({ pins: z.array(coursePinSchema) });
export type CoursePinsResponse = z.infer<typeof coursePinsResponseSchema>;

const countSchema = z.int();
const switchCountsSchema = z.object({ true: countSchema });

export const courseCountsSchema = z.object({
  total: countSchema,
  options: z
    .object({
      access: z.record(accessTypeSchema, countSchema),
      holes: z.record(holesOptionSchema, countSchema),
      minRating: z.record(minRatingOptionSchema, countSchema),
      kind: z.record(courseKindSchema, countSchema),
      facilities: z.record(facilitySchema, countSchema),
      distance: z.record(z.string(), countSchema).optional().describe('By radiusOptionsKm'),
      ranked: switchCountsSchema,
      hasTeeTimes: switchCountsSchema,
      hasScorecard: switchCountsSchema,
      hasFlyover: switchCountsSchema,
      played: z.object({ true: countSchema, false: countSchema }),
      friendsPlayed: switchCountsSchema,
      saved: switchCountsSchema,
    })
    .describe('The total with the filter set to that value, and the other filters kept'),
  lists: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      publisher: z.string(),
      year: z.int(),
      count: countSchema,
    }),
  ),
  prices: z
    .array(
      z.object({ currency: currencyCodeSchema, priceCents: priceCentsSchema, count: countSchema }),
    )
    .describe('Courses by the price of their cheapest open tee time, without the price filter'),
  without: z
    .partialRecord(courseFilterNameSchema, countSchema)
    .describe('For each active filter except distance, the total without it'),
  unknown: z
    .partialRecord(nullableFilterSchema, countSchema)
    .describe('For each active filter, the courses that includeUnknown adds'),
});
export type CourseCounts = z.infer<typeof courseCountsSchema>;
