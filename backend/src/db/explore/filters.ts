// The condition of each filter, on the course_facts row aliased "facts". The list, the pins and
// the counts are all built from these definitions.
import {
  type CourseFilterName,
  courseFilterNameSchema,
  type CourseFilterQuery,
} from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import { hasMatchingTeeTime, selectTeeTimeSummary } from '../teeTimeFilters';
import { selectEarthPoint } from './area';

export interface CourseCriteria extends CourseFilterQuery {
  userId: string;
  now: Date;
}

interface FilterConditions {
  isMatch: Sql;
  /** True for a course that lacks the value that isMatch tests. */
  isUnknown?: Sql;
}

export interface ActiveFilter extends FilterConditions {
  name: CourseFilterName;
}

/** Returns null when `criteria` do not use the filter. */
type FilterDefinition = (criteria: CourseCriteria) => FilterConditions | null;

const SLOPES_BY_GENDER = {
  men: sql`facts.men_slopes`,
  women: sql`facts.women_slopes`,
  any: sql`(facts.men_slopes || facts.women_slopes)`,
};

function compareColumn(column: Sql, comparison: Sql): FilterConditions {
  return { isMatch: sql`${column} ${comparison}`, isUnknown: sql`${column} IS NULL` };
}

function matchElementInRange(array: Sql, min?: number, max?: number): FilterConditions | null {
  if (min === undefined && max === undefined) return null;
  return {
    isMatch: sql`${array} IS NOT NULL AND EXISTS (
      SELECT FROM unnest(${array}) element
      WHERE element BETWEEN coalesce(${min}, element) AND coalesce(${max}, element)
    )`,
    isUnknown: sql`${array} IS NULL`,
  };
}

function matchWhenEnabled(isEnabled: boolean | undefined, isMatch: Sql): FilterConditions | null {
  return isEnabled ? { isMatch } : null;
}

function hasTeeTime(criteria: CourseCriteria): Sql {
  return sql`facts.has_feed AND ${hasMatchingTeeTime(sql`facts.course_id`, criteria)}`;
}

/** Evaluates `expression` on the summary of the course's open tee times, at any price. */
export function selectFromTeeTimes(expression: Sql, { now, date, players }: CourseCriteria): Sql {
  const summary = selectTeeTimeSummary(sql`facts.course_id`, sql`facts.has_feed`, {
    now,
    date,
    players,
  });
  return sql`(SELECT ${expression} FROM ${summary} summary)`;
}

const FILTER_DEFINITIONS: Record<CourseFilterName, FilterDefinition> = {
  access: ({ access }) =>
    access?.length ? compareColumn(sql`facts.access_type`, sql`= ANY (${access})`) : null,

  holes({ holes }) {
    if (!holes?.length) return null;
    const courseHoles = holes.filter((option) => option !== '27');
    return {
      isMatch: sql`facts.holes = ANY (${courseHoles})
        OR (${holes.includes('27')} AND facts.club_holes >= 27)`,
      isUnknown: sql`facts.holes IS NULL`,
    };
  },

  minRating: ({ minRating }) =>
    minRating ? compareColumn(sql`facts.rating`, sql`>= ${minRating}`) : null,

  length: ({ minLengthYards, maxLengthYards }) =>
    matchElementInRange(sql`facts.tee_yards`, minLengthYards, maxLengthYards),

  slope: ({ minSlope, maxSlope, gender }) =>
    matchElementInRange(SLOPES_BY_GENDER[gender ?? 'any'], minSlope, maxSlope),

  kind: ({ kind }) => (kind?.length ? compareColumn(sql`facts.kind`, sql`= ANY (${kind})`) : null),

  facilities: ({ facilities }) =>
    facilities?.length ? compareColumn(sql`facts.facilities`, sql`&& ${facilities}`) : null,

  allFacilities: ({ allFacilities }) =>
    allFacilities?.length ? compareColumn(sql`facts.facilities`, sql`@> ${allFacilities}`) : null,

  price(criteria) {
    if (criteria.maxPriceCents === undefined) return null;
    const isUnpriced = sql`slot_count > 0 AND lowest_price_cents IS NULL`;
    return {
      isMatch: hasTeeTime(criteria),
      isUnknown: sql`facts.has_feed AND ${selectFromTeeTimes(isUnpriced, criteria)}`,
    };
  },

  distance({ near, radiusKm }) {
    if (!near || radiusKm === undefined) return null;
    return {
      isMatch: sql`get_distance_km(facts.club_point, ${selectEarthPoint(near)}) <= ${radiusKm}`,
    };
  },

  ranked: ({ ranked }) => matchWhenEnabled(ranked, sql`facts.best_rank IS NOT NULL`),

  listId: ({ listId }) => matchWhenEnabled(listId !== undefined, sql`facts.ranks ? ${listId}`),

  hasTeeTimes: (criteria) =>
    criteria.hasTeeTimes
      ? { isMatch: hasTeeTime({ ...criteria, maxPriceCents: undefined }) }
      : null,

  hasScorecard: ({ hasScorecard }) => matchWhenEnabled(hasScorecard, sql`facts.has_scorecard`),

  hasFlyover: ({ hasFlyover }) => matchWhenEnabled(hasFlyover, sql`facts.has_flyover`),

  played: ({ played, userId }) =>
    matchWhenEnabled(
      played !== undefined,
      sql`${played} = (
        facts.course_id IN (SELECT course_id FROM played_courses WHERE user_id = ${userId})
      )`,
    ),

  friendsPlayed: ({ friendsPlayed, userId }) =>
    matchWhenEnabled(
      friendsPlayed,
      sql`facts.course_id IN (
        SELECT course_id FROM played_courses
        WHERE user_id = ANY (ARRAY(SELECT friend_id FROM friends WHERE user_id = ${userId}))
      )`,
    ),

  saved: ({ saved, userId }) =>
    matchWhenEnabled(
      saved,
      sql`facts.club_id IN (SELECT club_id FROM saved_clubs WHERE user_id = ${userId})`,
    ),
};

/** Null when `criteria` do not use the filter. isMatch also applies includeUnknown. */
export function getFilter(name: CourseFilterName, criteria: CourseCriteria): ActiveFilter | null {
  const conditions = FILTER_DEFINITIONS[name](criteria);
  if (!conditions) return null;
  const { isMatch, isUnknown } = conditions;
  if (!isUnknown) return { name, isMatch };

  const includesUnknown = criteria.includeUnknown?.some((includedName) => includedName === name);
  return {
    name,
    isMatch: includesUnknown ? sql`(${isMatch}) OR (${isUnknown})` : isMatch,
    // A course of unknown size can still match "27" through its club.
    isUnknown: sql`(${isUnknown}) AND (${isMatch}) IS NOT TRUE`,
  };
}

export function getActiveFilters(criteria: CourseCriteria): ActiveFilter[] {
  return courseFilterNameSchema.options.flatMap((name) => getFilter(name, criteria) ?? []);
}
