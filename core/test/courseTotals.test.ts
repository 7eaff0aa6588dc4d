import { expect, test } from 'vitest';
import { getCourseTotals } from '../src';

const BLACK = { gender: 'men', lengthYards: 6742, par: 72, rating: 72.8, slope: 136 };
const WHITE = { gender: 'men', lengthYards: 5900, par: 72, rating: 68.9, slope: 121 };
const RED = { gender: 'women', lengthYards: 5120, par: 74, rating: 70.2, slope: 124 };

function createCourse(tees, lengthYards = null) {
  return { par: 71, lengthYards, tees };
}

test("the totals come from the tees of the user's gender", () => {
  expect(getCourseTotals(createCourse([BLACK, WHITE, RED]), 'women')).toEqual({
    par: 74,
    lengthRangeYards: { min: 5120, max: 5120 },
    difficulty: { rating: 70.2, slope: 124 },
  });
});

test("the other gender's tees stand in when none match", () => {
  const { lengthRangeYards } = getCourseTotals(createCourse([BLACK, WHITE]), 'women');
  expect(lengthRangeYards).toEqual({ min: 5900, max: 6742 });
});

test('the rating comes from the longest rated tee', () => {
  const unratedTee = { ...BLACK, rating: null, slope: null };
  const { difficulty } = getCourseTotals(createCourse([unratedTee, WHITE]), 'men');
  expect(difficulty).toEqual({ rating: 68.9, slope: 121 });
});

test('a course without tees has its published par and length, and no rating', () => {
  expect(getCourseTotals(createCourse([], 6400), 'men')).toEqual({
    par: 71,
    lengthRangeYards: { min: 6400, max: 6400 },
    difficulty: null,
  });
});
