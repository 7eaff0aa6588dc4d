import type { Database } from '@marram/backend/db/database';
import { replaceDay } from '@marram/backend/services/feed/index';
import { feedDaySchema, type FeedSlotInput, type TeeSheetStatus } from '@marram/core';
import sql from 'sql-template-tag';

interface SheetOptions {
  now?: Date;
  currency?: string;
  status?: TeeSheetStatus;
}

/** Stores a day as the feed route does, without a key or a request. */
export async function insertTeeSheet(
  db: Database,
  courseId: string,
  date: string,
  slots: FeedSlotInput[],
  { now = new Date(), currency = 'USD', status }: SheetOptions = {},
) {
  const { clubId } = await db.queryRow<{ clubId: string }>(
    sql`SELECT club_id FROM courses WHERE id = ${courseId}`,
  );
  const day = feedDaySchema.parse({ generatedAt: now.toISOString(), currency, status, slots });
  return replaceDay({ db, getCurrentTime: () => now }, { clubId, courseId, date }, day);
}
