import type { CourseFilterName } from '@marram/core';
import sql, { join, type Sql } from 'sql-template-tag';
import type { QueryOptions } from '../database';
import { isInArea } from './area';
import { type ActiveFilter, type CourseCriteria, getActiveFilters } from './filters';

const COMMON_FILTERS: readonly CourseFilterName[] = [
  'access',
  'holes',
  'minRating',
  'ranked',
  'hasTeeTimes',
  'distance',
];

/** Each set of filters has its own SQL text, so only the common sets are prepared. */
export function getQueryOptions(filters: ActiveFilter[]): QueryOptions {
  return { prepare: filters.every(({ name }) => COMMON_FILTERS.includes(name)) };
}

/** The condition that the row "facts" meets all of `criteria`, and the options of its query. */
export function matchCourses(criteria: CourseCriteria): { isMatch: Sql; options: QueryOptions } {
  const filters = getActiveFilters(criteria);
  const conditions = [sql`true`, ...filters.map(({ isMatch }) => sql`(${isMatch})`)];
  return {
    // coalesce hides the filters from the planner, so the area alone determines the index.
    isMatch: sql`${isInArea(criteria)} AND coalesce(${join(conditions, ' AND ')}, false)`,
    options: getQueryOptions(filters),
  };
}
