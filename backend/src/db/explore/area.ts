import {
  type Bounds,
  type Coordinates,
  type CourseFilterQuery,
  getLongitudeSpan,
} from '@marram/core';
import sql, { join, type Sql } from 'sql-template-tag';

// PostgreSQL assumes that any box holds 0.1% of the rows. From this size on, the box is hidden from
// the planner, which then chooses a sequential or a nearest-neighbour scan.
const LARGE_BOX_SQUARE_DEGREES = 400;

/** A subquery, so that a generic plan computes the point once and not for each row. */
export function selectEarthPoint({ lat, lng }: Coordinates): Sql {
  return sql`(SELECT to_earth_point(${lat}, ${lng}))`;
}

function isLargeBox(bounds: Bounds): boolean {
  return getLongitudeSpan(bounds) * (bounds.north - bounds.south) >= LARGE_BOX_SQUARE_DEGREES;
}

function isInBounds(bounds: Bounds): Sql {
  const { south, north } = bounds;
  const isInBox = (west: number, east: number) =>
    isLargeBox(bounds)
      ? sql`coalesce(
          facts.lng BETWEEN ${west} AND ${east} AND facts.lat BETWEEN ${south} AND ${north}, false
        )`
      : sql`point(facts.lng, facts.lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;

  return bounds.west <= bounds.east
    ? isInBox(bounds.west, bounds.east)
    : sql`(${isInBox(bounds.west, 180)} OR ${isInBox(-180, bounds.east)})`;
}

/**
 * The indexable part of a request: its box, and a cube around its circle. The distance filter
 * removes the corners of that cube.
 */
export function isInArea({ bbox, near, radiusKm }: CourseFilterQuery): Sql {
  const conditions = [bbox ? isInBounds(bbox) : sql`true`];
  if (near && radiusKm !== undefined) {
    conditions.push(
      sql`facts.club_point <@ cube_enlarge(${selectEarthPoint(near)}, ${radiusKm}, 3)`,
    );
  }
  return join(conditions, ' AND ');
}
