import { type CourseLayout, HOLES_PER_NINE, type LayoutTee, sumHoleValues } from '../scorecards';
import {
  type HolesPlayed,
  type Round,
  type RoundCard,
  roundCardSchema,
  type RoundInput,
} from './rounds';

export function getFirstHoleNumber(holesPlayed: HolesPlayed): number {
  return holesPlayed === 'back' ? HOLES_PER_NINE + 1 : 1;
}

function buildWholeCard(
  layout: CourseLayout,
  tee: LayoutTee | null,
  statedHoleCount: number | null,
): RoundCard {
  const { holes, par } = tee ?? layout;
  const holeCount = holes.length || statedHoleCount;
  const playedHoles = Array.from({ length: holeCount ?? 0 }, (_, index) => holes[index]);
  // A rating and a par cannot be applied while the number of holes that they cover is unknown.
  const hasHoles = holes.length > 0;
  return {
    teeName: tee?.name ?? null,
    holeCount,
    rating: hasHoles && tee ? tee.rating : null,
    slope: hasHoles && tee ? tee.slope : null,
    par: hasHoles ? par : null,
    pars: playedHoles.map((hole) => hole?.par ?? null),
    strokeIndexes: playedHoles.map((hole) => hole?.strokeIndex ?? null),
  };
}

/** `holeCount` is the golfer's own count, for a course where it is unknown. */
export function buildRoundCard(
  layout: CourseLayout,
  tee: LayoutTee | null,
  { holesPlayed, holeCount }: { holesPlayed: HolesPlayed; holeCount: number | null },
): RoundCard {
  const card = buildWholeCard(layout, tee, holeCount);
  if (holesPlayed === 'all') return card;

  const startIndex = getFirstHoleNumber(holesPlayed) - 1;
  const pars = card.pars.slice(startIndex, startIndex + HOLES_PER_NINE);
  return {
    ...card,
    ...tee?.[holesPlayed],
    holeCount: HOLES_PER_NINE,
    par: sumHoleValues(pars) ?? (card.par && Math.round(card.par / 2)),
    pars,
    strokeIndexes: card.strokeIndexes.slice(startIndex, startIndex + HOLES_PER_NINE),
  };
}

/** A round whose tee set was deleted keeps its own card through an edit of the same holes. */
export function findRetainedCard(
  round: Round,
  input: Pick<RoundInput, 'courseId' | 'secondCourseId' | 'teeSetId' | 'holesPlayed'>,
): RoundCard | undefined {
  const hasDeletedTeeSet = round.teeSetId === null && round.teeName !== null;
  const hasSameHoles =
    input.teeSetId === null &&
    input.courseId === round.courseId &&
    input.secondCourseId === round.secondCourseId &&
    input.holesPlayed === round.holesPlayed;
  return hasDeletedTeeSet && hasSameHoles ? roundCardSchema.parse(round) : undefined;
}
