import moment from 'moment-timezone';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function getZone(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`Unknown timeZone "${timeZone}"`);
  return zone;
}

function formatUtcDate(instantMs: number): string {
  return new Date(instantMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Positive east of Greenwich. */
export function getUtcOffsetMinutes(instantMs: number, timeZone: string): number {
  return -getZone(timeZone).utcOffset(instantMs);
}

/** The calendar date (YYYY-MM-DD) in timeZone at instantMs. */
export function getDateInZone(instantMs: number, timeZone: string): string {
  return formatUtcDate(instantMs + getUtcOffsetMinutes(instantMs, timeZone) * MINUTE_MS);
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/**
 * The instant of a local date and HH:mm time. Null for a time that daylight saving skips, and the
 * first occurrence of a time that it repeats.
 */
export function getInstantInZone(date: string, time: string, timeZone: string): Date | null {
  const zone = getZone(timeZone);
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const offsetMinutes = zone.parse(wallClockMs);
  const instantMs = wallClockMs + offsetMinutes * MINUTE_MS;
  return zone.utcOffset(instantMs) === offsetMinutes ? new Date(instantMs) : null;
}

/** 460 for "07:40". */
export function toMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** "07:40" for 460. */
export function toClockTime(minuteOfDay: number): string {
  const parts = [Math.floor(minuteOfDay / 60), minuteOfDay % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
