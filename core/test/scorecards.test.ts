import { describe, expect, test } from 'vitest';
import {
  buildCourseLayout,
  buildRoundCard,
  buildSelectedLayout,
  findTeeNearestLength,
  getMeasuredLength,
  getPrintedLength,
  getTeeLength,
  splitIntoBlocks,
} from '../src';

const ODD_INDEXES = [1, 3, 5, 7, 9, 11, 13, 15, 17];
const getPars = ({ holes }) => holes.map((hole) => hole.par);
const getIndexes = ({ holes }) => holes.map((hole) => hole.strokeIndex);

function createTeeSet(overrides = {}) {
  const unknownValues = { rating: null, slope: null, par: null, lengths: null, pars: null };
  return { id: 'white', name: 'White', gender: 'men', unit: 'yd', ...unknownValues, ...overrides };
}

function createCard({
  id = 'first',
  holeCount = 9,
  strokeIndexes = ODD_INDEXES,
  par = 4,
  teeSets = [],
  course = {},
} = {}) {
  return {
    course: {
      id,
      name: id,
      holes: holeCount,
      par: null,
      lengthYards: null,
      firstNineId: null,
      secondNineId: null,
      ...course,
    },
    holes: Array.from({ length: holeCount ?? 0 }, (_, index) => ({
      par,
      strokeIndex: strokeIndexes[index],
    })),
    teeSets: teeSets.map(createTeeSet),
  };
}

function buildTee(teeSet, card = {}) {
  return buildCourseLayout(createCard({ ...card, teeSets: [teeSet] })).tees[0];
}

describe('a course', () => {
  test('has no holes and no par when nothing is known', () => {
    expect(buildCourseLayout(createCard({ holeCount: null }))).toMatchObject({
      holes: [],
      par: null,
    });
  });

  test('listed with 27 holes and no card has an unknown hole count', () => {
    expect(buildCourseLayout(createCard({ holeCount: null, course: { holes: 27 } })).holes).toEqual(
      [],
    );
  });

  test('has no total par when a hole is missing', () => {
    const layout = buildCourseLayout(createCard({ holeCount: 17, course: { holes: 18 } }));
    expect([layout.holes[17].par, layout.par]).toEqual([null, null]);
  });

  test.each([
    [9, [9]],
    [12, [6, 6]],
    [18, [9, 9]],
    [27, [9, 9, 9]],
  ])('of %i holes is printed in blocks of %j', (holeCount, expected) => {
    expect(splitIntoBlocks(Array(holeCount).fill(0)).map((block) => block.length)).toEqual(
      expected,
    );
  });
});

describe('a tee', () => {
  test('keeps indexes 1, 3 ... 17 as printed', () => {
    expect(getIndexes(buildTee({}))).toEqual(ODD_INDEXES);
  });

  test('uses its own pars in place of the course’s, a par 6 included', () => {
    const pars = [6, 5, 4, 4, 4, 4, 4, 4, 3];
    const tee = buildTee({ pars });
    expect([getPars(tee), tee.par]).toEqual([pars, 38]);
  });

  test('keeps a length in metres exactly', () => {
    expect(getPrintedLength(buildTee({ unit: 'm', lengths: [337] }).holes[0], 'm')).toBe(337);
  });

  test('totals the converted lengths, not the converted total', () => {
    expect(getTeeLength(buildTee({ lengths: Array(9).fill(100) }), 'm')).toBe(9 * 91);
  });

  test('of a nine that is rated for two loops has half that rating', () => {
    expect(buildTee({ rating: 68.4, slope: 120 }).rating).toBe(34.2);
  });

  test('of a nine without pars that is rated for two loops has half that rating', () => {
    expect(buildTee({ rating: 68.4, slope: 120 }, { par: null }).rating).toBe(34.2);
  });

  test('of a par-3 nine that is rated for two loops has half that rating', () => {
    expect(buildTee({ rating: 49.6, slope: 80 }, { par: 3 }).rating).toBe(24.8);
  });

  test('of a nine with the par of two loops has half that par', () => {
    expect(buildTee({ par: 72 }).par).toBe(36);
  });

  test('of a nine is compared with half the preferred length', () => {
    const tees = [400, 330, 280].map((length) =>
      buildTee({ id: length, lengths: Array(9).fill(length) }),
    );
    expect(findTeeNearestLength(tees, 6000).id).toBe(330);
  });
});

