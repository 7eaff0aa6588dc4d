import type { Coordinates } from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeInBatches } from './batches';

/** The club and course that a source's row went into. */
export interface ListingLink {
  key: string;
  clubId: string;
  courseId: string | null;
  isClubPinned: boolean;
  isCoursePinned: boolean;
}

export interface EditedCourse extends ListingLink, Coordinates {
  /** The club's name. */
  name: string;
  courseName: string;
}

export function listLinks(db: Queryable): Promise<ListingLink[]> {
  return db.queryRows(sql`
    SELECT key, club_id, course_id,
      club_id IN (SELECT id FROM imported.pins) AS is_club_pinned,
      coalesce(course_id IN (SELECT id FROM imported.pins), false) AS is_course_pinned
    FROM imported.links`);
}

/** The courses that an editor has inserted, renamed or moved, so that files can match them. */
export function listEditedCourses(db: Queryable): Promise<EditedCourse[]> {
  return db.queryRows(sql`
    SELECT 'database:' || coalesce(course.id, club.id) AS key, club.id AS club_id, course.id AS course_id,
      true AS is_club_pinned, true AS is_course_pinned, club.name,
      coalesce(course.name, club.name) AS course_name,
      coalesce(course.lat, club.lat) AS lat, coalesce(course.lng, club.lng) AS lng
    FROM clubs AS club
    JOIN imported.pins USING (id)
    LEFT JOIN courses AS course ON course.club_id = club.id
    LEFT JOIN imported.clubs AS previous_club ON previous_club.id = club.id
    LEFT JOIN imported.courses AS previous ON previous.id = course.id
    WHERE (club.name, course.name, course.lat, course.lng)
        IS DISTINCT FROM (previous_club.name, previous.name, previous.lat, previous.lng)
      AND coalesce(previous.club_id, club.id) = club.id
    ORDER BY key`);
}

export function upsertLinks(
  db: Queryable,
  rows: readonly { key: string; club_id?: string; course_id?: string }[],
): Promise<void> {
  return executeInBatches(
    db,
    rows,
    (json) => sql`
      INSERT INTO imported.links SELECT * FROM json_populate_recordset(NULL::imported.links, ${json})
      ON CONFLICT (key) DO UPDATE SET club_id = excluded.club_id, course_id = excluded.course_id
      WHERE links.* IS DISTINCT FROM excluded.*`,
  );
}

export interface RankingListId {
  id: string;
  name: string;
  publisher: string;
  year: number;
}

/** Each list under its imported name, which an editor may have changed, then under its live one. */
export function listRankingListIds(db: Queryable): Promise<RankingListId[]> {
  return db.queryRows(sql`
    SELECT id, name, publisher, year, false AS is_live FROM imported.ranking_lists
    UNION ALL SELECT id, name, publisher, year, true FROM ranking_lists
    ORDER BY is_live`);
}
