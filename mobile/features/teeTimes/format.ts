import { addDaysToDate, type CourseTeeSheet, getCurrencyDigits, toClockTime } from '@marram/core';
import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';
import { joinFacts } from '../../lib/format';
import { i18n } from '../../lib/i18n';

const t = i18n.getFixedT(null, 'teeTimes');

// Constructing an Intl.NumberFormat is slow on Hermes, and a list formats hundreds of prices.
const priceFormats = new Map<string, Intl.NumberFormat>();

/** "$68", "$68.50" or "¥12,000". */
export function formatPrice(priceCents: number, currency: string): string {
  const currencyDigits = getCurrencyDigits(currency);
  const amount = priceCents / 10 ** currencyDigits;
  const digits = Number.isInteger(amount) ? 0 : currencyDigits;
  const key = `${currency}:${digits}`;
  const format =
    priceFormats.get(key) ??
    new Intl.NumberFormat(i18n.language, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  priceFormats.set(key, format);
  return format.format(amount);
}

// Read once, because getCalendars is a synchronous native call.
const [deviceCalendar] = getCalendars();

/** "2:10" and "pm" for "14:10", or "14:10" and "" on a device with a 24-hour clock. */
export function getTimeParts(time: string): { digits: string; meridiem: string } {
  if (deviceCalendar.uses24hourClock) return { digits: time, meridiem: '' };
  const clockTime = moment.utc(time, 'HH:mm');
  return { digits: clockTime.format('h:mm'), meridiem: clockTime.format('a') };
}

/** "7:40 am", or "7:40 am CDT" with a zone. */
export function formatTime(time: string, zone: string | null = null): string {
  const { digits, meridiem } = getTimeParts(time);
  return [digits, meridiem, zone].filter(Boolean).join(' ');
}

export function formatInstant(
  instant: Date | string,
  timeZone: string,
  zone?: string | null,
): string {
  return formatTime(moment.tz(instant, timeZone).format('HH:mm'), zone);
}

/** "7 am", or "07:00". */
export function formatHour(hour: number): string {
  return formatTime(toClockTime(hour * 60)).replace(':00 ', ' ');
}

/** "7–11 am", "11 am–2 pm" or "From 4 pm". Null for an open window. */
export function formatWindow(fromHour: number | null, toHour: number | null): string | null {
  if (fromHour === null)
    return toHour === null ? null : t('window.until', { time: formatHour(toHour) });
  if (toHour === null) return t('window.from', { time: formatHour(fromHour) });
  const sharesMeridiem = toHour < 12 || fromHour >= 12;
  const from = sharesMeridiem ? formatHour(fromHour).replace(/ .*/, '') : formatHour(fromHour);
  return t('window.range', { from, to: formatHour(toHour) });
}

/** "CDT" or "UTC+04". Null when the course's clock agrees with the device's at noon on `date`. */
export function getForeignZoneName(date: string, timeZone: string): string | null {
  const noon = moment.tz(`${date}T12:00`, timeZone);
  if (noon.utcOffset() === moment(noon.valueOf()).utcOffset()) return null;
  return noon.zoneAbbr().replace(/^[+-]/, 'UTC$&');
}

/** "Today", "Tomorrow" or "Sat 15". */
export function formatRelativeDay(date: string, today: string): string {
  if (date === today) return t('day.today');
  return date === addDaysToDate(today, 1) ? t('day.tomorrow') : moment.utc(date).format('ddd D');
}

/** "Saturday 15 May". */
export function formatLongDate(date: string): string {
  return moment.utc(date).format('dddd D MMMM');
}

export function formatCheckedAt(checkedAt: string, nowMs: number): string {
  const age = moment.duration(nowMs - Date.parse(checkedAt));
  if (age.asDays() >= 1) return t('sheet.checkedDays', { count: Math.floor(age.asDays()) });
  if (age.asHours() >= 1) return t('sheet.checkedHours', { count: age.hours() });
  if (age.asMinutes() >= 1) return t('sheet.checkedMinutes', { count: age.minutes() });
  return t('sheet.checkedNow');
}

/** "checked 2 min ago", followed by the course's zone when it is not the device's. */
export function describeSheet(
  { checkedAt, date, timeZone }: Pick<CourseTeeSheet, 'checkedAt' | 'date' | 'timeZone'>,
  nowMs: number,
): string {
  const zone = getForeignZoneName(date, timeZone);
  return joinFacts([
    checkedAt && formatCheckedAt(checkedAt, nowMs),
    zone && t('sheet.zone', { zone }),
  ]);
}
