import {
  type ClubTeeSheets,
  type CourseTeeSheet,
  getDefaultTeeTimeDate,
  getMatchingSlots,
  type TeeTimeFilter,
  type TeeTimeScope,
  type ZonedCoordinates,
} from '@marram/core';
import type { AppContext } from '../context';
import { listCourseSheets } from '../db/teeTimeSearch';

type SearchContext = Pick<AppContext, 'db' | 'getCurrentTime'>;

export async function searchTeeTimes(
  { db, getCurrentTime }: SearchContext,
  scope: TeeTimeScope,
  date: string,
  filter: TeeTimeFilter = {},
): Promise<CourseTeeSheet[]> {
  const sheets = await listCourseSheets(db, scope, date, filter);
  const nowMs = getCurrentTime().getTime();
  return sheets.map((sheet) => ({ ...sheet, slots: getMatchingSlots(sheet, filter, nowMs) }));
}

export async function getClubTeeTimes(
  context: SearchContext,
  club: ZonedCoordinates & { id: string; hasFeed: boolean },
  date = getDefaultTeeTimeDate(club, context.getCurrentTime().getTime()),
): Promise<ClubTeeSheets> {
  const courses = club.hasFeed ? await searchTeeTimes(context, { clubId: club.id }, date) : [];
  return { date, courses };
}
