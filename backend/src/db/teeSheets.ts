import {
  coordinatesSchema,
  type SlotReference,
  type TeeSheetStatus,
  type TeeTimeSlot,
  toMinuteOfDay,
} from '@marram/core';
import sql, { type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Queryable } from './database';

export interface SheetKey {
  courseId: string;
  date: string;
}

export interface StoredSheet {
  status: TeeSheetStatus;
  currency: string;
  version: number;
  generatedAt: string;
  checkedAt: string;
  slots: TeeTimeSlot[];
  /** Element n lists the slots that version - n changed. */
  changedSlotIds: string[][];
}

export interface SheetCourse {
  id: string;
  clubId: string;
  lat: number;
  lng: number;
  hasFeed: boolean;
  timeZone: string;
  country: string | null;
}

const sheetChangeSchema = coordinatesSchema.extend({
  courseId: z.string(),
  clubId: z.string(),
  date: z.string(),
  /** The version that the write replaced. */
  baseVersion: z.int(),
  isNewFeed: z.boolean(),
});
export type SheetChange = z.infer<typeof sheetChangeSchema>;

export const sheetChangedTopic = { name: 'tee_sheet_changed', schema: sheetChangeSchema };

export function findSheet(db: Queryable, { courseId, date }: SheetKey) {
  return db.queryOptionalRow<StoredSheet>(sql`
    SELECT status, currency, version, generated_at, checked_at, changed_slot_ids,
      array_to_json(slots) AS slots
    FROM tee_sheets
    WHERE course_id = ${courseId} AND date = ${date}`);
}

export async function findTeeTimeSlot(
  db: Queryable,
  reference: SlotReference,
): Promise<TeeTimeSlot | null> {
  const sheet = await findSheet(db, reference);
  return sheet?.slots.find((slot) => slot.id === reference.slotId) ?? null;
}

/**
 * Finds one of the club's courses, and serializes the writers of its sheets until the transaction
 * ends. An advisory lock also covers a date that has no row yet.
 */
export function lockSheetCourse(transaction: Queryable, clubId: string, courseId: string) {
  return transaction.queryOptionalRow<SheetCourse>(sql`
    SELECT course.id, course.club_id, course.lat, course.lng, course.has_feed,
      club.time_zone, club.country
    FROM courses course
    JOIN clubs club ON club.id = course.club_id,
    LATERAL pg_advisory_xact_lock(hashtextextended('tee_sheets:' || course.id, 0))
    WHERE course.id = ${courseId} AND course.club_id = ${clubId}`);
}

function toSlotColumns(slots: TeeTimeSlot[]): Sql {
  return sql`
    ARRAY(SELECT json_array_elements(${JSON.stringify(slots)})),
    ${slots.map((slot) => slot.startsAt)},
    ${slots.map((slot) => toMinuteOfDay(slot.time))},
    ${slots.map((slot) => slot.minPlayers)},
    ${slots.map((slot) => slot.openSpots)},
    ${slots.map((slot) => slot.priceCents)}`;
}

/** Stores the sheet and notifies every server of `change`, in one round trip. */
export async function upsertSheet(
  transaction: Queryable,
  sheet: StoredSheet,
  change: SheetChange,
): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO tee_sheets (
      course_id, date, status, currency, version, generated_at, checked_at, changed_slot_ids,
      slots, start_times, start_minutes, min_players, open_spots, lowest_prices
    ) VALUES (
      ${change.courseId}, ${change.date}, ${sheet.status}, ${sheet.currency}, ${sheet.version},
      ${sheet.generatedAt}, ${sheet.checkedAt}, ${JSON.stringify(sheet.changedSlotIds)},
      ${toSlotColumns(sheet.slots)}
    )
    ON CONFLICT (course_id, date) DO UPDATE SET
      status = excluded.status, currency = excluded.currency, version = excluded.version,
      generated_at = excluded.generated_at, checked_at = excluded.checked_at,
      changed_slot_ids = excluded.changed_slot_ids, slots = excluded.slots,
      start_times = excluded.start_times, start_minutes = excluded.start_minutes,
      min_players = excluded.min_players, open_spots = excluded.open_spots,
      lowest_prices = excluded.lowest_prices
    RETURNING pg_notify(${sheetChangedTopic.name}, ${JSON.stringify(change)})`);
}

/**
 * Deletes the sheets whose date has ended in their club's time zone. An uncommitted sheet locks its
 * course, which is left for the next run: update_has_feed would not see that sheet.
 */
export async function deletePastSheets(db: Queryable, now: Date): Promise<void> {
  await db.execute(sql`
    DELETE FROM tee_sheets WHERE (course_id, date) IN (
      SELECT sheet.course_id, sheet.date
      FROM tee_sheets sheet
      JOIN courses course ON course.id = sheet.course_id
      JOIN clubs club ON club.id = course.club_id
      WHERE sheet.date < (${now}::timestamptz AT TIME ZONE club.time_zone)::date
      FOR UPDATE OF course SKIP LOCKED
    )`);
}
