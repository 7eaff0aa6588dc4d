import sql, { raw, type Sql } from 'sql-template-tag';
import type { Queryable } from '../database';
import { executeBulk } from './batches';
import { type TableDefinition, type TableName, TABLES } from './tables';

/** The rows that an editor has inserted or changed. */
function selectEditedRows(name: TableName): Sql {
  const { keyColumns, columnGroups }: TableDefinition = TABLES[name];
  const columns = raw([...keyColumns, ...columnGroups.flat()].join(', '));
  return sql`(SELECT ${columns} FROM ${raw(name)} EXCEPT SELECT ${columns} FROM imported.${raw(name)}) AS edited`;
}

/** A pinned course pins its club too. */
async function insertPins(db: Queryable, courseIds: Sql, clubIds: Sql): Promise<void> {
  await executeBulk(
    db,
    sql`
      WITH course_ids (id) AS (${courseIds})
      INSERT INTO imported.pins
      SELECT unnest(ARRAY[id, club_id]) FROM courses JOIN course_ids USING (id)
      UNION ${clubIds}
      ON CONFLICT DO NOTHING`,
  );
}

export function pinEditedRows(db: Queryable): Promise<void> {
  return insertPins(
    db,
    sql`
      SELECT id FROM ${selectEditedRows('courses')}
      UNION SELECT id FROM courses WHERE club_id IN (SELECT id FROM ${selectEditedRows('clubs')})
      UNION SELECT course_id FROM ${selectEditedRows('holes')}
      UNION SELECT course_id FROM ${selectEditedRows('tee_sets')}
      UNION SELECT course_id FROM ${selectEditedRows('course_shapes')}
      UNION SELECT course_id FROM ${selectEditedRows('ranking_entries')}`,
    sql`SELECT id FROM ${selectEditedRows('clubs')}`,
  );
}

/** Every table outside the catalogue that refers to a club or a course belongs here. */
export function pinReferencedRows(db: Queryable): Promise<void> {
  return insertPins(
    db,
    sql`
      SELECT course_id FROM rounds
      UNION SELECT second_course_id FROM rounds
      UNION SELECT course_id FROM played_courses
      UNION SELECT course_id FROM tee_sets WHERE owner_id IS NOT NULL
      UNION SELECT course_id FROM reviews
      UNION SELECT course_id FROM corrections
      UNION SELECT course_id FROM tee_sheets
      UNION SELECT (tee_time ->> 'courseId')::uuid FROM messages WHERE tee_time IS NOT NULL
      UNION SELECT courses.id FROM courses JOIN feed_keys USING (club_id)`,
    sql`
      SELECT club_id FROM reviews
      UNION SELECT club_id FROM corrections
      UNION SELECT club_id FROM saved_clubs
      UNION SELECT club_id FROM club_photos
      UNION SELECT club_id FROM club_notices`,
  );
}
