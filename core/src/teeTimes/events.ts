import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../common';
import { formatNearParameter } from '../geo';
import { compareSlots, getSheetFreshness } from './matching';
import {
  slotIdSchema,
  type TeeSheet,
  teeSheetStatusSchema,
  type TeeTimeScope,
  teeTimeSlotSchema,
} from './schemas';

export const TEE_SHEET_CHANNEL_PREFIX = 'teetimes';
export const NEW_FEEDS_CHANNEL_PREFIX = 'newfeeds';

export function getTeeSheetChannel(courseId: string, date: string): string {
  return `${TEE_SHEET_CHANNEL_PREFIX}:${courseId}:${date}`;
}

/** Carries a "feed_started" event when a course in `scope` gets its first sheet. */
export function getNewFeedsChannel(scope: TeeTimeScope): string {
  if ('clubId' in scope) return `${NEW_FEEDS_CHANNEL_PREFIX}:${scope.clubId}`;
  if ('courseId' in scope) return `${NEW_FEEDS_CHANNEL_PREFIX}:${scope.courseId}`;
  const center = formatNearParameter(scope.near).replace(',', ':');
  return `${NEW_FEEDS_CHANNEL_PREFIX}:${center}:${scope.radiusKm}`;
}

const sheetEventSchema = z.object({ courseId: idSchema, date: dateSchema, version: z.int() });

/**
 * A frame holds every slot that changed after `baseVersion`, up to `version`, and ends with one
 * "sheet_checked" event.
 */
export const teeSheetEventSchema = z.discriminatedUnion('type', [
  sheetEventSchema.extend({ type: z.literal('slot_upsert'), slot: teeTimeSlotSchema }),
  sheetEventSchema.extend({ type: z.literal('slot_remove'), slotId: slotIdSchema }),
  sheetEventSchema.extend({
    type: z.literal('sheet_checked'),
    baseVersion: z.int(),
    status: teeSheetStatusSchema,
    isSoldOut: z.boolean(),
    checkedAt: timestampSchema,
  }),
]);
export type TeeSheetEvent = z.infer<typeof teeSheetEventSchema>;

/** The sheet after one frame, in whatever order frames arrive. Null when it must be reloaded. */
export function applyTeeSheetFrame<Sheet extends TeeSheet>(
  sheet: Sheet,
  frame: readonly TeeSheetEvent[],
): Sheet | null {
  const summary = frame.find((event) => event.type === 'sheet_checked');
  if (!summary || summary.baseVersion > sheet.version) return null;
  const { version, status, isSoldOut, checkedAt } = summary;
  if (version < sheet.version) return sheet;
  // GET /teetimes withheld the slots of an expired sheet, and a frame has only the changed ones.
  if (sheet.checkedAt && getSheetFreshness(sheet.checkedAt, Date.parse(checkedAt)) === 'expired') {
    return null;
  }
  if (version === sheet.version) {
    return checkedAt > (sheet.checkedAt ?? '') ? { ...sheet, checkedAt } : sheet;
  }

  const slotsById = new Map(sheet.slots.map((slot) => [slot.id, slot]));
  for (const event of frame) {
    if (event.type === 'slot_upsert') slotsById.set(event.slot.id, event.slot);
    if (event.type === 'slot_remove') slotsById.delete(event.slotId);
  }
  const slots = [...slotsById.values()].sort(compareSlots);
  return { ...sheet, version, status, isSoldOut, checkedAt, slots };
}
