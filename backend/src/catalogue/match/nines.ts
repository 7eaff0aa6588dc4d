import { findBest, sumValues } from '../collections';
import { type Card, createNote, type Note } from '../model';
import { createName, isSameName, type Name } from '../names/compare';
import { compareHoleValues, countKnown, fillGaps, hasConflict } from '../normalize/cards';
import type { Course } from './model';

const MIN_EQUAL_PARS = 6;

/** One reading of a course's name and card as a nine's. */
interface Half {
  course: Course;
  name: Name;
  card: Card;
}

function createCard(holeCount: number, pars: Card['pars'], strokeIndexes: Card['pars']): Card {
  const par = countKnown(pars) === holeCount ? sumValues(pars) : undefined;
  return { holeCount, par, pars, strokeIndexes };
}

function getTokens({ name }: Course): string[] {
  const text = name?.text.replace(/^the | (golf )?(course|nines)$/gi, '') ?? '';
  return text.split(/ (?:&|and|to) |[ /-]+/i).filter(Boolean);
}

/** Omits a site that precedes every pair: "Arlington Red White", "Arlington White Blue". */
function getPairTokens(course: Course, courses: readonly Course[]): string[] {
  const tokens = getTokens(course);
  const siteCourses = courses
    .map(getTokens)
    .filter((other) => other.length > 2 && other[0] === tokens[0]);
  return siteCourses.length > 2 && new Set(siteCourses.map((other) => other[1])).size > 1
    ? tokens.slice(1)
    : tokens;
}

/** Every way to read "Coyote Run Eldorado" as two nines. */
function listReadings(course: Course, courses: readonly Course[]): [Half, Half][] {
  if ((course.card.holeCount ?? 18) !== 18 || course.sourceCodes.length === 0) return [];
  const tokens = getPairTokens(course, courses);
  const createHalf = (nameTokens: string[], start: number): Half => ({
    course,
    name: createName(nameTokens.join(' ')),
    card: createCard(
      9,
      course.card.pars.slice(start, start + 9),
      course.card.strokeIndexes.slice(start, start + 9),
    ),
  });
  return tokens
    .slice(1)
    .map((_, index) => [
      createHalf(tokens.slice(0, index + 1), 0),
      createHalf(tokens.slice(index + 1), 9),
    ]);
}

/** Positive if both names recur in the club, or one recurs with the same pars. */
function scoreReading(reading: [Half, Half], halves: readonly Half[]): number {
  const recurrences = reading.map((half) =>
    halves.filter((other) => other.course !== half.course && isSameName(other.name, half.name)),
  );
  const confirmedHalves = reading.filter((half, index) =>
    recurrences[index]?.some((other) => {
      const { equalCount, differentCount } = compareHoleValues(half.card.pars, other.card.pars);
      return equalCount >= MIN_EQUAL_PARS && differentCount === 0;
    }),
  );
  const bothRecur = recurrences.every((others) => others.length > 0);
  return sumValues((bothRecur ? reading : confirmedHalves).map(({ name }) => name.text.length));
}

function createNine(halves: readonly Half[], { course, name }: Half): Course {
  const pars = halves.reduce<Card['pars']>(
    (joined, { card }) => (hasConflict(joined, card.pars) ? joined : fillGaps(joined, card.pars)),
    [],
  );
  const consistentHalves = halves.filter(({ card }) => !hasConflict(pars, card.pars));
  const [indexed] = findBest(
    consistentHalves,
    ({ card }) => countKnown(card.strokeIndexes) + Number(card.strokeIndexes.includes(1)) / 2,
  );
  return {
    keys: halves.flatMap((half) => half.course.keys.map((key) => `${key}:nine:${name.key}`)),
    listings: [],
    name,
    lat: course.lat,
    lng: course.lng,
    card: createCard(9, pars, indexed?.card.strokeIndexes ?? []),
    teeSets: [],
    lines: [],
    shapes: [],
    sourceCodes: course.sourceCodes,
  };
}

/** An editor's cards of the nines outrank an imported card of the pair. */
function reconcileWithNines(course: Course, nines: [Course, Course], notes: Note[]): Card {
  const pars = nines.flatMap(({ card }) => fillGaps(card.pars, Array<null>(9).fill(null)));
  const hasEditorNine =
    nines.some(({ teeSets }) => teeSets.length > 0) && course.teeSets.length === 0;
  if (!hasEditorNine || !hasConflict(course.card.pars, pars))
    return { ...course.card, holeCount: 18 };
  for (const listing of course.listings)
    notes.push(createNote('Card set aside: it contradicts a better one', listing));
  return createCard(18, pars, []);
}

/** Adds the nines behind "Red White", "White Blue" and "Blue Red", and links each pair to them. */
export function linkNines(courses: Course[], notes: Note[]): Course[] {
  if (courses.length < 2) return courses;
  const readingsByCourse = courses.map((course) => listReadings(course, courses));
  const nines = courses.filter(({ card }) => card.holeCount === 9);
  const possibleHalves = [
    ...readingsByCourse.flat(2),
    ...nines.flatMap((course) =>
      course.name ? { course, name: course.name, card: course.card } : [],
    ),
  ];
  const pairs = readingsByCourse.flatMap((readings) =>
    findBest(readings, (reading) => scoreReading(reading, possibleHalves))
      .filter((reading) => scoreReading(reading, possibleHalves) > 0)
      .slice(0, 1),
  );

  function findOrCreateNine(half: Half): Course {
    const hasSameName = ({ name }: { name: Name | null }) => name && isSameName(name, half.name);
    const nine = nines.find(hasSameName) ?? createNine(pairs.flat().filter(hasSameName), half);
    nines.push(nine);
    return nine;
  }

  const linkedCourses = courses.map((course): Course => {
    const pair = pairs.find(([half]) => half.course === course);
    if (!pair) return course;
    const pairNines: [Course, Course] = [findOrCreateNine(pair[0]), findOrCreateNine(pair[1])];
    const name =
      course.teeSets.length > 0
        ? course.name
        : createName(pair.map((half) => half.name.text).join(' / '));
    return {
      ...course,
      name,
      nines: pairNines,
      card: reconcileWithNines(course, pairNines, notes),
    };
  });
  return [...new Set([...linkedCourses, ...nines])];
}
