import type { Coordinates } from '@marram/core';
import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeBulk, executeInBatches } from './batches';
import { type TableDefinition, type TableName, TABLES } from './tables';

/** The club and course that a source's row went into. */
export interface ListingLink {
  key: string;
  clubId: string;
  courseId: string | null;
  isClubPinned: boolean;
  isCoursePinned: boolean;
}

interface EditedCourse extends ListingLink, Coordinates {
  /** The club's name. */
  name: string;
  courseName: string;
}

/** The rows that an editor has inserted or changed. */
function selectEditedRows(name: TableName): Sql {
  const { keyColumns, columnGroups }: TableDefinition = TABLES[name];
  const columns = raw([...keyColumns, ...columnGroups.flat()].join(', '));
  return sql`(SELECT ${columns} FROM ${raw(name)} EXCEPT SELECT ${columns} FROM imported.${raw(name)}) AS edited`;
}

/** Pins every club and course that an editor has changed, or that a golfer or a feed refers to. */
export async function pinRowsInUse(db: Queryable): Promise<void> {
  await executeBulk(
    db,
    sql`
      WITH course_ids (id) AS (
        SELECT id FROM ${selectEditedRows('courses')}
        UNION SELECT course_id FROM ${selectEditedRows('holes')}
        UNION SELECT course_id FROM ${selectEditedRows('tee_sets')}
        UNION SELECT course_id FROM ${selectEditedRows('course_shapes')}
        UNION SELECT course_id FROM ${selectEditedRows('ranking_entries')}
        UNION SELECT course_id FROM played_courses
        UNION SELECT course_id FROM reviews
        UNION SELECT course_id FROM corrections
        UNION SELECT course_id FROM tee_sheets
        UNION SELECT courses.id FROM courses JOIN feed_keys USING (club_id)
      ), club_ids (id) AS (
        SELECT id FROM ${selectEditedRows('clubs')}
        UNION SELECT club_id FROM courses JOIN course_ids USING (id)
        UNION SELECT club_id FROM reviews
        UNION SELECT club_id FROM corrections
        UNION SELECT club_id FROM saved_clubs
        UNION SELECT club_id FROM club_photos
        UNION SELECT club_id FROM club_notices
      )
      INSERT INTO imported.pins
      SELECT id FROM (TABLE course_ids UNION TABLE club_ids) AS used WHERE id IS NOT NULL
      ON CONFLICT DO NOTHING`,
  );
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

/** Finds a list under its imported name, which an editor may have changed, or under its live one. */
export async function findRankingListId(
  db: Queryable,
  { name, publisher, year }: { name: string; publisher: string; year: number },
): Promise<string | null> {
  const hasName = sql`(name, publisher, year) = (${name}, ${publisher}, ${year})`;
  const { id } = await db.queryRow<{ id: string | null }>(sql`
    SELECT coalesce(
      (SELECT id FROM imported.ranking_lists WHERE ${hasName}),
      (SELECT id FROM ranking_lists WHERE ${hasName})
    ) AS id`);
  return id;
}
