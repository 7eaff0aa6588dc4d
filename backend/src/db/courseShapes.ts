import sql from 'sql-template-tag';
import type { Queryable } from './database';

/** A CourseGeometry as JSON text. An 18 made of two nines includes the geometry of both. */
export async function findCourseGeometryJson(
  db: Queryable,
  courseId: string,
): Promise<string | null> {
  const row = await db.queryOptionalRow<{ json: string }>(sql`
    SELECT json_build_object(
      'shapes', ARRAY(
        SELECT jsonb_array_elements(shapes) FROM course_shapes
        WHERE course_id = ANY (ARRAY[course.id, course.first_nine_id, course.second_nine_id])
      ),
      'holeLines', ARRAY(
        SELECT line FROM holes
        WHERE course_id = ANY (ARRAY[course.id, course.first_nine_id, course.second_nine_id])
          AND line IS NOT NULL
        ORDER BY course_id IS NOT DISTINCT FROM course.second_nine_id, number
      )
    )::text AS json
    FROM courses AS course
    WHERE course.id = ${courseId}`);
  return row?.json ?? null;
}
