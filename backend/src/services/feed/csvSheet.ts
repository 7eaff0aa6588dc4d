import { isDeepStrictEqual } from 'node:util';
import {
  addDaysToDate,
  type FeedDay,
  type FeedSlot,
  getCountryCurrency,
  getInstantInZone,
  MAX_RATES_PER_SLOT,
  MAX_SLOTS_PER_DAY,
} from '@marram/core';
import moment from 'moment';
import { CsvError, parseDateCell, readCsv } from '../../csv';
import type { SheetCourse } from '../../db/teeSheets';
import {
  createCurrencyPriceParser,
  parseCurrency,
  readSlot,
  readStatus,
  SHEET_COLUMNS,
  type SheetRow,
} from './csvRows';
import { describeSkippedTime } from './slots';

const MAX_DAYS_PER_FILE = 92;
const SPAN_LIMIT_REASON = `a file spans at most ${MAX_DAYS_PER_FILE} days`;

type CsvDay = Omit<FeedDay, 'generatedAt'>;
type CsvCourse = Pick<SheetCourse, 'timeZone' | 'country'>;

function groupRowsByDate(rows: SheetRow[]): Map<string, SheetRow[]> {
  // Parsing a date is slow, and a sheet repeats each one in hundreds of rows.
  const datesByText = new Map<string, string>();
  function parseDate(text: string): string {
    const date = datesByText.get(text) ?? parseDateCell(text);
    datesByText.set(text, date);
    return date;
  }

  const rowsByDate = new Map<string, SheetRow[]>();
  for (const row of rows) {
    const date = row.getRequired('date', parseDate);
    const dateRows = rowsByDate.get(date) ?? [];
    dateRows.push(row);
    rowsByDate.set(date, dateRows);
    if (rowsByDate.size > MAX_DAYS_PER_FILE) throw row.createError('date', SPAN_LIMIT_REASON);
  }
  return rowsByDate;
}

/** Every date from the earliest in the file to the latest. */
function getDateRange(rowsByDate: Map<string, SheetRow[]>, lastAllowedDate: string): string[] {
  const sortedDates = [...rowsByDate.keys()].sort();
  const [firstDate] = sortedDates;
  const lastDate = sortedDates.at(-1) ?? '';
  const lastDateRow = rowsByDate.get(lastDate)?.[0];
  if (!firstDate || !lastDateRow) throw new CsvError('The file has no rows below its header.');
  if (lastDate > lastAllowedDate) {
    throw lastDateRow.createError('date', `the latest date allowed is ${lastAllowedDate}`);
  }

  const dayCount = moment.utc(lastDate).diff(moment.utc(firstDate), 'days') + 1;
  if (dayCount > MAX_DAYS_PER_FILE) {
    throw lastDateRow.createError('date', `${SPAN_LIMIT_REASON}, and its first is ${firstDate}`);
  }
  return Array.from({ length: dayCount }, (_, offset) => addDaysToDate(firstDate, offset));
}

/** The one currency that the rows name, or null when they name none. */
function readCurrency(rows: SheetRow[]): string | null {
  let currency: string | null = null;
  for (const row of rows) {
    const rowCurrency = row.getOptional('currency', parseCurrency);
    currency ??= rowCurrency;
    if (rowCurrency !== null && rowCurrency !== currency) {
      throw row.createError(
        'currency',
        `an earlier row is in ${currency}, and a file has one currency`,
      );
    }
  }
  return currency;
}

/** Adds a further row of the same time and starting hole to `slot`. */
function mergeSlot(slot: FeedSlot, addition: FeedSlot, row: SheetRow): FeedSlot {
  const reason = `an earlier row for ${slot.time} has another value`;
  if (addition.openSpots !== slot.openSpots) throw row.createError('spots', reason);
  if (addition.minPlayers !== slot.minPlayers) throw row.createError('min_players', reason);
  if (addition.bookingUrl && slot.bookingUrl && addition.bookingUrl !== slot.bookingUrl) {
    throw row.createError('booking_url', reason);
  }
  const newRates = addition.rates.filter(
    (rate) => !slot.rates.some((knownRate) => isDeepStrictEqual(knownRate, rate)),
  );
  const rates = [...slot.rates, ...newRates];
  if (rates.length > MAX_RATES_PER_SLOT) {
    throw row.createError('time', `a time has at most ${MAX_RATES_PER_SLOT} rates`);
  }
  return { ...slot, bookingUrl: slot.bookingUrl ?? addition.bookingUrl, rates };
}

function readSlots(
  date: string,
  rows: SheetRow[],
  currency: string | null,
  timeZone: string,
): FeedSlot[] {
  const parsePrice = createCurrencyPriceParser(currency);
  const slotsById = new Map<string, FeedSlot>();
  for (const row of rows) {
    const slot = readSlot(row, parsePrice);
    if (!getInstantInZone(date, slot.time, timeZone)) {
      throw row.createError('time', describeSkippedTime(date, slot.time, timeZone));
    }
    const earlierSlot = slotsById.get(slot.id);
    slotsById.set(slot.id, earlierSlot ? mergeSlot(earlierSlot, slot, row) : slot);
    if (slotsById.size > MAX_SLOTS_PER_DAY) {
      throw row.createError('time', `a day has at most ${MAX_SLOTS_PER_DAY} times`);
    }
  }
  return [...slotsById.values()];
}

function readDay(
  date: string,
  rows: SheetRow[],
  currency: string | null,
  timeZone: string,
): CsvDay {
  const status = rows[0] ? readStatus(rows[0]) : 'open';
  const conflictingRow = rows.find((row) => readStatus(row) !== status);
  if (conflictingRow) {
    const reason = `an earlier row says that ${date} is ${status}, and a status covers the whole day`;
    throw conflictingRow.createError('status', reason);
  }
  const slots = status === 'open' ? readSlots(date, rows, currency, timeZone) : [];
  return { status, currency: currency ?? undefined, slots };
}

/**
 * Each day from the file's first date to its last, in order. A day without rows is sold out.
 * Throws a CsvError, also for a date after `lastAllowedDate`.
 */
export function parseSheetCsv(
  text: string,
  course: CsvCourse,
  lastAllowedDate: string,
): Map<string, CsvDay> {
  const rows = readCsv(text, SHEET_COLUMNS);
  const rowsByDate = groupRowsByDate(rows);
  const currency = readCurrency(rows) ?? getCountryCurrency(course.country);
  return new Map(
    getDateRange(rowsByDate, lastAllowedDate).map((date) => [
      date,
      readDay(date, rowsByDate.get(date) ?? [], currency, course.timeZone),
    ]),
  );
}
