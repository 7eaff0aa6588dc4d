import {
  addDaysToDate,
  compareSlots,
  type FeedDay,
  type FeedDayPatch,
  type FeedReceipt,
  getCountryCurrency,
  getDateInZone,
  MAX_SLOTS_PER_DAY,
  NO_CURRENCY,
} from '@marram/core';
import type { Queryable } from '../../db/database';
import { findSheet, type SheetCourse, type StoredSheet, upsertSheet } from '../../db/teeSheets';
import { ConflictError, InvalidInputError } from '../../errors';
import { diffSlots, hasPrices, toTeeTimeSlots } from './slots';

const MAX_DAYS_AHEAD = 400;
const MAX_CLOCK_SKEW_MINUTES = 5;
// A server that reads a sheet more versions than this after a notification makes clients reload.
const RETAINED_VERSION_COUNT = 8;

type SheetContent = Pick<StoredSheet, 'status' | 'currency' | 'generatedAt' | 'slots'>;

/** Writes one course's sheets, inside a transaction that holds the course's lock. */
export class SheetWriter {
  constructor(
    private readonly transaction: Queryable,
    readonly course: SheetCourse,
    readonly now: Date,
  ) {}

  /** The last date that a sheet can have. */
  get lastDate(): string {
    return addDaysToDate(getDateInZone(this.now.getTime(), this.course.timeZone), MAX_DAYS_AHEAD);
  }

  async replaceDay(date: string, day: FeedDay): Promise<FeedReceipt> {
    const { course, now } = this;
    const { status, generatedAt } = day;
    const currency = day.currency ?? getCountryCurrency(course.country) ?? NO_CURRENCY;
    const slots = toTeeTimeSlots(day.slots ?? [], 'slots', { course, date, currency, now });
    const previous = await findSheet(this.transaction, { courseId: course.id, date });
    return this.storeSheet(date, previous, { status, currency, generatedAt, slots });
  }

  async patchDay(date: string, patch: FeedDayPatch): Promise<FeedReceipt> {
    const { course, now } = this;
    const previous = await findSheet(this.transaction, { courseId: course.id, date });
    if (!previous) {
      throw new ConflictError(`Send the whole of ${date} with PUT first.`, 'day_not_sent');
    }
    const currency = patch.currency ?? previous.currency;
    const upsertedSlots = toTeeTimeSlots(patch.upsert, 'upsert', { course, date, currency, now });

    const upsertedIds = new Set(patch.upsert.map((slot) => slot.id));
    const conflictIndex = patch.remove.findIndex((id) => upsertedIds.has(id));
    if (conflictIndex >= 0) {
      throw new InvalidInputError(`remove.${conflictIndex}: This id is also in upsert`);
    }
    const replacedIds = new Set([...upsertedIds, ...patch.remove]);
    const keptSlots = previous.slots.filter((slot) => !replacedIds.has(slot.id));
    if (currency !== previous.currency && hasPrices(keptSlots)) {
      throw new InvalidInputError(`currency: The other slots are priced in ${previous.currency}`);
    }

    return this.storeSheet(date, previous, {
      status: previous.status,
      currency,
      generatedAt: patch.generatedAt,
      slots: [...keptSlots.map((slot) => ({ ...slot, currency })), ...upsertedSlots],
    });
  }

  private validateSheet(date: string, previous: StoredSheet | null, content: SheetContent): void {
    const generatedAtMs = Date.parse(content.generatedAt);
    if (generatedAtMs > this.now.getTime() + MAX_CLOCK_SKEW_MINUTES * 60_000) {
      throw new InvalidInputError(
        `generatedAt: More than ${MAX_CLOCK_SKEW_MINUTES} minutes ahead of ${this.now.toISOString()}`,
      );
    }
    if (date > this.lastDate) {
      throw new InvalidInputError(`date: More than ${MAX_DAYS_AHEAD} days ahead`);
    }
    if (content.slots.length > MAX_SLOTS_PER_DAY) {
      throw new InvalidInputError(`A day holds at most ${MAX_SLOTS_PER_DAY} open slots.`);
    }
    if (content.currency === NO_CURRENCY && hasPrices(content.slots)) {
      throw new InvalidInputError('currency: Required when a slot has a price');
    }
    if (previous && generatedAtMs < Date.parse(previous.generatedAt)) {
      throw new ConflictError(
        `A newer batch for ${date}, generated at ${previous.generatedAt}, is already stored.`,
        'stale_batch',
      );
    }
  }

  private async storeSheet(
    date: string,
    previous: StoredSheet | null,
    content: SheetContent,
  ): Promise<FeedReceipt> {
    this.validateSheet(date, previous, content);
    const { status, currency } = content;
    const openSlots = status === 'open' ? content.slots.toSorted(compareSlots) : [];
    const { slots, changedIds } = diffSlots(previous?.slots ?? [], openSlots);

    const hasChanged = status !== previous?.status || changedIds.length > 0;
    const baseVersion = previous?.version ?? 0;
    const version = hasChanged ? baseVersion + 1 : baseVersion;
    const history = previous?.changedSlotIds ?? [];
    const changedSlotIds = hasChanged
      ? [changedIds, ...history].slice(0, RETAINED_VERSION_COUNT)
      : history;
    const generatedAt = new Date(content.generatedAt).toISOString();
    const checkedAt = this.now.toISOString();

    const { id: courseId, clubId, lat, lng, hasFeed } = this.course;
    await upsertSheet(
      this.transaction,
      { status, currency, version, generatedAt, checkedAt, slots, changedSlotIds },
      { courseId, clubId, lat, lng, date, baseVersion, isNewFeed: !hasFeed },
    );
    this.course.hasFeed = true;
    return {
      date,
      status,
      version,
      checkedAt,
      openSlotCount: slots.length,
      changedSlotCount: changedIds.length,
    };
  }
}
