import type { Gender } from '../catalogue';
import type { ClubCourse } from './clubs';

export interface CourseTotals {
  par: number | null;
  lengthRangeYards: { min: number; max: number } | null;
  /** From the longest rated tee. */
  difficulty: { rating: number; slope: number | null } | null;
}

/** Uses the tees for `gender`, or the other gender's if the course lists none. */
export function getCourseTotals(
  course: Pick<ClubCourse, 'par' | 'lengthYards' | 'tees'>,
  gender: Gender,
): CourseTotals {
  const matchingTees = course.tees.filter((tee) => tee.gender === gender);
  const tees = matchingTees.length > 0 ? matchingTees : course.tees;
  const teeLengths = tees.flatMap((tee) => tee.lengthYards ?? []);
  const lengths = teeLengths.length > 0 ? teeLengths : [course.lengthYards ?? []].flat();
  const [difficulty = null] = tees.flatMap(({ rating, slope }) =>
    rating === null ? [] : { rating, slope },
  );

  return {
    par: tees[0]?.par ?? course.par,
    lengthRangeYards:
      lengths.length > 0 ? { min: Math.min(...lengths), max: Math.max(...lengths) } : null,
    difficulty,
  };
}
