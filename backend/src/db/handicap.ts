import {
  HANDICAP_WINDOW_SIZE,
  type HandicapSnapshot,
  type RatedRound,
  type RoundPosition,
  type RoundScore,
} from '@marram/core';
import sql from 'sql-template-tag';
import type { Queryable } from './database';
import { type RoundRow, SELECT_ROUNDS } from './rounds';

const MAX_SNAPSHOTS = 100;

type RatedRoundRow = RatedRound & RoundPosition & { id: string; storedDifferential: number | null };

/** The differentials that make the index held before `position`, oldest first. */
export async function listDifferentialsBefore(
  db: Queryable,
  userId: string,
  { playedOn, sequence }: RoundPosition,
) {
  const rows = await db.queryRows<{ differential: number }>(sql`
    SELECT differential FROM rounds
    WHERE user_id = ${userId} AND is_rated AND (played_on, sequence) < (${playedOn}, ${sequence})
    ORDER BY played_on DESC, sequence DESC
    LIMIT ${HANDICAP_WINDOW_SIZE}`);
  return rows.reverse();
}

/** The rated rounds at and after `position`, oldest first. */
export function listRatedRoundsFrom(
  db: Queryable,
  userId: string,
  { playedOn, sequence }: RoundPosition,
  limit: number,
) {
  return db.queryRows<RatedRoundRow>(sql`
    SELECT id, played_on, sequence, hole_count, hole_scores, total_strokes, rating, slope, par,
      pars, stroke_indexes, differential AS stored_differential
    FROM rounds
    WHERE user_id = ${userId} AND is_rated AND (played_on, sequence) >= (${playedOn}, ${sequence})
    ORDER BY played_on, sequence
    LIMIT ${limit}`);
}

export async function updateRoundScores(
  db: Queryable,
  scores: (RoundScore & { id: string })[],
  computedAt: Date,
) {
  await db.execute(sql`
    UPDATE rounds SET adjusted_gross = score.adjusted_gross, differential = score.differential,
      handicap_index = score.handicap_index, handicap_computed_at = ${computedAt}
    FROM unnest(
      ${scores.map((score) => score.id)}::uuid[],
      ${scores.map((score) => score.adjustedGross)}::integer[],
      ${scores.map((score) => score.differential)}::numeric[],
      ${scores.map((score) => score.handicapIndex)}::numeric[]
    ) AS score (id, adjusted_gross, differential, handicap_index)
    WHERE rounds.id = score.id`);
}

/** Copies the index held after the user's latest rated round. */
export async function updateUserHandicapIndex(db: Queryable, userId: string) {
  await db.execute(sql`
    UPDATE users SET handicap_index = (
      SELECT handicap_index FROM rounds WHERE user_id = ${userId} AND is_rated
      ORDER BY played_on DESC, sequence DESC
      LIMIT 1
    )
    WHERE id = ${userId}`);
}

/** Newest first. */
export function listLatestRatedRounds(db: Queryable, userId: string) {
  return db.queryRows<RoundRow & { differential: number }>(sql`
    ${SELECT_ROUNDS}
    WHERE user_id = ${userId} AND is_rated
    ORDER BY played_on DESC, sequence DESC
    LIMIT ${HANDICAP_WINDOW_SIZE}`);
}

/** Oldest first. */
export async function listHandicapSnapshots(db: Queryable, userId: string) {
  const rows = await db.queryRows<HandicapSnapshot>(sql`
    SELECT handicap_index AS index, played_on, handicap_computed_at AS computed_at FROM rounds
    WHERE user_id = ${userId} AND is_rated AND handicap_index IS NOT NULL
    ORDER BY played_on DESC, sequence DESC
    LIMIT ${MAX_SNAPSHOTS}`);
  return rows.reverse();
}
