import {
  HANDICAP_WINDOW_SIZE,
  type HandicapHistory,
  type RoundPosition,
  scoreRoundsInOrder,
  selectCountingRounds,
} from '@marram/core';
import type { Queryable } from '../db/database';
import {
  listDifferentialsBefore,
  listHandicapSnapshots,
  listLatestRatedRounds,
  listRatedRoundsFrom,
  updateRoundScores,
  updateUserHandicapIndex,
} from '../db/handicap';

const BATCH_SIZE = 2 * HANDICAP_WINDOW_SIZE;

/**
 * Rescores the rounds from `position` on. A round depends only on the 20 differentials before it,
 * so the work ends once 20 in a row are unchanged.
 */
async function rescoreRoundsFrom(
  db: Queryable,
  userId: string,
  position: RoundPosition,
  now: Date,
): Promise<void> {
  const rounds = await listRatedRoundsFrom(db, userId, position, BATCH_SIZE);
  const lastRound = rounds.at(-1);
  if (!lastRound) return;

  const scores = scoreRoundsInOrder(rounds, await listDifferentialsBefore(db, userId, position));
  await updateRoundScores(db, scores, now);

  const hasConverged = scores
    .slice(-HANDICAP_WINDOW_SIZE)
    .every(({ differential, storedDifferential }) => differential === storedDifferential);
  if (rounds.length < BATCH_SIZE || hasConverged) return;
  const nextPosition = { playedOn: lastRound.playedOn, sequence: lastRound.sequence + 1 };
  await rescoreRoundsFrom(db, userId, nextPosition, now);
}

/** Call with the user's lock held. `changedPositions` are where a round was added or removed. */
export async function recomputeHandicap(
  db: Queryable,
  userId: string,
  changedPositions: RoundPosition[],
  now: Date,
): Promise<void> {
  const earliestFirst = changedPositions.toSorted((a, b) => a.playedOn.localeCompare(b.playedOn));
  for (const position of earliestFirst) await rescoreRoundsFrom(db, userId, position, now);
  await updateUserHandicapIndex(db, userId);
}

export async function getHandicapHistory(db: Queryable, userId: string): Promise<HandicapHistory> {
  const [rows, snapshots] = await Promise.all([
    listLatestRatedRounds(db, userId),
    listHandicapSnapshots(db, userId),
  ]);
  const countingIds = selectCountingRounds(rows.toReversed()).map(({ id }) => id);
  return {
    handicapIndex: rows[0]?.handicapIndex ?? null,
    snapshots,
    rounds: rows.map(({ sequence, ...round }) => ({
      ...round,
      isCounting: countingIds.includes(round.id),
    })),
  };
}