describe('a nine-hole tee on an 18-hole course', () => {
  const teeSet = {
    rating: 33.1,
    slope: 110,
    par: 36,
    pars: Array(9).fill(4),
    lengths: Array(9).fill(300),
  };
  const layout = buildCourseLayout(createCard({ holeCount: 18, teeSets: [teeSet] }));

  test('has the par of all 18 holes', () => {
    expect(layout.tees[0].par).toBe(72);
  });

  test.each([
    ['front', 33.1],
    ['back', null],
    ['all', null],
  ])('rates holes "%s" as %s', (holesPlayed, expected) => {
    const card = buildRoundCard(layout, layout.tees[0], { holesPlayed, holeCount: null });
    expect(card.rating).toBe(expected);
  });
});

test('a measured length follows the bends of the hole’s line', () => {
  const line = [
    [0, 0],
    [0, 0.002],
    [0.001, 0.002],
  ];
  expect(getMeasuredLength({ line }, 'm')).toBe(334);
});

describe('half of an 18', () => {
  function buildBackNine(teeSet) {
    const layout = buildCourseLayout(createCard({ holeCount: 18, teeSets: [teeSet] }));
    return buildRoundCard(layout, layout.tees[0], { holesPlayed: 'back', holeCount: null });
  }

  test('takes half the rating and the same slope', () => {
    expect(buildBackNine({ rating: 70.9, slope: 129 })).toMatchObject({
      rating: 35.45,
      slope: 129,
      par: 36,
    });
  });

  test('takes its own rating where the card has one', () => {
    const card = buildBackNine({ rating: 70.9, slope: 129, backRating: 36.1, backSlope: 133 });
    expect(card).toMatchObject({ rating: 36.1, slope: 133 });
  });
});

describe('two nines', () => {
  const PUBLISHED_INDEXES = Array.from({ length: 18 }, (_, index) => 18 - index);
  const first = createCard({
    strokeIndexes: [18, 16, 14, 12, 10, 8, 6, 4, 2],
    teeSets: [
      { rating: 35.1, slope: 126 },
      { id: 'black', name: 'Black' },
    ],
  });
  const second = createCard({ id: 'second', teeSets: [{ rating: 35.3, slope: 125 }] });

  function combineNines(secondCourseId, otherCards = []) {
    const scorecard = { ...first, relatedCards: [second, ...otherCards] };
    return buildSelectedLayout(scorecard, { courseId: 'first', secondCourseId });
  }

  function combineWithPublishedCard(overrides) {
    const course = { firstNineId: 'first', secondNineId: 'second' };
    const card = createCard({
      id: 'both',
      holeCount: 18,
      strokeIndexes: PUBLISHED_INDEXES,
      course,
      ...overrides,
    });
    return combineNines('second', [card]);
  }

  test('add their ratings and average their slopes', () => {
    expect(combineNines('second').tees[0]).toMatchObject({ rating: 70.4, slope: 126, par: 72 });
  });

  test('take odd indexes first and even ones second', () => {
    expect(getIndexes(combineNines('second').tees[0])).toEqual([
      17, 15, 13, 11, 9, 7, 5, 3, 1, 2, 4, 6, 8, 10, 12, 14, 16, 18,
    ]);
  });

  test('offer only the tees that both have', () => {
    expect(combineNines('second').tees.map(({ name }) => name)).toEqual(['White']);
  });

  test('can be one nine played twice', () => {
    expect(combineNines('first').tees[0]).toMatchObject({ rating: 70.2, slope: 126, par: 72 });
  });

  test('cannot include a course that is not one of the club’s nines', () => {
    expect(combineNines('elsewhere')).toBeNull();
  });

  test('use the rating that the club publishes for them', () => {
    const { tees } = combineWithPublishedCard({ teeSets: [{ rating: 71, slope: 130 }] });
    expect(tees).toMatchObject([{ rating: 71, slope: 130 }]);
  });

  test('use the indexes that the club publishes for them', () => {
    expect(getIndexes(combineWithPublishedCard({}).tees[0])).toEqual(PUBLISHED_INDEXES);
  });

  test('ignore a published card whose pars contradict theirs', () => {
    expect(combineWithPublishedCard({ par: 5 }).tees).toEqual(combineNines('second').tees);
  });
});
