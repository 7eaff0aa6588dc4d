import type { ClubCourse, ClubDetail } from '@marram/core';
import type { AppContext } from '../context';
import { type ClubDetailRow, findClubDetail } from '../db/clubDetail';
import { NotFoundError } from '../errors';
import { toGolferPhotos } from './clubPhotos';
import { getClubTeeTimes } from './teeTimes';

const UNRANKED = Number.MAX_SAFE_INTEGER;
const FULL_HOLE_COUNT = 18;

// Sorts "No. 2" before "No. 10".
const nameCollator = new Intl.Collator('en', { numeric: true });

export function createClubNotFoundError(): NotFoundError {
  return new NotFoundError('That club is no longer listed.');
}

function isShortCourse({ holes }: ClubCourse): boolean {
  return holes !== null && holes < FULL_HOLE_COUNT;
}

/** Ranked courses first and short courses last, otherwise by name. */
function sortCourses({ courses, ranks }: ClubDetailRow): ClubCourse[] {
  const getBestRank = ({ id }: ClubCourse) =>
    Math.min(UNRANKED, ...ranks.filter(({ courseId }) => courseId === id).map(({ rank }) => rank));
  return courses.toSorted(
    (first, second) =>
      getBestRank(first) - getBestRank(second) ||
      Number(isShortCourse(first)) - Number(isShortCourse(second)) ||
      nameCollator.compare(first.name, second.name),
  );
}

/** Everything on the first screen of a club's page: one query, and a second if it has a feed. */
export async function getClubDetail(
  context: AppContext,
  userId: string,
  clubId: string,
  date?: string,
): Promise<ClubDetail> {
  const row = await findClubDetail(
    context.db.withGenericPlans,
    userId,
    clubId,
    context.getCurrentTime(),
  );
  if (!row) throw createClubNotFoundError();

  const { hasFeed, ...club } = row;
  return {
    ...club,
    courses: sortCourses(row),
    golferPhotos: toGolferPhotos(context.settings, row.golferPhotos),
    teeTimes: await getClubTeeTimes(context, row, date),
  };
}
