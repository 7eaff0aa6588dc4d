import { type RatedRound, scoreRound } from './differential';
import { fromTenths, toTenths } from './tenths';

export const HANDICAP_WINDOW_SIZE = 20;
export const MIN_ROUNDS_FOR_INDEX = 3;
export const MAX_HANDICAP_INDEX = 54;

const SLIDING_TABLE = [
  { minRoundCount: HANDICAP_WINDOW_SIZE, usedCount: 8, adjustment: 0 },
  { minRoundCount: 17, usedCount: 6, adjustment: 0 },
  { minRoundCount: 15, usedCount: 5, adjustment: 0 },
  { minRoundCount: 12, usedCount: 4, adjustment: 0 },
  { minRoundCount: 9, usedCount: 3, adjustment: 0 },
  { minRoundCount: 7, usedCount: 2, adjustment: 0 },
  { minRoundCount: 6, usedCount: 2, adjustment: -1 },
  { minRoundCount: 5, usedCount: 1, adjustment: 0 },
  { minRoundCount: 4, usedCount: 1, adjustment: -1 },
  { minRoundCount: MIN_ROUNDS_FOR_INDEX, usedCount: 1, adjustment: -2 },
];

/** Undefined while `roundCount` is too low for an index. */
export function findIndexRule(roundCount: number) {
  return SLIDING_TABLE.find((rule) => roundCount >= rule.minRoundCount);
}

/** The rounds whose differentials make the index. `rounds` is oldest first; the later of a tie counts. */
export function selectCountingRounds<Item extends { differential: number }>(
  rounds: Item[],
): Item[] {
  return rounds
    .slice(-HANDICAP_WINDOW_SIZE)
    .reverse()
    .sort((a, b) => a.differential - b.differential)
    .slice(0, findIndexRule(rounds.length)?.usedCount ?? 0);
}

/** `rounds` is oldest first. Null until the index is established. */
export function computeHandicapIndex(rounds: { differential: number }[]): number | null {
  const rule = findIndexRule(rounds.length);
  if (!rule) return null;
  const sumOfTenths = selectCountingRounds(rounds).reduce(
    (sum, { differential }) => sum + toTenths(differential) + toTenths(rule.adjustment),
    0,
  );
  return Math.min(MAX_HANDICAP_INDEX, fromTenths(Math.trunc(sumOfTenths / rule.usedCount)));
}

export interface RoundScore {
  adjustedGross: number;
  differential: number;
  /** The index held after the round. */
  handicapIndex: number | null;
}

/** Scores `rounds` in order of play, each by the index that the rounds before it produce. */
export function scoreRoundsInOrder<Item extends RatedRound>(
  rounds: Item[],
  earlierRounds: { differential: number }[] = [],
): (Item & RoundScore)[] {
  const history = [...earlierRounds];
  return rounds.map((round) => {
    const score = scoreRound(round, computeHandicapIndex(history));
    history.push(score);
    return { ...round, ...score, handicapIndex: computeHandicapIndex(history) };
  });
}
