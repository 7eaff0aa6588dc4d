import type { CourseCard, Position, Source, TeeSet } from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import type { Queryable } from './database';
import { toJsonArray } from './jsonArray';

const MAX_RELATED_CARDS = 30;

type HoleTuple = [
  id: string,
  number: number,
  par: number | null,
  strokeIndex: number | null,
  line: Position[] | null,
];

export type CardRow = CourseCard['course'] & {
  teeSets: TeeSet[];
  holeTuples: HoleTuple[];
  sources: Source[];
};

export const TEE_SET_COLUMNS = sql`
  id, course_id AS "courseId", name, gender, unit, rating, slope,
  front_rating AS "frontRating", front_slope AS "frontSlope",
  back_rating AS "backRating", back_slope AS "backSlope",
  par, lengths, pars, stroke_indexes AS "strokeIndexes",
  owner_id IS NOT NULL AS "isOwn", source_code AS "sourceCode", updated_at AS "updatedAt"`;

const SOURCES = toJsonArray(sql`
  SELECT code, name, credit, url FROM sources WHERE code = ANY (courses.source_codes)`);

function selectCards(userId: string): Sql {
  const teeSets = toJsonArray(sql`
    SELECT ${TEE_SET_COLUMNS} FROM tee_sets
    WHERE course_id = courses.id AND (owner_id IS NULL OR owner_id = ${userId})
    ORDER BY total_yards DESC NULLS LAST, gender, rating DESC NULLS LAST, name`);
  return sql`
    SELECT courses.id, courses.club_id, courses.name, clubs.name AS club_name, courses.holes,
      courses.par, courses.length_yards, courses.lat, courses.lng, clubs.time_zone,
      courses.first_nine_id, courses.second_nine_id, ${teeSets} AS tee_sets, ${SOURCES} AS sources,
      (
        SELECT coalesce(json_agg(json_build_array(id, number, par, stroke_index, line)), '[]')
        FROM holes WHERE course_id = courses.id
      ) AS hole_tuples
    FROM courses JOIN clubs ON clubs.id = courses.club_id`;
}

export function findCard(db: Queryable, courseId: string, userId: string) {
  return db.queryOptionalRow<CardRow>(sql`${selectCards(userId)} WHERE courses.id = ${courseId}`);
}

/** The other nines of the course's club, and the 18s that are made of its nines. */
export function listRelatedCards(db: Queryable, course: CourseCard['course'], userId: string) {
  return db.queryRows<CardRow>(sql`
    ${selectCards(userId)}
    WHERE courses.club_id = ${course.clubId} AND courses.id <> ${course.id}
      AND (courses.holes = 9 OR courses.first_nine_id IS NOT NULL)
    ORDER BY courses.holes, courses.name
    LIMIT ${MAX_RELATED_CARDS}`);
}
