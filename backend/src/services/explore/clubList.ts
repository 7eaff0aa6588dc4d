import type { ClubListQuery, ClubListResponse, ListedClub, ListedCourse } from '@marram/core';
import type { Queryable } from '../../db/database';
import { listClubCourses, type ListedCourseRow } from '../../db/explore/clubList';
import type { CourseCriteria } from '../../db/explore/filters';
import { decodeCursor, encodeCursor } from './cursor';

function toListedCourse(row: ListedCourseRow): ListedCourse {
  const { courseId: id, clubId, name, holes, lat, lng, par, lengthYards, rank, teeTimes } = row;
  const rating = { average: row.rating, count: row.ratingCount };
  return { id, clubId, name, holes, lat, lng, par, lengthYards, rating, rank, teeTimes };
}

function toListedClub(row: ListedCourseRow): ListedClub {
  const { clubId: id, clubName: name, clubLat: lat, clubLng: lng } = row;
  const { accessType, town, region, regionCode, country } = row;
  const courses = [toListedCourse(row)];
  return { id, name, accessType, lat, lng, town, region, regionCode, country, courses };
}

/** `rows` hold each club's courses consecutively. */
function groupByClub(rows: ListedCourseRow[]): ListedClub[] {
  const clubs: ListedClub[] = [];
  for (const row of rows) {
    const currentClub = clubs.at(-1);
    if (currentClub?.id === row.clubId) currentClub.courses.push(toListedCourse(row));
    else clubs.push(toListedClub(row));
  }
  return clubs;
}

export async function getClubList(
  db: Queryable,
  criteria: ClubListQuery & CourseCriteria,
): Promise<ClubListResponse> {
  const { limit, cursor, sort = criteria.near ? 'distance' : 'name' } = criteria;
  const after = cursor ? decodeCursor(sort, cursor) : undefined;
  // One club beyond the page shows whether another page follows.
  const rows = await listClubCourses(db, { ...criteria, sort, after, clubCount: limit + 1 });

  const clubs = groupByClub(rows);
  const lastClubId = clubs.length > limit ? clubs[limit - 1]?.id : undefined;
  const lastRow = rows.find((row) => row.clubId === lastClubId);
  return { clubs: clubs.slice(0, limit), next: lastRow ? encodeCursor(sort, lastRow) : null };
}
