// The SQL form of core's getMatchingSlots, for every filter but holes.
// backend/test/teeTimes/sqlFilters.test.ts holds the two forms to the same results.
import { SHEET_EXPIRY_MS, type TeeTimeFilter, toMinuteOfDay } from '@marram/core';
import sql, { empty, type Sql } from 'sql-template-tag';

export interface TeeTimeCriteria extends Omit<TeeTimeFilter, 'holes'> {
  now: Date;
  /** The course's local date. When omitted, slots on any date match. */
  date?: string;
}

function matchSheet({ now, date, maxPriceCents, currency }: TeeTimeCriteria): Sql {
  const limitCurrency = maxPriceCents === undefined ? null : (currency ?? null);
  return sql`
    sheet.checked_at >= ${new Date(now.getTime() - SHEET_EXPIRY_MS)}
    ${date === undefined ? empty : sql`AND sheet.date = ${date}`}
    AND sheet.currency = coalesce(${limitCurrency}, sheet.currency)`;
}

/** In the format of Date.toISOString, because clients compare it as text. */
export const SHEET_CHECKED_AT = sql`to_char(sheet.checked_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const SLOT_INDEX = sql`generate_subscripts(sheet.start_times, 1) AS index`;
const SLOT_JSON = sql`unnest(sheet.slots) AS json`;

/** The matching slots of the row aliased "sheet". Only SLOT_JSON decompresses the slots. */
function selectMatchingSlots(criteria: TeeTimeCriteria, slotColumn = SLOT_INDEX): Sql {
  const { now, from = '00:00', to = '23:59', players = null, maxPriceCents = null } = criteria;
  return sql`
    SELECT * FROM (
      SELECT ${slotColumn},
        unnest(sheet.start_times) AS starts_at, unnest(sheet.start_minutes) AS start_minute,
        unnest(sheet.min_players) AS min_players, unnest(sheet.open_spots) AS open_spots,
        unnest(sheet.lowest_prices) AS price_cents
    ) slot
    WHERE slot.start_minute BETWEEN ${toMinuteOfDay(from)} AND ${toMinuteOfDay(to)}
      AND slot.starts_at > ${now}
      AND (${players === null} OR ${players}::integer BETWEEN slot.min_players AND slot.open_spots)
      AND (${maxPriceCents === null} OR slot.price_cents <= ${maxPriceCents})`;
}

/** A JSON expression: the matching TeeTimeSlot objects of the row aliased "sheet". */
export function selectSheetSlots(criteria: TeeTimeCriteria): Sql {
  return sql`array_to_json(ARRAY(
    SELECT slot.json FROM (${selectMatchingSlots(criteria, SLOT_JSON)}) slot
    WHERE ${matchSheet(criteria)}
  ))`;
}

/** A boolean expression: the course has a matching slot. Guard it with courses.has_feed. */
export function hasMatchingTeeTime(courseId: Sql, criteria: TeeTimeCriteria): Sql {
  return sql`EXISTS (
    SELECT FROM tee_sheets sheet, LATERAL (${selectMatchingSlots(criteria)}) slot
    WHERE sheet.course_id = ${courseId} AND ${matchSheet(criteria)}
  )`;
}

/**
 * A one-row subquery for a LATERAL join. Its columns are slot_count, lowest_price_cents (null when
 * no matching slot is priced) and currency. hasFeed is the course's has_feed flag.
 */
export function selectTeeTimeSummary(courseId: Sql, hasFeed: Sql, criteria: TeeTimeCriteria): Sql {
  return sql`(
    SELECT count(*) AS slot_count, min(slot.price_cents) AS lowest_price_cents,
      min(sheet.currency COLLATE "C") AS currency
    FROM tee_sheets sheet, LATERAL (${selectMatchingSlots(criteria)}) slot
    WHERE ${hasFeed} AND sheet.course_id = ${courseId} AND ${matchSheet(criteria)}
  )`;
}

/**
 * A JSON expression in the shape of NextTeeTimes, for the earliest date with a matching slot, or
 * NULL when none matches. Guard it with courses.has_feed.
 */
export function selectNextTeeTimes(
  courseId: Sql,
  criteria: TeeTimeCriteria,
  slotLimit: number,
): Sql {
  return sql`(
    SELECT json_build_object(
      'courseId', sheet.course_id,
      'date', sheet.date,
      'timeZone', (
        SELECT clubs.time_zone FROM courses JOIN clubs ON clubs.id = courses.club_id
        WHERE courses.id = sheet.course_id
      ),
      'checkedAt', ${SHEET_CHECKED_AT},
      'slotCount', cardinality(matches.indexes),
      'slots', ARRAY(SELECT sheet.slots[index] FROM unnest(matches.indexes[1:${slotLimit}]) index)
    )
    FROM tee_sheets sheet, LATERAL (
      SELECT array_agg(slot.index) AS indexes FROM (${selectMatchingSlots(criteria)}) slot
    ) matches
    WHERE sheet.course_id = ${courseId} AND ${matchSheet(criteria)} AND matches.indexes IS NOT NULL
    ORDER BY sheet.date
    LIMIT 1
  )`;
}
