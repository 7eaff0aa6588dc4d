import {
  isRated,
  type Round,
  type RoundCard,
  type RoundInput,
  type RoundPosition,
  type RoundsQuery,
} from '@marram/core';
import sql, { empty } from 'sql-template-tag';
import type { Queryable } from './database';

export type RoundRow = Round & RoundPosition;

/** The golfer's input with the card that it was played against. */
export type RoundValues = RoundInput & RoundCard & { totalStrokes: number };

export const SELECT_ROUNDS = sql`
  SELECT rounds.id, user_id, course_id, second_course_id, tee_set_id, played_on, sequence,
    holes_played, hole_count, hole_scores, total_strokes,
    tee_name, rating, slope, par, pars, stroke_indexes, adjusted_gross, differential, handicap_index,
    course.club_id, course.club_name, course.name AS course_name,
    (SELECT name FROM courses WHERE id = second_course_id) AS second_course_name
  FROM rounds
  JOIN (
    SELECT courses.id, courses.name, club_id, clubs.name AS club_name
    FROM courses JOIN clubs ON clubs.id = club_id
  ) AS course ON course.id = course_id`;

const VALUE_COLUMNS = sql`
  course_id, second_course_id, tee_set_id, played_on, holes_played, hole_count, hole_scores,
  total_strokes, tee_name, rating, slope, par, pars, stroke_indexes, is_rated`;

function toValueList(round: RoundValues) {
  return sql`
    ${round.courseId}, ${round.secondCourseId}, ${round.teeSetId}, ${round.playedOn},
    ${round.holesPlayed}, ${round.holeCount}, ${round.holeScores}, ${round.totalStrokes},
    ${round.teeName}, ${round.rating}, ${round.slope}, ${round.par}, ${round.pars},
    ${round.strokeIndexes}, ${isRated(round)}`;
}

export function findRound(db: Queryable, userId: string, roundId: string) {
  return db.queryOptionalRow<RoundRow>(
    sql`${SELECT_ROUNDS} WHERE rounds.id = ${roundId} AND user_id = ${userId}`,
  );
}

/** Newest first. */
export function listRounds(db: Queryable, userId: string, query: RoundsQuery) {
  const { courseId, cursor, limit } = query;
  return db.queryRows<RoundRow>(sql`
    ${SELECT_ROUNDS}
    WHERE user_id = ${userId}
      ${courseId ? sql`AND course_id = ${courseId}` : empty}
      ${cursor ? sql`AND (played_on, sequence) < (${cursor.playedOn}, ${cursor.sequence})` : empty}
    ORDER BY played_on DESC, sequence DESC
    LIMIT ${limit}`);
}

/** Resolves to null when the id is taken. */
export function insertRound(db: Queryable, userId: string, roundId: string, round: RoundValues) {
  return db.queryOptionalRow<RoundPosition>(sql`
    INSERT INTO rounds (id, user_id, ${VALUE_COLUMNS})
    VALUES (${roundId}, ${userId}, ${toValueList(round)})
    ON CONFLICT (id) DO NOTHING
    RETURNING played_on, sequence`);
}

/** Also clears the round's handicap figures, which the caller recomputes. */
export function updateRound(db: Queryable, roundId: string, round: RoundValues) {
  return db.queryRow<RoundPosition>(sql`
    UPDATE rounds SET (${VALUE_COLUMNS}) = (${toValueList(round)}),
      adjusted_gross = NULL, differential = NULL, handicap_index = NULL, handicap_computed_at = NULL
    WHERE id = ${roundId}
    RETURNING played_on, sequence`);
}

export function deleteRound(db: Queryable, userId: string, roundId: string) {
  return db.queryOptionalRow<RoundPosition>(sql`
    DELETE FROM rounds WHERE id = ${roundId} AND user_id = ${userId}
    RETURNING played_on, sequence`);
}
