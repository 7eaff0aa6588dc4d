import {
  addDaysToDate,
  type Coordinates,
  getDateInZone,
  getDefaultTeeTimeDate,
} from '@marram/core';
import lookUpTimeZone from '@photostructure/tz-lookup';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../lib/format';
import { useCurrentMinute } from '../../../lib/useCurrentMinute';
import { formatRelativeDay } from '../format';
import { useTeeTimeSearch } from '../teeTimesSlice';

const MAX_DAYS_AHEAD = 14;

export interface TeeTimeDay {
  date: string;
  today: string;
  /** The dates that can be chosen, from today on. */
  dates: string[];
  /** Undefined for any party. */
  players: number | undefined;
  /** "Today" or "Sat 15 · 3 players". */
  label: string;
}

function getCalendar(position: (Coordinates & { timeZone?: string }) | null, nowMs: number) {
  if (!position) {
    const today = moment(nowMs).format('YYYY-MM-DD');
    return { today, defaultDate: today };
  }
  const { lat, lng, timeZone = lookUpTimeZone(lat, lng) } = position;
  return {
    today: getDateInZone(nowMs, timeZone),
    defaultDate: getDefaultTeeTimeDate({ lat, lng, timeZone }, nowMs),
  };
}

/** The day and party size that all screens share, on the calendar at `position` or the device's. */
export function useTeeTimeDay(position: (Coordinates & { timeZone?: string }) | null): TeeTimeDay {
  const { t } = useTranslation('teeTimes');
  const { search } = useTeeTimeSearch();
  const { today, defaultDate } = getCalendar(position, useCurrentMinute());
  const dates = Array.from({ length: MAX_DAYS_AHEAD + 1 }, (_, index) =>
    addDaysToDate(today, index),
  );
  const date = dates.find((candidate) => candidate === search.date) ?? defaultDate;
  const players = search.players ?? undefined;
  const label = joinFacts([
    formatRelativeDay(date, today),
    players !== undefined && t('players.count', { count: players }),
  ]);
  return { date, today, dates, players, label };
}

/** For a request that precedes knowing the place. Undefined leaves the day to the server. */
export function useChosenTeeTimeDate(): string | undefined {
  const { search } = useTeeTimeSearch();
  return useTeeTimeDay(null).dates.find((date) => date === search.date);
}
