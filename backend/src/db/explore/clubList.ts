import type { AccessType, ClubSort, CourseRank, Locality, NextTeeTimes } from '@marram/core';
import sql, { empty, raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database';
import { selectNextTeeTimes } from '../teeTimeFilters';
import { selectEarthPoint } from './area';
import { type CourseCriteria, selectFromTeeTimes } from './filters';
import { matchCourses } from './matching';

const NEXT_TEE_TIME_COUNT = 3;

/** A club's position in a list. Clubs sort by these fields in turn, ascending. */
export interface SortKey {
  /** Arrays compare element by element, with NULL last. */
  sortValues: (number | null)[];
  sortDistance: number;
  sortName: string;
  clubId: string;
}

export interface ClubListCriteria extends CourseCriteria {
  courseId?: string;
  sort: ClubSort;
  after?: SortKey;
  clubCount: number;
}

export interface ListedCourseRow extends SortKey, Locality {
  clubName: string;
  accessType: AccessType | null;
  clubLat: number;
  clubLng: number;
  courseId: string;
  name: string;
  holes: number | null;
  lat: number;
  lng: number;
  par: number | null;
  lengthYards: number | null;
  rating: number | null;
  ratingCount: number;
  rank: CourseRank | null;
  teeTimes: NextTeeTimes | null;
}

/** Prices compare within a currency only. The requested currency comes first, and no price last. */
function getPriceSortValues(criteria: ClubListCriteria): Sql {
  const values = sql`CASE WHEN lowest_price_cents IS NOT NULL THEN
    ARRAY[(currency <> ${criteria.currency})::integer, hashtext(currency), lowest_price_cents]
  END`;
  return sql`coalesce(
    CASE WHEN facts.has_feed THEN ${selectFromTeeTimes(values, criteria)} END, '{NULL,NULL}'
  )`;
}

function getSortValues(criteria: ClubListCriteria): Sql {
  switch (criteria.sort) {
    case 'rating':
      return sql`ARRAY[(facts.rating * -10)::integer, -facts.rating_count]`;
    case 'rank':
      return sql`ARRAY[coalesce((facts.ranks ->> ${criteria.listId}::text)::integer, facts.best_rank)]`;
    case 'price':
      return getPriceSortValues(criteria);
    case 'distance':
    case 'name':
      return sql`'{}'::integer[]`;
  }
}

function getSortDistance({ sort, near }: ClubListCriteria): Sql {
  return near && sort !== 'name'
    ? sql`facts.club_point <-> ${selectEarthPoint(near)}`
    : sql`0::double precision`;
}

/** The sort keys of the page's clubs. Each club is represented by its first course in "matches". */
function selectPageKeys({ sort, after, clubCount }: ClubListCriteria): Sql {
  const sortKey = sql`sort_values, sort_distance, sort_name, club_id`;
  // A literal, because a generic plan takes a parameter to mean a tenth of all rows.
  const limit = raw(clubCount.toFixed());
  const isAfterCursor = after
    ? sql`(${sortKey}) > (${after.sortValues}::integer[], ${after.sortDistance}, ${after.sortName}, ${after.clubId})`
    : sql`true`;
  // The nearest-neighbour index orders by distance alone. The outer query breaks its ties.
  const nearestOnly =
    sort === 'distance' ? sql`ORDER BY sort_distance FETCH FIRST ${limit} ROWS WITH TIES` : empty;

  return sql`
    SELECT * FROM (
      SELECT ${sortKey} FROM matches candidate
      WHERE coalesce(${isAfterCursor} AND (is_only_course OR course_id = (
        SELECT course_id FROM matches sibling WHERE sibling.club_id = candidate.club_id
        ORDER BY sibling.sort_values, sibling.name, sibling.course_id LIMIT 1
      )), false)
      ${nearestOnly}
    ) candidates
    ORDER BY ${sortKey} LIMIT ${limit}`;
}

function selectRank({ listId }: ClubListCriteria): Sql {
  return sql`(
    SELECT json_build_object('listId', list.id, 'listName', list.name, 'rank', entry.rank)
    FROM ranking_entries entry JOIN ranking_lists list ON list.id = entry.list_id
    WHERE entry.course_id = course.course_id AND list.id = coalesce(${listId}, list.id)
    ORDER BY entry.rank, list.year DESC, list.name LIMIT 1
  )`;
}

/** The matching courses of the first `clubCount` clubs after the cursor, in list order. */
export function listClubCourses(db: Queryable, criteria: ClubListCriteria) {
  const { isMatch, options } = matchCourses(criteria);
  const { courseId } = criteria;
  const nextTeeTimes = selectNextTeeTimes(sql`course.course_id`, criteria, NEXT_TEE_TIME_COUNT);

  return db.queryRows<ListedCourseRow>(
    sql`
      WITH matches AS NOT MATERIALIZED (
        SELECT facts.*, ${getSortValues(criteria)} AS sort_values,
          ${getSortDistance(criteria)} AS sort_distance
        FROM course_facts facts
        WHERE ${isMatch} ${courseId ? sql`AND facts.course_id = ${courseId}` : empty}
      )
      SELECT page.*, course.club_name, course.access_type, club.lat AS club_lat,
        club.lng AS club_lng, club.town, club.region, club.region_code, club.country,
        course.course_id, course.name, course.holes, course.lat, course.lng, course.par,
        course.length_yards, course.rating, course.rating_count,
        CASE WHEN course.best_rank IS NOT NULL THEN ${selectRank(criteria)} END AS rank,
        CASE WHEN course.has_feed THEN ${nextTeeTimes} END AS tee_times
      FROM (${selectPageKeys(criteria)}) page
      JOIN clubs club ON club.id = page.club_id,
        -- OFFSET 0 keeps this a lookup by club, instead of a second scan of the area.
        LATERAL (SELECT * FROM matches WHERE club_id = page.club_id OFFSET 0) course
      ORDER BY page.sort_values, page.sort_distance, page.sort_name, page.club_id,
        course.sort_values, course.holes DESC NULLS LAST, course.name, course.course_id`,
    options,
  );
}
