import { findBest, groupBy, sumValues } from '../collections';
import { type Card, createNote, type Note } from '../model';
import { createName, isSameName, type Name } from '../names/compare';
import { compareHoleValues, countKnown, fillGaps, hasConflict } from '../normalize/cards';
import type { Course } from './model';

const MIN_EQUAL_PARS = 6;

/** Half of a course's name and card, read as a nine's. */
interface Half {
  course: Course;
  name: Name;
  card: Card;
}

/** One way to divide an 18-hole course's name and card into two nines. */
type NineSplit = [Half, Half];

function createCard(holeCount: number, pars: Card['pars'], strokeIndexes: Card['pars']): Card {
  const par = countKnown(pars) === holeCount ? sumValues(pars) : undefined;
  return { holeCount, par, pars, strokeIndexes };
}

function getTokens({ name }: Course): string[] {
  const text = name?.text.replace(/^the | (golf )?(course|nines)$/gi, '') ?? '';
  return text.split(/ (?:&|and|to) |[ /-]+/i).filter(Boolean);
}

/** Omits a site that precedes three or more pairs: "Arlington Red White", "Arlington White Blue". */
function getPairTokens(course: Course, courses: readonly Course[]): string[] {
  let tokens = getTokens(course);
  let siblings = courses.map(getTokens);
  for (;;) {
    const [firstToken] = tokens;
    siblings = siblings
      .filter((other) => other.length > 2 && other[0] === firstToken)
      .map((other) => other.slice(1));
    if (siblings.length < 3) return tokens;
    tokens = tokens.slice(1);
  }
}

/** Every way to split "Coyote Run Eldorado" into two nines. */
function listSplits(course: Course, courses: readonly Course[]): NineSplit[] {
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

function findRecurrences(half: Half, halves: readonly Half[]): Half[] {
  return halves.filter(
    (other) => other.course !== half.course && isSameName(other.name, half.name),
  );
}

/** The splits whose names form a closed chain: Red White, White Blue, Blue Red. */
function findChainedSplits(splits: NineSplit[], nines: readonly Half[]): NineSplit[] {
  const halves = [...splits.flat(), ...nines];
  const chained = splits.filter((split) =>
    split.every((half) => findRecurrences(half, halves).length > 0),
  );
  return chained.length === splits.length ? chained : findChainedSplits(chained, nines);
}

/** The courses that are two nines, as shown by their names or by a half that recurs with its pars. */
function findPairs(courses: readonly Course[]): NineSplit[] {
  const splits = courses.flatMap((course) => listSplits(course, courses));
  const nines = courses.flatMap((course) =>
    course.name && course.card.holeCount === 9
      ? { course, name: course.name, card: course.card }
      : [],
  );
  const halves = [...splits.flat(), ...nines];
  const chainedSplits = findChainedSplits(splits, nines);
  const recursWithPars = (half: Half) =>
    findRecurrences(half, halves).some((other) => {
      const { equalCount, differentCount } = compareHoleValues(half.card.pars, other.card.pars);
      return equalCount >= MIN_EQUAL_PARS && differentCount === 0;
    });
  // The split that explains more of the name wins: "Fox Run" and "Elm" over "Fox" and "Run Elm".
  const getScore = (split: NineSplit) =>
    sumValues(
      split.map((half) =>
        chainedSplits.includes(split) || recursWithPars(half) ? half.name.text.length : 0,
      ),
    );

  const supportedSplits = splits.filter((split) => getScore(split) > 0);
  return [...groupBy(supportedSplits, ([half]) => half.course).values()].flatMap((group) =>
    findBest(group, getScore).slice(0, 1),
  );
}

function createNine(
  { course, name }: Half,
  halves: readonly Half[],
  cardlessNine?: Course,
): Course {
  const cards = halves.map(({ card }) => card);
  const isConsistent = cards.every((a) => cards.every((b) => !hasConflict(a.pars, b.pars)));
  const usableCards = isConsistent ? cards : [];
  const pars = usableCards.map((card) => card.pars).reduce(fillGaps, []);
  // A nine has odd indexes when it is played first, and even ones when second.
  const [indexed] = findBest(
    usableCards,
    ({ strokeIndexes }) => 2 * countKnown(strokeIndexes) + Number(strokeIndexes.includes(1)),
  );
  const halfKeys = halves.flatMap((half) => half.course.keys.map((key) => `${key}:${name.key}`));
  return {
    keys: [...halfKeys, ...(cardlessNine?.keys ?? [])],
    listings: cardlessNine?.listings ?? [],
    name,
    lat: course.lat,
    lng: course.lng,
    card: createCard(9, pars, indexed?.strokeIndexes ?? []),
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
  const pairs = findPairs(courses);
  const nines = courses.filter(({ card }) => card.holeCount === 9);
  const halves = pairs.flat();
  const findHalves = (name: Name | null) =>
    halves.filter((half) => name && isSameName(name, half.name));
  // A course that has a nine's name and no card is that nine.
  const cardlessNines = courses.filter(
    ({ name, card }) => !card.holeCount && findHalves(name).length > 0,
  );

  function findOrCreateNine(half: Half): Course {
    const hasSameName = ({ name }: Course) => name && isSameName(name, half.name);
    const nine =
      nines.find(hasSameName) ??
      createNine(half, findHalves(half.name), cardlessNines.find(hasSameName));
    nines.push(nine);
    return nine;
  }

  const linkedCourses = courses
    .filter((course) => !cardlessNines.includes(course))
    .map((course): Course => {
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
