import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  allocateStrokes,
  computeHandicapIndex,
  extendNineDifferential,
  formatHandicapIndex,
  getAdjustedGross,
  getCourseHandicap,
  getMaxHoleScores,
  getScoreDifferential,
  parseHandicapIndex,
  scoreRoundsInOrder,
  selectCountingRounds,
  sumHoleValues,
} from '../src';
import handicapCases from './fixtures/handicapCases.json';

const ONE_TO_EIGHTEEN = Array.from({ length: 18 }, (_, index) => index + 1);
const toRounds = (differentials) => differentials.map((differential) => ({ differential }));

function createRound(overrides = {}) {
  return {
    holeCount: 18,
    rating: 72,
    slope: 113,
    par: 72,
    pars: Array(18).fill(4),
    strokeIndexes: ONE_TO_EIGHTEEN,
    holeScores: null,
    totalStrokes: 90,
    ...overrides,
  };
}

/** What `score` counts for on the hole at `holeIndex`, when every other hole is a par. */
function getCountedScore(round, priorIndex, holeIndex, score) {
  const holeScores = round.pars.with(holeIndex, score);
  const otherHolesTotal = sumHoleValues(holeScores) - score;
  return getAdjustedGross({ ...round, holeScores }, priorIndex) - otherHolesTotal;
}

const CASE_FUNCTIONS = {
  index: ({ differentials }) => computeHandicapIndex(toRounds(differentials)),
  roundDifferential: ({ unrounded }) => getScoreDifferential(70, 70 - unrounded, 113),
  differential: ({ adjustedGross, rating, slope }) =>
    getScoreDifferential(adjustedGross, rating, slope),
  courseHandicap9: ({ index, ...tee }) => getCourseHandicap(index, { ...tee, holeCount: 9 }),
  courseHandicap18: ({ index, ...tee }) => getCourseHandicap(index, { ...tee, holeCount: 18 }),
  nineTo18Approx: ({ index, nineDifferential }) => extendNineDifferential(nineDifferential, index),
  maxHoleScore: ({ courseHandicap = null, par, strokeIndex = 1 }) =>
    getMaxHoleScores(courseHandicap, createRound({ pars: Array(18).fill(par) }))[strokeIndex - 1],
};

test.each(handicapCases)('$kind is $expected ($source)', ({ kind, input, expected }) => {
  expect(CASE_FUNCTIONS[kind](input)).toBe(expected);
});

describe('the handicap index', () => {
  test('is not established with two rounds', () => {
    expect(computeHandicapIndex(toRounds([10, 12]))).toBeNull();
  });

  test('uses as many differentials as the sliding table gives', () => {
    const usedCounts = Array.from(
      { length: 21 },
      (_, index) => selectCountingRounds(toRounds(Array(index + 1).fill(10))).length,
    );
    expect(usedCounts).toEqual([0, 0, 1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4, 5, 5, 6, 6, 6, 8, 8]);
  });

  test('ignores a round before the last 20', () => {
    expect(computeHandicapIndex(toRounds([0, ...Array(20).fill(15)]))).toBe(15);
  });

  test('is truncated toward zero when it is negative', () => {
    expect(computeHandicapIndex(toRounds([-1.5, -1.6, 9, 9, 9, 9, 9]))).toBe(-1.5);
  });

  test('is never negative zero', () => {
    expect(computeHandicapIndex(toRounds([-0.1, 0, 9, 9, 9, 9, 9]))).toBe(0);
  });

  test('is written with a plus sign below zero', () => {
    expect([-1.5, 0, 14].map(formatHandicapIndex)).toEqual(['+1.5', '0.0', '14.0']);
  });

  test.each([
    ['14,2', 14.2],
    ['+1.5', -1.5],
    ['54.1', null],
    ['1e1', null],
    ['', null],
  ])('typed as "%s" is %s', (text, expected) => {
    expect(parseHandicapIndex(text)).toBe(expected);
  });
});

describe('a hole’s cap', () => {
  test('follows the rank of its index on a nine indexed 1, 3 ... 17', () => {
    const nine = createRound({
      holeCount: 9,
      rating: 36,
      par: 36,
      pars: [4, 4, 4, 4, 4, 4, 3, 5, 4],
      strokeIndexes: [1, 3, 5, 7, 9, 11, 13, 15, 17],
    });
    expect(getCountedScore(nine, 20, 7, 10)).toBe(8);
  });

  test.each([
    [4, 7],
    [14, 6],
  ])('at stroke index %i and course handicap 10 counts a 9 as %i', (strokeIndex, expected) => {
    expect(getCountedScore(createRound(), 10, strokeIndex - 1, 9)).toBe(expected);
  });

  test('spreads strokes evenly, rounded up, without stroke indexes', () => {
    expect(getCountedScore(createRound({ strokeIndexes: Array(18).fill(null) }), 19, 17, 12)).toBe(
      8,
    );
  });

  test('does not exist without a par', () => {
    const round = createRound({ pars: Array(18).fill(4).with(0, null) });
    expect(getCountedScore(round, 10, 0, 14)).toBe(14);
  });

  test('comes from the index held before the round', () => {
    const holeScores = Array(18).fill(4).with(17, 12);
    const scores = scoreRoundsInOrder(Array(4).fill(createRound({ holeScores })));
    expect(scores.map(({ adjustedGross }) => adjustedGross)).toEqual([77, 77, 77, 74]);
  });
});

test('a nine-hole differential is doubled before there is an index', () => {
  expect(extendNineDifferential(7.2, null)).toBe(14.4);
});

test('the strokes on the holes add up to the course handicap', () => {
  const strokeIndexes = fc.shuffledSubarray(ONE_TO_EIGHTEEN, { minLength: 9 });
  fc.assert(
    fc.property(fc.integer({ min: -20, max: 80 }), strokeIndexes, (courseHandicap, indexes) => {
      expect(sumHoleValues(allocateStrokes(courseHandicap, indexes))).toBe(courseHandicap);
    }),
    { seed: 1744 },
  );
});
