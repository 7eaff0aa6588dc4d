import { getTimes } from 'suncalc';
import type { Coordinates } from '../geo';
import { addDaysToDate, getDateInZone, getUtcOffsetMinutes } from './localTime';

// A group of four plays 18 holes in about 4 hours 20 minutes.
const NINE_HOLES_MS = 130 * 60_000;

export interface ZonedCoordinates extends Coordinates {
  timeZone: string;
}

export interface DaylightEstimate {
  endsAt: Date;
  /** Null in a polar day or night. */
  sunset: Date | null;
  endsInDaylight: boolean;
}

function getSunTimes(instantMs: number, { lat, lng, timeZone }: ZonedCoordinates) {
  return getTimes(new Date(instantMs), lat, lng, 0, getUtcOffsetMinutes(instantMs, timeZone));
}

/** Today at `location`, or tomorrow once the sun has set there. */
export function getDefaultTeeTimeDate(location: ZonedCoordinates, nowMs: number): string {
  const today = getDateInZone(nowMs, location.timeZone);
  const { sunset } = getSunTimes(nowMs, location);
  return sunset && nowMs > sunset.getTime() ? addDaysToDate(today, 1) : today;
}

export function estimateDaylight(
  location: ZonedCoordinates,
  startsAt: string,
  holeCount: number,
): DaylightEstimate {
  const startMs = Date.parse(startsAt);
  const endsAt = new Date(startMs + (holeCount / 9) * NINE_HOLES_MS);
  const { sunset, alwaysUp = false } = getSunTimes(startMs, location);
  return { endsAt, sunset, endsInDaylight: sunset ? endsAt <= sunset : alwaysUp };
}
