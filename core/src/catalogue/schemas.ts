import { z } from 'zod';
import { idSchema } from '../common';
import { positionSchema } from '../geo';

export const accessTypeSchema = z.enum(['public', 'semi_private', 'resort', 'private']);
export type AccessType = z.infer<typeof accessTypeSchema>;

export const facilitySchema = z.enum([
  'range',
  'putting_green',
  'short_game',
  'pro_shop',
  'lessons',
  'club_hire',
  'carts',
  'trolleys',
  'caddies',
  'walking',
  'dining',
  'bar',
  'lockers',
  'lodging',
]);
export type Facility = z.infer<typeof facilitySchema>;

export const genderSchema = z.enum(['men', 'women']);
export type Gender = z.infer<typeof genderSchema>;

/** The mean of review stars to one decimal. `average` is null when `count` is 0. */
export const starRatingSchema = z.object({ average: z.number().nullable(), count: z.int() });
export type StarRating = z.infer<typeof starRatingSchema>;

export const courseRankSchema = z.object({ listId: idSchema, listName: z.string(), rank: z.int() });
export type CourseRank = z.infer<typeof courseRankSchema>;

export const sourceSchema = z.object({
  code: z.string(),
  name: z.string(),
  credit: z.string(),
  url: z.string().nullable(),
});
export type Source = z.infer<typeof sourceSchema>;

export const courseShapeSchema = z.object({
  kind: z.enum(['outline', 'water', 'fairway', 'tee', 'green', 'bunker']),
  ring: z.array(positionSchema),
});
export type CourseShape = z.infer<typeof courseShapeSchema>;

export const localitySchema = z.object({
  town: z.string().nullable(),
  region: z.string().nullable(),
  regionCode: z.string().nullable(),
  country: z.string().nullable(),
});
export type Locality = z.infer<typeof localitySchema>;
