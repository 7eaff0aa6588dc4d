import type { DirectBookingClub, TeeTimeArea, TeeTimeScope } from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import { selectClubNotices } from './clubNotices';
import type { Queryable } from './database';
import { selectSheetSlots, SHEET_CHECKED_AT, type TeeTimeCriteria } from './teeTimeFilters';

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

function getCourseOrder(scope: TeeTimeScope): Sql {
  if (!('near' in scope)) return sql`course.name, course.id`;
  return sql`cube_distance(course.earth_point, ${toEarthPoint(scope)}), course.name, course.id`;
}

/** A serialized CourseTeeSheet for each course in `scope` that has a feed. */
export function listCourseSheets(
  db: Queryable,
  scope: TeeTimeScope,
  criteria: TeeTimeCriteria & { date: string },
) {
  const date = sql`${criteria.date}::date`;
  return db.queryRows<{ json: string }>(sql`
    SELECT (SELECT to_json(fields)::text FROM (
      SELECT course.id AS "courseId", course.club_id AS "clubId", course.name, course.holes,
        course.lat, course.lng, club.name AS "clubName", club.time_zone AS "timeZone",
        club.booking_url AS "bookingUrl", club.phone, club.website,
        CASE WHEN course.rating_count > 0
          THEN json_build_object('average', course.rating_average, 'count', course.rating_count)
          ELSE json_build_object('average', club.rating_average, 'count', club.rating_count)
        END AS rating,
        ${selectClubNotices(sql`club.id`, date, date)} AS notices,
        ${date} AS date,
        coalesce(sheet.status, 'not_released') AS status,
        (sheet.status = 'open' AND sheet.start_minutes = '{}') IS TRUE AS "isSoldOut",
        ${SHEET_CHECKED_AT} AS "checkedAt",
        coalesce(sheet.version, 0) AS version,
        ${selectSheetSlots(criteria)} AS slots
    ) fields) AS json
    FROM courses course
    JOIN clubs club ON club.id = course.club_id
    LEFT JOIN tee_sheets sheet ON sheet.course_id = course.id AND sheet.date = ${date}
    WHERE course.has_feed AND ${matchScope(scope)}
    ORDER BY ${getCourseOrder(scope)}`);
}

/** True when the row "course" has a feed, or shares a nine with a course that has one. */
const IS_COVERED_BY_FEED = sql`EXISTS (
  SELECT FROM courses sibling
  WHERE sibling.club_id = course.club_id AND sibling.has_feed
    AND ARRAY[sibling.id, sibling.first_nine_id, sibling.second_nine_id]
      && ARRAY[course.id, course.first_nine_id, course.second_nine_id]
)`;

/** The 20 nearest clubs that have a course without a feed, other than private ones. */
export function listDirectBookingClubs(db: Queryable, area: TeeTimeArea) {
  return db.queryRows<DirectBookingClub>(sql`
    SELECT club.id, club.name, club.access_type, club.lat, club.lng,
      club.booking_url, club.phone, club.website, direct.courses, direct.holes
    FROM clubs club, LATERAL (
      SELECT json_agg(json_build_object('id', id, 'name', name) ORDER BY name) AS courses,
        CASE WHEN every(holes IS NOT NULL)
          THEN sum(holes) FILTER (WHERE first_nine_id IS NULL)
        END AS holes
      FROM courses course WHERE club_id = club.id AND NOT ${IS_COVERED_BY_FEED}
    ) direct
    WHERE ${matchArea(sql`club.earth_point`, area)}
      AND club.access_type IS DISTINCT FROM 'private' AND direct.courses IS NOT NULL
    ORDER BY club.earth_point <-> ${toEarthPoint(area)}
    LIMIT 20`);
}
