import { z } from 'zod';
import { accessTypeSchema, facilitySchema, genderSchema } from '../catalogue';
import {
  booleanParameter,
  createListParameter,
  createNumberParameter,
  dateSchema,
  idSchema,
} from '../common';
import { bboxParameter, nearParameter } from '../geo';
import { currencyCodeSchema, partySizeSchema, priceCentsSchema } from '../teeTimes';

const MAX_RADIUS_KM = 20_100;
const MAX_RADIUS_OPTION_COUNT = 10;
const MAX_LENGTH_YARDS = 50_000;
const MAX_PAGE_SIZE = 100;
const DEFAULT_PAGE_SIZE = 20;
const MAX_CURSOR_LENGTH = 4000;

/** "27" stands for a club with 27 or more holes. */
export const holesOptionSchema = z.enum(['9', '18', '27']);
export type HolesOption = z.infer<typeof holesOptionSchema>;

export const courseKindSchema = z.enum(['full_length', 'executive', 'par_3']);

/** The minimum ratings that GET /clubs/counts reports. The filter accepts any value. */
export const minRatingOptionSchema = z.enum(['3.5', '4.0', '4.5']);

export const clubSortSchema = z.enum(['distance', 'rating', 'rank', 'price', 'name']);
export type ClubSort = z.infer<typeof clubSortSchema>;

/** The filters whose value can be unknown for a course. */
export const nullableFilterSchema = z.enum([
  'access',
  'holes',
  'minRating',
  'length',
  'slope',
  'kind',
  'facilities',
  'allFacilities',
  'price',
]);
export type NullableFilter = z.infer<typeof nullableFilterSchema>;

export const courseFilterNameSchema = z.enum([
  ...nullableFilterSchema.options,
  'distance',
  'ranked',
  'listId',
  'hasTeeTimes',
  'hasScorecard',
  'hasFlyover',
  'played',
  'friendsPlayed',
  'saved',
]);
export type CourseFilterName = z.infer<typeof courseFilterNameSchema>;

const radiusParameter = createNumberParameter(z.number().min(0.1).max(MAX_RADIUS_KM));
const lengthParameter = createNumberParameter(z.int().min(0).max(MAX_LENGTH_YARDS));
const slopeParameter = createNumberParameter(z.int().min(55).max(155));

function isOrderedRange(min = -Infinity, max = Infinity): boolean {
  return min <= max;
}

export const courseFilterQuerySchema = z
  .object({
    bbox: bboxParameter,
    near: nearParameter,
    radiusKm: radiusParameter,
    access: createListParameter(accessTypeSchema),
    holes: createListParameter(holesOptionSchema),
    minRating: createNumberParameter(z.number().min(0).max(5)),
    minLengthYards: lengthParameter,
    maxLengthYards: lengthParameter,
    minSlope: slopeParameter,
    maxSlope: slopeParameter,
    gender: genderSchema.describe('Whose slopes minSlope and maxSlope apply to'),
    kind: createListParameter(courseKindSchema),
    facilities: createListParameter(facilitySchema).describe('Any of these'),
    allFacilities: createListParameter(facilitySchema).describe('All of these'),
    ranked: booleanParameter,
    listId: idSchema,
    hasTeeTimes: booleanParameter,
    date: dateSchema.describe("The course's local date for tee times. Any date when omitted"),
    players: createNumberParameter(partySizeSchema),
    maxPriceCents: createNumberParameter(priceCentsSchema),
    currency: currencyCodeSchema,
    hasScorecard: booleanParameter,
    hasFlyover: booleanParameter,
    played: booleanParameter.describe('false matches the courses that the caller has not played'),
    friendsPlayed: booleanParameter,
    saved: booleanParameter,
    includeUnknown: createListParameter(nullableFilterSchema),
  })
  .partial()
  .refine(({ near, radiusKm }) => radiusKm === undefined || near !== undefined, {
    path: ['radiusKm'],
    message: 'Requires near',
  })
  .refine((query) => isOrderedRange(query.minLengthYards, query.maxLengthYards), {
    path: ['maxLengthYards'],
    message: 'Expected at least minLengthYards',
  })
  .refine((query) => isOrderedRange(query.minSlope, query.maxSlope), {
    path: ['maxSlope'],
    message: 'Expected at least minSlope',
  });
export type CourseFilterQuery = z.infer<typeof courseFilterQuerySchema>;

export const clubListQuerySchema = courseFilterQuerySchema
  .safeExtend({
    courseId: idSchema.optional().describe('Only this course, as for a pin'),
    sort: clubSortSchema.optional().describe('Defaults to distance with near, and else to name'),
    limit: createNumberParameter(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
    cursor: z.string().max(MAX_CURSOR_LENGTH).optional(),
  })
  .refine(({ near, sort }) => sort !== 'distance' || near !== undefined, {
    path: ['sort'],
    message: 'Sorting by distance requires near',
  });
export type ClubListQuery = z.infer<typeof clubListQuerySchema>;

export const courseCountsQuerySchema = courseFilterQuerySchema
  .safeExtend({
    radiusOptionsKm: createListParameter(radiusParameter)
      .pipe(z.array(z.number()).max(MAX_RADIUS_OPTION_COUNT))
      .optional()
      .describe('Radii to count in place of radiusKm'),
  })
  .refine(({ near, radiusOptionsKm }) => radiusOptionsKm === undefined || near !== undefined, {
    path: ['radiusOptionsKm'],
    message: 'Requires near',
  });
export type CourseCountsQuery = z.infer<typeof courseCountsQuerySchema>;
