import type { AccessType } from '@marram/core';
import sql, { raw } from 'sql-template-tag';
import type { Queryable } from '../database';
import type { CourseCriteria } from './filters';
import { matchCourses } from './matching';

export type PinRow = { lat: number; lng: number; count: number } & (
  | { courseId: string; name: string; clubName: string; accessType: AccessType | null }
  | { courseId: null }
);

const COURSE_COLUMNS = sql`facts.course_id, facts.name, facts.club_name, facts.access_type`;

export function listCoursePins(db: Queryable, criteria: CourseCriteria, limit: number) {
  const { isMatch, options } = matchCourses(criteria);
  return db.queryRows<PinRow>(
    sql`
      SELECT facts.lat, facts.lng, 1 AS count, ${COURSE_COLUMNS}
      FROM course_facts facts WHERE ${isMatch} LIMIT ${raw(limit.toFixed())}`,
    options,
  );
}

/** One row per occupied grid cell, at the mean position of its courses. */
export function listCellPins(db: Queryable, criteria: CourseCriteria, cellDegrees: number) {
  return db.queryRows<PinRow>(
    sql`
      SELECT cell.*, ${COURSE_COLUMNS}
      FROM (
        SELECT avg(facts.lat) AS lat, avg(facts.lng) AS lng, count(*), min(facts.ctid) AS first_row
        FROM course_facts facts WHERE ${matchCourses(criteria).isMatch}
        GROUP BY floor(facts.lat / ${cellDegrees}), floor(facts.lng / ${cellDegrees})
      ) cell
      LEFT JOIN LATERAL (
        SELECT * FROM course_facts WHERE cell.count = 1 AND ctid = cell.first_row LIMIT 1
      ) facts ON true`,
    { prepare: false },
  );
}
