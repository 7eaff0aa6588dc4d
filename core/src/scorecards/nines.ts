import { HOLES_PER_NINE, rankStrokeIndexes, sumHoleValues } from './holeValues';
import { buildCourseLayout, type CourseLayout, type LayoutHole, type LayoutTee } from './layout';
import type { CourseCard, Scorecard } from './schemas';

/** A course, or with `secondCourseId` two nines. The two ids are equal for a nine played twice. */
export interface CourseSelection {
  courseId: string;
  secondCourseId: string | null;
}

function listCards(scorecard: Scorecard): CourseCard[] {
  return [scorecard, ...scorecard.relatedCards];
}

export function findCourseCard(scorecard: Scorecard, courseId: string | null) {
  return listCards(scorecard).find(({ course }) => course.id === courseId);
}

function isNine(card: CourseCard): boolean {
  const layout = buildCourseLayout(card);
  const teesOrLayout = layout.tees.length > 0 ? layout.tees : [layout];
  return teesOrLayout.every(({ holes }) => holes.length === HOLES_PER_NINE);
}

/** The nines that can be combined into an 18, by name. */
export function listNines(scorecard: Scorecard): CourseCard[] {
  return listCards(scorecard)
    .filter(isNine)
    .sort((a, b) => a.course.name.localeCompare(b.course.name));
}

/** The first nine takes the odd stroke indexes and the second the even ones. */
function combineHoles(firstHoles: LayoutHole[], secondHoles: LayoutHole[]): LayoutHole[] {
  return [firstHoles, secondHoles].flatMap((holes, nineIndex) => {
    const ranks = rankStrokeIndexes(holes.map((hole) => hole.strokeIndex));
    return holes.map((hole, index) => {
      const rank = ranks[index] ?? null;
      return {
        ...hole,
        number: hole.number + nineIndex * HOLES_PER_NINE,
        strokeIndex: rank && rank * 2 - 1 + nineIndex,
      };
    });
  });
}

function combineTees(first: LayoutTee, second: LayoutTee): LayoutTee {
  const ratingSum = sumHoleValues([first.rating, second.rating]);
  const slopeSum = sumHoleValues([first.slope, second.slope]);
  return {
    ...first,
    rating: ratingSum && Math.round(ratingSum * 100) / 100,
    slope: slopeSum && Math.round(slopeSum / 2),
    par: sumHoleValues([first.par, second.par]),
    holes: combineHoles(first.holes, second.holes),
    front: { rating: first.rating, slope: first.slope },
    back: { rating: second.rating, slope: second.slope },
    teeSets: [...new Set([...first.teeSets, ...second.teeSets])],
  };
}

export function isOwnTee(tee: LayoutTee): boolean {
  return tee.teeSets.some((teeSet) => teeSet.isOwn);
}

function findMatchingTee(tee: LayoutTee, candidates: LayoutTee[]): LayoutTee | undefined {
  const matches = candidates.filter(
    ({ name, gender }) => gender === tee.gender && name.toLowerCase() === tee.name.toLowerCase(),
  );
  return matches.find((match) => isOwnTee(match) === isOwnTee(tee)) ?? matches[0];
}

function combineNines(firstCard: CourseCard, secondCard: CourseCard): CourseLayout {
  const first = buildCourseLayout(firstCard);
  const second = buildCourseLayout(secondCard);
  return {
    cards: [...new Set([firstCard, secondCard])],
    lengthYards: sumHoleValues([first.lengthYards, second.lengthYards]),
    par: sumHoleValues([first.par, second.par]),
    holes: combineHoles(first.holes, second.holes),
    tees: first.tees.flatMap((tee) => {
      const secondTee = findMatchingTee(tee, second.tees);
      return secondTee ? combineTees(tee, secondTee) : [];
    }),
  };
}

/** Indexes that come with other pars belong to another tee or to an outdated card. */
function applyPublishedIndexes(tee: LayoutTee, publishedHoles: LayoutHole[]): LayoutTee {
  const holes = tee.holes.flatMap((hole, index) => {
    const { par, strokeIndex } = publishedHoles[index] ?? {};
    return strokeIndex && par === hole.par ? { ...hole, strokeIndex } : [];
  });
  return holes.length === tee.holes.length ? { ...tee, holes } : tee;
}

/** Prefers the club's own card for two nines, as far as that card is known. */
function applyPublishedCard(combined: CourseLayout, card: CourseCard): CourseLayout {
  const holesWithLines = card.holes.map((hole, index) => ({
    ...hole,
    line: hole.line ?? combined.holes[index]?.line ?? null,
  }));
  const published = buildCourseLayout({ ...card, holes: holesWithLines });
  const unpublishedTees = combined.tees
    .filter((tee) => !findMatchingTee(tee, published.tees))
    // Indexes that name no gender are the men's.
    .map((tee) => (tee.gender === 'men' ? applyPublishedIndexes(tee, published.holes) : tee));
  const hasMoreDetail =
    published.tees.length > 0 || (combined.tees.length === 0 && card.holes.length > 0);
  return {
    ...(hasMoreDetail ? published : combined),
    tees: [...published.tees, ...unpublishedTees],
  };
}

function buildTwoNineLayout(
  scorecard: Scorecard,
  firstNineId: string | null,
  secondNineId: string | null,
): CourseLayout | null {
  const nines = listNines(scorecard);
  const firstCard = nines.find(({ course }) => course.id === firstNineId);
  const secondCard = nines.find(({ course }) => course.id === secondNineId);
  if (!firstCard || !secondCard) return null;

  const combined = combineNines(firstCard, secondCard);
  const publishedCard = listCards(scorecard).find(
    ({ course }) => course.firstNineId === firstNineId && course.secondNineId === secondNineId,
  );
  return publishedCard ? applyPublishedCard(combined, publishedCard) : combined;
}

/** Null when the selection is neither a course of `scorecard` nor two of its nines. */
export function buildSelectedLayout(
  scorecard: Scorecard,
  { courseId, secondCourseId }: CourseSelection,
): CourseLayout | null {
  if (secondCourseId !== null) return buildTwoNineLayout(scorecard, courseId, secondCourseId);
  const card = findCourseCard(scorecard, courseId);
  if (!card) return null;
  const { firstNineId, secondNineId } = card.course;
  return buildTwoNineLayout(scorecard, firstNineId, secondNineId) ?? buildCourseLayout(card);
}
