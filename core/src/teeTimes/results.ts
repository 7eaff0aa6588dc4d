import { type Coordinates, getDistanceKm } from '../geo';
import { comparePrices, getMatchingSlots, getSheetFreshness, type TeeTimeFilter } from './matching';
import type { CourseTeeSheet, TeeSheet, TeeTimeSlot } from './schemas';

export type TeeTimeSort = 'distance' | 'time' | 'price';

export type NoTeeTimesReason =
  'closed' | 'not_released' | 'sold_out' | 'expired' | 'ended' | 'no_match';

export interface TeeTimeResult {
  /** The unfiltered sheet. */
  course: CourseTeeSheet;
  /** The slots that match the filter. */
  slots: TeeTimeSlot[];
  distanceKm: number;
  isUnconfirmed: boolean;
}

export function isSheetUnconfirmed(
  { checkedAt }: Pick<TeeSheet, 'checkedAt'>,
  nowMs: number,
): boolean {
  return checkedAt !== null && getSheetFreshness(checkedAt, nowMs) !== 'confirmed';
}

/** Why an unfiltered sheet has no matching slot. */
export function getNoTeeTimesReason(sheet: TeeSheet, nowMs: number): NoTeeTimesReason {
  if (sheet.checkedAt && getSheetFreshness(sheet.checkedAt, nowMs) === 'expired') return 'expired';
  if (sheet.status !== 'open') return sheet.status;
  if (sheet.isSoldOut) return 'sold_out';
  return getMatchingSlots(sheet, {}, nowMs).length > 0 ? 'no_match' : 'ended';
}

function getLowestPrice({ slots }: TeeTimeResult): number | null {
  return slots.map((slot) => slot.priceCents).sort(comparePrices)[0] ?? null;
}

function getFirstStartMs({ slots: [slot] }: TeeTimeResult): number {
  return slot ? Date.parse(slot.startsAt) : Number.MAX_SAFE_INTEGER;
}

type ResultComparator = (first: TeeTimeResult, second: TeeTimeResult) => number;

/** Amounts in different currencies do not compare, so it groups by currency, nearest first. */
function createPriceComparator(nearestFirst: TeeTimeResult[]): ResultComparator {
  const currencies = nearestFirst.map(({ slots }) => slots[0]?.currency);
  const getGroupIndex = (result: TeeTimeResult) =>
    getLowestPrice(result) === null
      ? currencies.length
      : currencies.indexOf(result.slots[0]?.currency);
  return (first, second) =>
    getGroupIndex(first) - getGroupIndex(second) ||
    comparePrices(getLowestPrice(first), getLowestPrice(second));
}

/** A result for every course. Unconfirmed courses sort last, and distance breaks ties. */
export function getTeeTimeResults(
  courses: readonly CourseTeeSheet[],
  { origin, filter, sort }: { origin: Coordinates; filter: TeeTimeFilter; sort: TeeTimeSort },
  nowMs: number,
): TeeTimeResult[] {
  const results = courses
    .map((course) => ({
      course,
      slots: getMatchingSlots(course, filter, nowMs),
      distanceKm: getDistanceKm(origin, course),
      isUnconfirmed: isSheetUnconfirmed(course, nowMs),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const comparators: Record<TeeTimeSort, ResultComparator> = {
    distance: () => 0,
    time: (first, second) => getFirstStartMs(first) - getFirstStartMs(second),
    price: createPriceComparator(results),
  };
  return results.sort(
    (first, second) =>
      Number(first.isUnconfirmed) - Number(second.isUnconfirmed) ||
      comparators[sort](first, second) ||
      first.distanceKm - second.distanceKm,
  );
}
