import {
  addDaysToDate,
  type FeedCourse,
  type FeedNotice,
  type FeedSlotInput,
  MAX_PARTY_SIZE,
  type TeeSheetStatus,
  toClockTime,
  toMinuteOfDay,
} from '@marram/core';
import { pickBoolean, pickOne } from '../sampleWorld/random';

const LAST_START_TIME = '16:40';
const TWILIGHT_TIME = '14:00';
const TWILIGHT_PRICE_FACTOR = 0.65;
const WEEKEND_PRICE_FACTOR = 1.2;
const NINE_HOLE_PRICE_FACTOR = 0.55;
const CART_CENTS = 2000;
const WEEKDAYS = { sunday: 0, monday: 1, saturday: 6 };

export interface ClubScript {
  /** For 18 holes on a weekday morning. */
  priceDollars: number;
  opensAt: string;
  intervalMinutes: number;
  cart: 'included' | 'optional' | 'none';
  sellsLateNines?: boolean;
  closesMondays?: boolean;
  /** Later days are not yet released. */
  releasedDays?: number;
  notice?: { text: string; firstDayOffset: number; lastDayOffset: number };
}

/** In the order of the showcase clubs that have a feed. */
export const CLUB_SCRIPTS: ClubScript[] = [
  {
    priceDollars: 56,
    opensAt: '07:00',
    intervalMinutes: 10,
    cart: 'none',
    notice: { text: 'Greens aerated', firstDayOffset: -2, lastDayOffset: 5 },
  },
  { priceDollars: 38, opensAt: '06:56', intervalMinutes: 8, cart: 'none', sellsLateNines: true },
  { priceDollars: 95, opensAt: '07:20', intervalMinutes: 10, cart: 'included', releasedDays: 10 },
  {
    priceDollars: 185,
    opensAt: '07:12',
    intervalMinutes: 12,
    cart: 'included',
    notice: { text: 'Cart paths only', firstDayOffset: 1, lastDayOffset: 3 },
  },
  { priceDollars: 82, opensAt: '07:10', intervalMinutes: 10, cart: 'optional' },
  { priceDollars: 34, opensAt: '07:30', intervalMinutes: 10, cart: 'none', releasedDays: 7 },
  { priceDollars: 74, opensAt: '07:03', intervalMinutes: 9, cart: 'optional', closesMondays: true },
  {
    priceDollars: 45,
    opensAt: '06:52',
    intervalMinutes: 8,
    cart: 'optional',
    sellsLateNines: true,
  },
  { priceDollars: 52, opensAt: '07:15', intervalMinutes: 10, cart: 'none' },
];

export interface ScriptedDay {
  date: string;
  status: TeeSheetStatus;
  slots: FeedSlotInput[];
}

function createRates(script: ClubScript, course: FeedCourse, time: string, isWeekend: boolean) {
  const isTwilight = time >= TWILIGHT_TIME;
  const dollars =
    script.priceDollars *
    (isWeekend ? WEEKEND_PRICE_FACTOR : 1) *
    (isTwilight ? TWILIGHT_PRICE_FACTOR : 1);
  const createRate = (holes: 9 | 18) => ({
    holes,
    priceCents: Math.round(dollars * (holes === 9 ? NINE_HOLE_PRICE_FACTOR : 1)) * 100,
    cart: script.cart,
    cartCents: script.cart === 'optional' ? (CART_CENTS * holes) / 18 : null,
  });
  if (course.holes === 9) return [createRate(9)];
  return isTwilight && script.sellsLateNines ? [createRate(18), createRate(9)] : [createRate(18)];
}

/** Mornings, weekends and the nearest days are the most booked. */
function pickOpenSpots(time: string, dayOffset: number, isWeekend: boolean): number {
  const demand = 0.62 + (time < '11:00' ? 0.1 : 0) + (isWeekend ? 0.05 : 0) - dayOffset * 0.03;
  if (pickBoolean(demand)) return 0;
  return pickBoolean(demand * 0.8) ? pickOne([1, 2, 2, 3]) : MAX_PARTY_SIZE;
}

export function generateDay(
  script: ClubScript,
  course: FeedCourse,
  today: string,
  dayOffset: number,
): ScriptedDay {
  const date = addDaysToDate(today, dayOffset);
  const weekday = new Date(date).getUTCDay();
  if (dayOffset > (script.releasedDays ?? Infinity))
    return { date, status: 'not_released', slots: [] };
  if (script.closesMondays && weekday === WEEKDAYS.monday)
    return { date, status: 'closed', slots: [] };

  const isWeekend = weekday === WEEKDAYS.saturday || weekday === WEEKDAYS.sunday;
  const slots: FeedSlotInput[] = [];
  let time = script.opensAt;
  while (time <= LAST_START_TIME) {
    const openSpots = pickOpenSpots(time, dayOffset, isWeekend);
    slots.push({
      id: time,
      time,
      openSpots,
      startHole: 1,
      rates: createRates(script, course, time, isWeekend),
    });
    time = toClockTime(toMinuteOfDay(time) + script.intervalMinutes);
  }
  return { date, status: 'open', slots };
}

export function generateNotices({ notice }: ClubScript, today: string): FeedNotice[] {
  if (!notice) return [];
  const startsOn = addDaysToDate(today, notice.firstDayOffset);
  return [{ text: notice.text, startsOn, endsOn: addDaysToDate(today, notice.lastDayOffset) }];
}
