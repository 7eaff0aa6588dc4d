import {
  type CourseTeeSheet,
  type DirectBookingClub,
  type TeeTimeArea,
  type TeeTimeFilter,
  type TeeTimeScope,
  toMinuteOfDay,
} from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import { selectClubNotices } from './clubNotices';
import type { Queryable } from './database';

const MAX_DIRECT_BOOKING_CLUBS = 20;

function toEarthPoint({ near }: TeeTimeArea): Sql {
  return sql`to_earth_point(${near.lat}, ${near.lng})`;
}

function matchArea(earthPoint: Sql, area: TeeTimeArea): Sql {
  return sql`
    ${earthPoint} <@ cube_enlarge(${toEarthPoint(area)}, ${area.radiusKm}, 3)
    AND get_distance_km(${earthPoint}, ${toEarthPoint(area)}) <= ${area.radiusKm}`;
}

function matchScope(scope: TeeTimeScope): Sql {
  if ('clubId' in scope) return sql`course.club_id = ${scope.clubId}`;
  if ('courseId' in scope) return sql`course.id = ${scope.courseId}`;
  return matchArea(sql`course.earth_point`, scope);
}

/**
 * Every course in `scope` that has a feed. Slots outside the window are left in the database, since
 * transferring and parsing them is most of a search's cost.
 */
export function listCourseSheets(
  db: Queryable,
  scope: TeeTimeScope,
  date: string,
  { from = '00:00', to = '23:59' }: Pick<TeeTimeFilter, 'from' | 'to'>,
) {
  const sortKey =
    'near' in scope
      ? sql`cube_distance(course.earth_point, ${toEarthPoint(scope)}), course.name`
      : sql`course.name`;
  return db.queryRows<CourseTeeSheet>(sql`
    SELECT course.id AS course_id, course.club_id, course.name, club.name AS club_name,
      course.holes, course.lat, course.lng, club.time_zone,
      club.booking_url, club.phone, club.website,
      CASE WHEN course.rating_count > 0
        THEN json_build_object('average', course.rating_average, 'count', course.rating_count)
        ELSE json_build_object('average', club.rating_average, 'count', club.rating_count)
      END AS rating,
      ${selectClubNotices(sql`club.id`, sql`${date}`, sql`${date}`)} AS notices,
      ${date}::date AS date, coalesce(sheet.status, 'not_released') AS status,
      (sheet.status = 'open' AND sheet.start_minutes = '{}') IS TRUE AS is_sold_out,
      sheet.checked_at, coalesce(sheet.version, 0) AS version,
      -- width_bucket counts the elements of a sorted array that are at most the given value.
      coalesce(array_to_json(sheet.slots[
        width_bucket(${toMinuteOfDay(from) - 1}::smallint, sheet.start_minutes) + 1
        : width_bucket(${toMinuteOfDay(to)}::smallint, sheet.start_minutes)
      ]), '[]') AS slots
    FROM courses course
    JOIN clubs club ON club.id = course.club_id
    LEFT JOIN tee_sheets sheet ON sheet.course_id = course.id AND sheet.date = ${date}
    WHERE course.has_feed AND ${matchScope(scope)}
    ORDER BY ${sortKey}, course.id`);
}

/** The nearest clubs without a feed, other than private ones. */
export function listDirectBookingClubs(db: Queryable, area: TeeTimeArea) {
  return db.queryRows<DirectBookingClub>(sql`
    SELECT club.id, club.name, club.access_type, club.lat, club.lng,
      club.booking_url, club.phone, club.website, totals.holes
    FROM clubs club, LATERAL (
      SELECT bool_or(has_feed) AS has_feed,
        CASE WHEN every(holes IS NOT NULL)
          THEN sum(holes) FILTER (WHERE first_nine_id IS NULL)
        END AS holes
      FROM courses WHERE club_id = club.id
    ) totals
    WHERE ${matchArea(sql`club.earth_point`, area)}
      AND club.access_type IS DISTINCT FROM 'private' AND NOT totals.has_feed
    ORDER BY club.earth_point <-> ${toEarthPoint(area)}
    LIMIT ${MAX_DIRECT_BOOKING_CLUBS}`);
}
