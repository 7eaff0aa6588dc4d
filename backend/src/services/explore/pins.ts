import {
  type CoursePin,
  formatCourseTitle,
  getBoundsAround,
  getLongitudeSpan,
  WORLD_BOUNDS,
} from '@marram/core';
import type { Queryable } from '../../db/database';
import type { CourseCriteria } from '../../db/explore/filters';
import { listCellPins, listCoursePins, type PinRow } from '../../db/explore/pins';

const MAX_COURSE_PIN_COUNT = 2000;
const MAX_CELLS_PER_SIDE = 48;
// About one metre.
const COORDINATE_SCALE = 1e5;

/** A power of two, so that cells stay where they are while the map pans. */
function getCellDegrees({ bbox, near, radiusKm }: CourseCriteria): number {
  const bounds = bbox ?? (near && radiusKm ? getBoundsAround(near, radiusKm) : WORLD_BOUNDS);
  const span = Math.max(
    getLongitudeSpan(bounds),
    bounds.north - bounds.south,
    1 / COORDINATE_SCALE,
  );
  return 2 ** Math.ceil(Math.log2(span / MAX_CELLS_PER_SIDE));
}

function toPin(row: PinRow): CoursePin {
  const lat = Math.round(row.lat * COORDINATE_SCALE) / COORDINATE_SCALE;
  const lng = Math.round(row.lng * COORDINATE_SCALE) / COORDINATE_SCALE;
  if (row.courseId === null) return { lat, lng, count: row.count };
  const isPrivate = row.accessType === 'private' || undefined;
  return { lat, lng, count: 1, courseId: row.courseId, title: formatCourseTitle(row), isPrivate };
}

export async function getPins(db: Queryable, criteria: CourseCriteria): Promise<CoursePin[]> {
  const courseRows = await listCoursePins(db, criteria, MAX_COURSE_PIN_COUNT + 1);
  if (courseRows.length <= MAX_COURSE_PIN_COUNT) return courseRows.map(toPin);
  return (await listCellPins(db, criteria, getCellDegrees(criteria))).map(toPin);
}
