import {
  type FeedSlot,
  getInstantInZone,
  getMatchingRates,
  type TeeTimeRate,
  type TeeTimeSlot,
} from '@marram/core';
import type { SheetCourse } from '../../db/teeSheets';
import { InvalidInputError } from '../../errors';

interface SlotContext {
  course: SheetCourse;
  date: string;
  currency: string;
  now: Date;
}

export function describeSkippedTime(date: string, time: string, timeZone: string): string {
  return `${time} does not exist on ${date} in ${timeZone}, because the clocks go forward`;
}

export function hasPrices(slots: readonly { rates: TeeTimeRate[] }[]): boolean {
  return slots.some(({ rates }) =>
    rates.some((rate) => rate.priceCents !== null || rate.cartCents !== null),
  );
}

/** Leaves out the slots that no party can book. `fieldName` names the array in error messages. */
export function toTeeTimeSlots(
  feedSlots: FeedSlot[],
  fieldName: string,
  { course, date, currency, now }: SlotContext,
): TeeTimeSlot[] {
  const updatedAt = now.toISOString();
  const ids = new Set<string>();
  const slots = feedSlots.map((feedSlot, index) => {
    const { id, time, openSpots, minPlayers, startHole, rates, bookingUrl } = feedSlot;
    if (ids.has(id)) {
      throw new InvalidInputError(`${fieldName}.${index}.id: An earlier slot has the id "${id}"`);
    }
    ids.add(id);
    const startsAt = getInstantInZone(date, time, course.timeZone)?.toISOString();
    if (startsAt === undefined) {
      const reason = describeSkippedTime(date, time, course.timeZone);
      throw new InvalidInputError(`${fieldName}.${index}.time: ${reason}`);
    }
    const priceCents = getMatchingRates({ rates, currency }, {})[0]?.priceCents ?? null;
    return {
      id,
      courseId: course.id,
      startsAt,
      time,
      openSpots,
      minPlayers,
      startHole,
      priceCents,
      currency,
      rates,
      bookingUrl,
      updatedAt,
    };
  });
  return slots.filter((slot) => slot.openSpots >= slot.minPlayers);
}

function isSameSlot(first: TeeTimeSlot, second: TeeTimeSlot): boolean {
  return (
    first.openSpots === second.openSpots &&
    first.priceCents === second.priceCents &&
    first.startsAt === second.startsAt &&
    first.minPlayers === second.minPlayers &&
    first.startHole === second.startHole &&
    first.currency === second.currency &&
    first.bookingUrl === second.bookingUrl &&
    JSON.stringify(first.rates) === JSON.stringify(second.rates)
  );
}

/** `slots` is nextSlots, except that an unchanged slot keeps its updatedAt. */
export function diffSlots(previousSlots: TeeTimeSlot[], nextSlots: TeeTimeSlot[]) {
  const unmatchedSlotsById = new Map(previousSlots.map((slot) => [slot.id, slot]));
  const upsertedIds: string[] = [];
  const slots = nextSlots.map((slot) => {
    const previousSlot = unmatchedSlotsById.get(slot.id);
    unmatchedSlotsById.delete(slot.id);
    if (previousSlot && isSameSlot(previousSlot, slot)) return previousSlot;
    upsertedIds.push(slot.id);
    return slot;
  });
  return { slots, changedIds: [...upsertedIds, ...unmatchedSlotsById.keys()] };
}
