import type { ClubNotice, FeedDay, FeedDayPatch, FeedNotice, FeedReceipt } from '@marram/core';
import type { AppContext } from '../../context';
import { CsvError } from '../../csv';
import { replaceFeedNotices } from '../../db/clubNotices';
import { lockSheetCourse } from '../../db/teeSheets';
import { InvalidInputError, NotFoundError } from '../../errors';
import { parseSheetCsv } from './csvSheet';
import { SheetWriter } from './sheetWriter';

type FeedContext = Pick<AppContext, 'db' | 'getCurrentTime'>;

interface CourseTarget {
  /** The club that the feed key belongs to. */
  clubId: string;
  courseId: string;
}

interface DayTarget extends CourseTarget {
  date: string;
}

function runWithSheetWriter<Result>(
  { db, getCurrentTime }: FeedContext,
  { clubId, courseId }: CourseTarget,
  callback: (writer: SheetWriter) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async (transaction) => {
    const course = await lockSheetCourse(transaction, clubId, courseId);
    if (!course) throw new NotFoundError('This club has no such course. See GET /feeds/courses.');
    // The clock is read under the lock, so that checkedAt increases with the version.
    return callback(new SheetWriter(transaction, course, getCurrentTime()));
  });
}

export function replaceDay(context: FeedContext, target: DayTarget, day: FeedDay) {
  return runWithSheetWriter(context, target, (writer) => writer.replaceDay(target.date, day));
}

export function patchDay(context: FeedContext, target: DayTarget, patch: FeedDayPatch) {
  return runWithSheetWriter(context, target, (writer) => writer.patchDay(target.date, patch));
}

export async function replaceDaysFromCsv(context: FeedContext, target: CourseTarget, text: string) {
  try {
    return await runWithSheetWriter(context, target, async (writer) => {
      const generatedAt = writer.now.toISOString();
      const receipts: FeedReceipt[] = [];
      for (const [date, day] of parseSheetCsv(text, writer.course, writer.lastDate)) {
        receipts.push(await writer.replaceDay(date, { ...day, generatedAt }));
      }
      return receipts;
    });
  } catch (error) {
    throw error instanceof CsvError ? new InvalidInputError(error.message) : error;
  }
}

export function replaceNotices(
  { db }: FeedContext,
  clubId: string,
  notices: FeedNotice[],
): Promise<ClubNotice[]> {
  return db.runTransaction((transaction) => replaceFeedNotices(transaction, clubId, notices));
}
