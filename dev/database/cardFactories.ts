import type { Queryable } from '@marram/backend/db/database';
import { insertClub, insertCourse, insertRow, insertRows } from './rowFactories';

type Columns = Record<string, unknown>;

export function insertTeeSet(db: Queryable, course: { id: string }, columns: Columns = {}) {
  return insertRow(db, 'tee_sets', {
    courseId: course.id,
    name: 'White',
    gender: 'men',
    unit: 'yd',
    ...columns,
  });
}

/** A course of par 4s whose stroke indexes equal their hole numbers. It has no tee sets. */
export async function insertCourseWithHoles(
  db: Queryable,
  {
    club,
    holes = 18,
    ...columns
  }: Columns & { club?: Columns & { id: string }; holes?: number } = {},
) {
  const course = await insertCourse(db, club ?? (await insertClub(db)), { holes, ...columns });
  const holeRows = Array.from({ length: holes }, (_, index) => ({
    courseId: course.id,
    number: index + 1,
    par: 4,
    strokeIndex: index + 1,
  }));
  await insertRows(db, 'holes', holeRows);
  return { ...course, holes };
}

/** Its tee is rated at par with a slope of 113, so a differential equals the strokes over par. */
export async function insertRatedCourse(db: Queryable, columns: Columns = {}) {
  const course = await insertCourseWithHoles(db, columns);
  const teeSet = await insertTeeSet(db, course, {
    rating: course.holes * 4,
    slope: 113,
    lengths: Array.from({ length: course.holes }, () => 400),
  });
  return { courseId: course.id, teeSetId: teeSet.id };
}
