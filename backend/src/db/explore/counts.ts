import {
  accessTypeSchema,
  type CourseCounts,
  type CourseFilterName,
  courseFilterNameSchema,
  type CourseFilterQuery,
  courseKindSchema,
  facilitySchema,
  holesOptionSchema,
  minRatingOptionSchema,
} from '@marram/core';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database';
import { isInArea } from './area';
import {
  type ActiveFilter,
  type CourseCriteria,
  getActiveFilters,
  getFilter,
  selectFromTeeTimes,
} from './filters';
import { getQueryOptions } from './matching';

export interface CountsCriteria extends CourseCriteria {
  radiusOptionsKm?: number[];
}

/** An option's key in the response, and the parameters that select it. */
type FilterOption = [key: string, parameters: CourseFilterQuery];

const FIXED_OPTIONS: [CourseFilterName, FilterOption[]][] = [
  ['access', accessTypeSchema.options.map((value) => [value, { access: [value] }])],
  ['holes', holesOptionSchema.options.map((value) => [value, { holes: [value] }])],
  [
    'minRating',
    minRatingOptionSchema.options.map((value) => [value, { minRating: Number(value) }]),
  ],
  ['kind', courseKindSchema.options.map((value) => [value, { kind: [value] }])],
  ['facilities', facilitySchema.options.map((value) => [value, { facilities: [value] }])],
  ['ranked', [['true', { ranked: true }]]],
  ['hasTeeTimes', [['true', { hasTeeTimes: true }]]],
  ['hasScorecard', [['true', { hasScorecard: true }]]],
  ['hasFlyover', [['true', { hasFlyover: true }]]],
  ['played', [true, false].map((played) => [String(played), { played }])],
  ['friendsPlayed', [['true', { friendsPlayed: true }]]],
  ['saved', [['true', { saved: true }]]],
];

/** Keys become SQL literals, so they must be constants or numbers. */
function buildJsonObject(entries: [key: string, value: Sql][]): Sql {
  const pairs = entries.map(([key, value]) => sql`${raw(`'${key}'`)}, ${value}`);
  return sql`json_build_object(${pairs.length > 0 ? join(pairs) : empty})`;
}

function getFilterBit(name: CourseFilterName): number {
  return 1 << courseFilterNameSchema.options.indexOf(name);
}

/** A bit mask of the filters that the course does not match. */
function getFailedFilters(filters: ActiveFilter[]): Sql {
  const bits = filters.map(
    ({ name, isMatch }) =>
      sql`CASE WHEN ${isMatch} THEN 0 ELSE ${raw(`${getFilterBit(name)}`)} END`,
  );
  return join([sql`0`, ...bits], ' + ');
}

function matchOtherFilters(name: CourseFilterName): Sql {
  return raw(`failed_filters & ${~getFilterBit(name)} = 0`);
}

/** The total that results from replacing the named filter with `condition`. */
function countReplacing(name: CourseFilterName, condition: Sql = sql`true`): Sql {
  return sql`count(*) FILTER (WHERE ${matchOtherFilters(name)} AND (${condition}))`;
}

function countOptions(criteria: CountsCriteria): Sql {
  const { radiusOptionsKm } = criteria;
  const optionsByFilter = [...FIXED_OPTIONS];
  if (radiusOptionsKm) {
    optionsByFilter.push([
      'distance',
      radiusOptionsKm.map((radiusKm) => [`${radiusKm}`, { radiusKm }]),
    ]);
  }

  function countOption(name: CourseFilterName, parameters: CourseFilterQuery): Sql {
    return countReplacing(name, getFilter(name, { ...criteria, ...parameters })?.isMatch);
  }

  return buildJsonObject(
    optionsByFilter.map(([name, options]) => [
      name,
      buildJsonObject(options.map(([key, parameters]) => [key, countOption(name, parameters)])),
    ]),
  );
}

function countWithoutEach(filters: ActiveFilter[]): Sql {
  // The query reads only the circle's surroundings, so it cannot count without the distance filter.
  const countableFilters = filters.filter(({ name }) => name !== 'distance');
  return buildJsonObject(countableFilters.map(({ name }) => [name, countReplacing(name)]));
}

function countUnknowns(filters: ActiveFilter[]): Sql {
  const nullableFilters = filters.filter(({ isUnknown }) => isUnknown);
  return buildJsonObject(
    nullableFilters.map(({ name, isUnknown }) => [name, countReplacing(name, isUnknown)]),
  );
}

/** Computes every count in one pass over the area's courses. */
export function countCourses(db: Queryable, criteria: CountsCriteria): Promise<CourseCounts> {
  const { radiusKm, radiusOptionsKm = [] } = criteria;
  const filters = getActiveFilters(criteria);
  const area = { ...criteria, radiusKm: radiusKm && Math.max(radiusKm, ...radiusOptionsKm) };
  const lowestPrice = sql`jsonb_build_object('currency', currency, 'priceCents', lowest_price_cents)`;

  return db.queryRow<CourseCounts>(
    sql`
      SELECT total, options, without, unknown,
        (
          SELECT coalesce(json_agg(list ORDER BY list.year DESC, list.name, list.id), '[]')
          FROM (
            SELECT id, name, publisher, year,
              (SELECT count(*) FROM unnest(course_ranks) ranks WHERE ranks ? id::text) AS count
            FROM ranking_lists
          ) list
        ) AS lists,
        (
          SELECT coalesce(json_agg(price || jsonb_build_object('count', count) ORDER BY price), '[]')
          FROM (
            SELECT price, count(*) FROM unnest(course_prices) price
            WHERE price ->> 'priceCents' IS NOT NULL GROUP BY price
          ) price_counts
        ) AS prices
      FROM (
        SELECT count(*) FILTER (WHERE failed_filters = 0) AS total,
          ${countOptions(criteria)} AS options,
          ${countWithoutEach(filters)} AS without,
          ${countUnknowns(filters)} AS unknown,
          array_agg(facts.ranks)
            FILTER (WHERE facts.ranks IS NOT NULL AND ${matchOtherFilters('listId')}) AS course_ranks,
          array_agg(${selectFromTeeTimes(lowestPrice, criteria)})
            FILTER (WHERE facts.has_feed AND ${matchOtherFilters('price')}) AS course_prices
        FROM (
          -- OFFSET 0 evaluates the mask once per course, instead of once per aggregate.
          SELECT facts.*, ${getFailedFilters(filters)} AS failed_filters
          FROM course_facts facts WHERE ${isInArea(area)} OFFSET 0
        ) facts
      ) aggregates`,
    radiusOptionsKm.length > 0 ? { prepare: false } : getQueryOptions(filters),
  );
}
