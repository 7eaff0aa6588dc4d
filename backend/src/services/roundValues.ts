import {
  buildRoundCard,
  buildSelectedLayout,
  getDateInZone,
  getTotalStrokesLimits,
  HOLES_PER_ROUND,
  type RoundCard,
  type RoundInput,
  type Scorecard,
  sumHoleValues,
} from '@marram/core';
import type { Queryable } from '../db/database';
import type { RoundValues } from '../db/rounds';
import { InvalidInputError } from '../errors';
import { getScorecard } from './scorecards';

/** A golfer who has travelled east is a day ahead of the course, so UTC's date is allowed too. */
function assertNotInFuture(playedOn: string, timeZone: string, now: Date): void {
  const isInFuture = [timeZone, 'UTC'].every(
    (zone) => playedOn > getDateInZone(now.getTime(), zone),
  );
  if (isInFuture) throw new InvalidInputError('A round can’t be dated in the future.');
}

function getPlayedCard(scorecard: Scorecard, input: RoundInput): RoundCard {
  const layout = buildSelectedLayout(scorecard, input);
  if (!layout) throw new InvalidInputError('Only two nines of one club can be combined.');

  const tee = layout.tees.find(({ id }) => id === input.teeSetId) ?? null;
  if (input.teeSetId !== null && !tee) {
    throw new InvalidInputError('Those tees aren’t on this course’s card.');
  }
  if (input.holesPlayed !== 'all' && (tee ?? layout).holes.length !== HOLES_PER_ROUND) {
    throw new InvalidInputError('Only an 18-hole course has a front and a back nine.');
  }
  const holeCount = input.holeScores?.length ?? input.holeCount;
  return buildRoundCard(layout, tee, { holesPlayed: input.holesPlayed, holeCount });
}

function getTotalStrokes(input: RoundInput, holeCount: number | null): number {
  const { holeScores, totalStrokes } = input;
  if (holeScores && holeScores.length !== holeCount) {
    throw new InvalidInputError(`Enter a score for each of the ${holeCount} holes.`);
  }
  const total = holeScores ? sumHoleValues(holeScores) : totalStrokes;
  if (total === null) throw new InvalidInputError('Enter a score for each hole, or a total.');
  if (totalStrokes !== null && totalStrokes !== total) {
    throw new InvalidInputError(`The hole scores add up to ${total}, not ${totalStrokes}.`);
  }
  const { min, max } = getTotalStrokesLimits(holeCount);
  if (total < min || total > max) {
    throw new InvalidInputError(`Enter a total between ${min} and ${max}.`);
  }
  return total;
}

/** Validates `input` against the course's card, or against `retainedCard` in place of it. */
export async function resolveRoundValues(
  db: Queryable,
  userId: string,
  input: RoundInput,
  { now, retainedCard }: { now: Date; retainedCard?: RoundCard },
): Promise<RoundValues> {
  const scorecard = await getScorecard(db, input.courseId, userId);
  assertNotInFuture(input.playedOn, scorecard.course.timeZone, now);
  const card = retainedCard ?? getPlayedCard(scorecard, input);
  if (input.holeCount !== null && input.holeCount !== card.holeCount) {
    throw new InvalidInputError(`That card has ${card.holeCount} holes, not ${input.holeCount}.`);
  }
  return { ...input, ...card, totalStrokes: getTotalStrokes(input, card.holeCount) };
}
