import {
  type ClubTeeSheets,
  getDefaultTeeTimeDate,
  getMatchingSlots,
  type TeeTimeFilter,
  type TeeTimeScope,
  type TeeTimesResponse,
  type ZonedCoordinates,
} from '@marram/core';
import type { AppContext } from '../context';
import { listCourseSheets } from '../db/teeTimeSearch';

type SearchContext = Pick<AppContext, 'db' | 'getCurrentTime'>;

/** Resolves to a serialized TeeTimesResponse: parsing the slots costs more than finding them. */
export async function searchTeeTimes(
  { db, getCurrentTime }: SearchContext,
  scope: TeeTimeScope,
  date: string,
  filter: TeeTimeFilter = {},
): Promise<string> {
  const now = getCurrentTime();
  const rows = await listCourseSheets(db.withGenericPlans, scope, { ...filter, date, now });
  const json = `{"courses":[${rows.map((row) => row.json).join()}]}`;
  if (filter.holes === undefined) return json;

  // The holes filter reads each slot's rates, and can change its priceCents.
  const { courses } = JSON.parse(json) as TeeTimesResponse;
  for (const course of courses) course.slots = getMatchingSlots(course, filter, now.getTime());
  return JSON.stringify({ courses });
}

export async function getClubTeeTimes(
  context: SearchContext,
  club: ZonedCoordinates & { id: string; hasFeed: boolean },
  date = getDefaultTeeTimeDate(club, context.getCurrentTime().getTime()),
): Promise<ClubTeeSheets> {
  if (!club.hasFeed) return { date, courses: [] };
  const json = await searchTeeTimes(context, { clubId: club.id }, date);
  return { date, ...(JSON.parse(json) as TeeTimesResponse) };
}
