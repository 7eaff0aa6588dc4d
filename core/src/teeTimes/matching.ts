import type { TeeSheet, TeeTimeRate, TeeTimeSlot } from './schemas';

const DAY_MS = 86_400_000;
export const SHEET_CONFIRMED_MS = DAY_MS;
export const SHEET_EXPIRY_MS = 7 * DAY_MS;

export const UNKNOWN_RATE: TeeTimeRate = {
  holes: null,
  priceCents: null,
  cart: null,
  cartCents: null,
};

/** An omitted field matches everything. */
export interface TeeTimeFilter {
  /** HH:mm on the course's clock. Both ends are inclusive. */
  from?: string;
  to?: string;
  players?: number;
  holes?: 9 | 18;
  maxPriceCents?: number;
  /** The currency of maxPriceCents. A price in another currency does not meet the limit. */
  currency?: string;
}

export type SheetFreshness = 'confirmed' | 'unconfirmed' | 'expired';

export function getSheetFreshness(checkedAt: string, nowMs: number): SheetFreshness {
  const ageMs = nowMs - Date.parse(checkedAt);
  if (ageMs > SHEET_EXPIRY_MS) return 'expired';
  return ageMs > SHEET_CONFIRMED_MS ? 'unconfirmed' : 'confirmed';
}

function isMatchingRate(rate: TeeTimeRate, currency: string, filter: TeeTimeFilter): boolean {
  if (filter.holes !== undefined && rate.holes !== filter.holes) return false;
  if (filter.maxPriceCents === undefined) return true;
  if (filter.currency !== undefined && filter.currency !== currency) return false;
  return rate.priceCents !== null && rate.priceCents <= filter.maxPriceCents;
}

/** Ascending, with unknown prices last. */
export function comparePrices(first: number | null, second: number | null): number {
  return (first ?? Number.MAX_SAFE_INTEGER) - (second ?? Number.MAX_SAFE_INTEGER);
}

/** The rates that meet every rate filter, cheapest first. A slot without rates has one unknown rate. */
export function getMatchingRates(
  { rates, currency }: Pick<TeeTimeSlot, 'rates' | 'currency'>,
  filter: TeeTimeFilter,
): TeeTimeRate[] {
  return (rates.length > 0 ? rates : [UNKNOWN_RATE])
    .filter((rate) => isMatchingRate(rate, currency, filter))
    .sort((first, second) => comparePrices(first.priceCents, second.priceCents));
}

export function canPartyBook(slot: TeeTimeSlot, players: number | undefined): boolean {
  return players === undefined || (players >= slot.minPlayers && players <= slot.openSpots);
}

export function hasSlotStarted(slot: TeeTimeSlot, nowMs: number): boolean {
  return Date.parse(slot.startsAt) <= nowMs;
}

/**
 * The slots that a golfer sees at nowMs, each priced at its lowest matching rate.
 * backend/src/db/teeTimeFilters.ts holds the SQL form of these rules.
 */
export function getMatchingSlots(
  { slots, checkedAt }: Pick<TeeSheet, 'slots' | 'checkedAt'>,
  filter: TeeTimeFilter,
  nowMs: number,
): TeeTimeSlot[] {
  if (checkedAt === null || getSheetFreshness(checkedAt, nowMs) === 'expired') return [];
  const { from = '00:00', to = '23:59', players } = filter;
  const matches: TeeTimeSlot[] = [];
  for (const slot of slots) {
    if (slot.time < from || slot.time > to) continue;
    if (!canPartyBook(slot, players) || hasSlotStarted(slot, nowMs)) continue;
    const [lowestRate] = getMatchingRates(slot, filter);
    if (lowestRate) matches.push({ ...slot, priceCents: lowestRate.priceCents });
  }
  return matches;
}

/** Undefined when the slot is gone, has started or is on an expired sheet. */
export function findOpenSlot(
  sheet: TeeSheet,
  slotId: string,
  nowMs: number,
): TeeTimeSlot | undefined {
  return getMatchingSlots(sheet, {}, nowMs).find((slot) => slot.id === slotId);
}

/** By start time, then starting hole, then id. */
export function compareSlots(first: TeeTimeSlot, second: TeeTimeSlot): number {
  if (first.time !== second.time) return first.time < second.time ? -1 : 1;
  return (first.startHole ?? 0) - (second.startHole ?? 0) || (first.id < second.id ? -1 : 1);
}
