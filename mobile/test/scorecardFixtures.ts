import { TEST_USER } from './testStore';

export const createId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const COURSE_ID = createId(100);
const CLUB_ID = createId(101);
const HOLE_NUMBERS = Array.from({ length: 18 }, (_, index) => index + 1);

export function createTeeSet(overrides = {}) {
  return {
    id: createId(102),
    courseId: COURSE_ID,
    name: 'White',
    gender: 'men',
    unit: 'yd',
    rating: 72,
    slope: 113,
    par: null,
    lengths: Array(18).fill(412),
    pars: null,
    strokeIndexes: null,
    isOwn: false,
    sourceCode: 'editor',
    updatedAt: '2026-04-15T12:00:00Z',
    ...overrides,
  };
}

/** Par 4s whose stroke indexes equal their hole numbers. */
export function createScorecard({ holeCount = 18, teeSets = [createTeeSet()] } = {}) {
  return {
    course: {
      id: COURSE_ID,
      clubId: CLUB_ID,
      name: 'Bluff',
      clubName: 'Cormorant Point',
      holes: holeCount,
      par: null,
      lengthYards: null,
      lat: 36.6,
      lng: -121.9,
      firstNineId: null,
      secondNineId: null,
    },
    holes: HOLE_NUMBERS.slice(0, holeCount).map((number) => ({
      number,
      par: 4,
      strokeIndex: number,
      line: null,
    })),
    teeSets,
    sources: [],
    relatedCards: [],
  };
}

export function createRound(overrides = {}) {
  return {
    id: createId(200),
    userId: TEST_USER.id,
    courseId: COURSE_ID,
    courseName: 'Bluff',
    clubId: CLUB_ID,
    clubName: 'Cormorant Point',
    secondCourseId: null,
    secondCourseName: null,
    teeSetId: createTeeSet().id,
    teeName: 'White',
    holesPlayed: 'all',
    holeCount: 18,
    playedOn: '2026-05-01',
    holeScores: Array(18).fill(5),
    totalStrokes: 90,
    rating: 72,
    slope: 113,
    par: 72,
    pars: Array(18).fill(4),
    strokeIndexes: HOLE_NUMBERS,
    adjustedGross: 90,
    differential: 18,
    handicapIndex: null,
    ...overrides,
  };
}
