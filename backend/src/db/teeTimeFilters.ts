// The SQL form of core's getMatchingSlots, for queries that filter or sort many courses.
// backend/test/teeTimes/sqlFilters.test.ts holds the two forms to the same results.
import { SHEET_CONFIRMED_MS, SHEET_EXPIRY_MS, type TeeTimeFilter } from '@marram/core';
import sql, { empty, type Sql } from 'sql-template-tag';

export interface TeeTimeCriteria extends Pick<
  TeeTimeFilter,
  'players' | 'maxPriceCents' | 'currency'
> {
  now: Date;
  /** The course's local date. When omitted, slots on any date match. */
  date?: string;
}

function matchSheet(courseId: Sql, { now, date, maxPriceCents, currency }: TeeTimeCriteria): Sql {
  const limitCurrency = maxPriceCents === undefined ? null : (currency ?? null);
  return sql`
    sheet.course_id = ${courseId}
    ${date === undefined ? empty : sql`AND sheet.date = ${date}`}
    AND sheet.checked_at >= ${new Date(now.getTime() - SHEET_EXPIRY_MS)}
    AND sheet.currency = coalesce(${limitCurrency}, sheet.currency)`;
}

/** The matching slots of the row aliased "sheet", as (index, price_cents). */
function selectMatchingSlots({ now, players, maxPriceCents }: TeeTimeCriteria): Sql {
  return sql`
    SELECT slot.index, slot.price_cents
    FROM (
      SELECT generate_subscripts(sheet.start_times, 1) AS index,
        unnest(sheet.start_times) AS starts_at, unnest(sheet.min_players) AS min_players,
        unnest(sheet.open_spots) AS open_spots, unnest(sheet.lowest_prices) AS price_cents
    ) slot
    WHERE slot.starts_at > ${now}
      AND (${players ?? null}::integer BETWEEN slot.min_players AND slot.open_spots) IS NOT FALSE
      AND (${maxPriceCents === undefined} OR slot.price_cents <= ${maxPriceCents ?? null})`;
}

/** A boolean expression: the course has a matching slot. Guard it with courses.has_feed. */
export function hasMatchingTeeTime(courseId: Sql, criteria: TeeTimeCriteria): Sql {
  return sql`EXISTS (
    SELECT FROM tee_sheets sheet, LATERAL (${selectMatchingSlots(criteria)}) slot
    WHERE ${matchSheet(courseId, criteria)}
  )`;
}

/**
 * A one-row subquery for a LATERAL join. Its columns are slot_count, lowest_price_cents (null when
 * no matching slot is priced), currency and is_unconfirmed. hasFeed is the course's has_feed flag.
 */
export function selectTeeTimeSummary(courseId: Sql, hasFeed: Sql, criteria: TeeTimeCriteria): Sql {
  const confirmedSince = new Date(criteria.now.getTime() - SHEET_CONFIRMED_MS);
  return sql`(
    SELECT count(*) AS slot_count, min(slot.price_cents) AS lowest_price_cents,
      min(sheet.currency COLLATE "C") AS currency,
      max(sheet.checked_at) < ${confirmedSince} AS is_unconfirmed
    FROM tee_sheets sheet, LATERAL (${selectMatchingSlots(criteria)}) slot
    WHERE ${hasFeed} AND ${matchSheet(courseId, criteria)}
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
      'checkedAt', to_char(sheet.checked_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'slotCount', cardinality(matches.indexes),
      'slots', ARRAY(SELECT sheet.slots[index] FROM unnest(matches.indexes[1:${slotLimit}]) index)
    )
    FROM tee_sheets sheet, LATERAL (
      SELECT array_agg(slot.index) AS indexes FROM (${selectMatchingSlots(criteria)}) slot
    ) matches
    WHERE ${matchSheet(courseId, criteria)} AND matches.indexes IS NOT NULL
    ORDER BY sheet.date
    LIMIT 1
  )`;
}
