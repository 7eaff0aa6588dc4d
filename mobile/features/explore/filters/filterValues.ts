import {
  accessTypeSchema,
  type CourseFilterName,
  courseFilterNameSchema,
  courseKindSchema,
  facilitySchema,
  holesOptionSchema,
  minRatingOptionSchema,
} from '@marram/core';
import { z } from 'zod';

const rangeSchema = z.object({ min: z.number(), max: z.number() }).partial();
export type ValueRange = z.infer<typeof rangeSchema>;

/** A filter that is off has no value. */
export const filterValuesSchema = z
  .object({
    access: z.array(accessTypeSchema),
    holes: z.array(holesOptionSchema),
    minRating: minRatingOptionSchema,
    /** In yards. */
    length: rangeSchema,
    slope: rangeSchema,
    kind: z.array(courseKindSchema),
    facilities: z.array(facilitySchema),
    allFacilities: z.array(facilitySchema),
    price: z.object({ maxCents: z.int(), currency: z.string() }),
    /** In kilometres. */
    distance: z.number(),
    ranked: z.literal(true),
    listId: z.object({ id: z.string(), name: z.string() }),
    hasTeeTimes: z.literal(true),
    hasScorecard: z.literal(true),
    hasFlyover: z.literal(true),
    played: z.boolean(),
    friendsPlayed: z.literal(true),
    saved: z.literal(true),
  } satisfies Record<CourseFilterName, z.ZodType>)
  .partial();
export type FilterValues = z.infer<typeof filterValuesSchema>;

export function getActiveFilterNames(filters: FilterValues): CourseFilterName[] {
  return courseFilterNameSchema.options.filter((name) => filters[name] !== undefined);
}

/** Adds or removes `option`, in the order of `options`. Undefined when none remains selected. */
export function toggleOption<Option>(
  options: readonly Option[],
  selectedOptions: Option[],
  option: Option,
): Option[] | undefined {
  const result = options.filter((other) => selectedOptions.includes(other) !== (other === option));
  return result.length > 0 ? result : undefined;
}
