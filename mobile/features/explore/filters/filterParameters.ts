import type { ClubListQuery, CourseCountsQuery, Gender, NullableFilter } from '@marram/core';
import type { FilterValues } from './filterValues';

export type ExploreParameters = Partial<
  Record<keyof ClubListQuery | keyof CourseCountsQuery, string | number | boolean>
>;

export function toFilterParameters(
  filters: FilterValues,
  includeUnknown: NullableFilter[],
  gender: Gender,
): ExploreParameters {
  const { access, holes, kind, facilities, allFacilities, ...otherFilters } = filters;
  const { length, slope, price, distance, listId, ...scalarFilters } = otherFilters;
  return {
    ...scalarFilters,
    access: access?.join(),
    holes: holes?.join(),
    kind: kind?.join(),
    facilities: facilities?.join(),
    allFacilities: allFacilities?.join(),
    minLengthYards: length?.min,
    maxLengthYards: length?.max,
    minSlope: slope?.min,
    maxSlope: slope?.max,
    gender: slope && gender,
    maxPriceCents: price?.maxCents,
    currency: price?.currency,
    radiusKm: distance,
    listId: listId?.id,
    includeUnknown: includeUnknown.join() || undefined,
  };
}
