import { getMatchingSlots } from '@marram/core';
import { insertClub, insertCourse } from '@marram/dev/database/rowFactories';
import { insertTeeSheet } from '@marram/dev/database/teeSheets';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import {
  hasMatchingTeeTime,
  selectNextTeeTimes,
  selectTeeTimeSummary,
} from '../../src/db/teeTimeFilters';
import { findSheet } from '../../src/db/teeSheets';
import { startTestServer } from '../support/testServer';
import * as arbitraries from './arbitraries';
import { DATE } from './support';

const HOUR_MS = 3_600_000;
const { db } = await startTestServer();
const club = await insertClub(db);
const course = await insertCourse(db, club);

const scenario = fc.record({
  slots: arbitraries.feedSlots,
  status: arbitraries.status,
  currency: arbitraries.currency,
  filter: arbitraries.filter.map((filter) => ({ ...filter, holes: undefined })),
  localTime: fc.constantFrom('05:00', '07:39', '07:40', '12:00'),
  ageHours: fc.constantFrom(0, 0, 168, 169),
});

test('the SQL filters agree with the TypeScript ones', async () => {
  await fc.assert(
    fc.asyncProperty(scenario, async ({ slots, status, currency, filter, localTime, ageHours }) => {
      const now = new Date(`${DATE}T${localTime}:00-07:00`);
      const sentAt = new Date(now.getTime() - ageHours * HOUR_MS);
      await db.execute(sql`DELETE FROM tee_sheets`);
      await insertTeeSheet(db, course.id, DATE, slots, { now: sentAt, status, currency });

      const key = { courseId: course.id, date: DATE };
      const sheet = await findSheet(db, key);
      const matches = getMatchingSlots(sheet, filter, now.getTime());
      const prices = matches.flatMap((slot) => slot.priceCents ?? []);
      const slotCount = matches.length;
      const header = { ...key, timeZone: club.timeZone, checkedAt: sheet.checkedAt };

      const criteria = { ...filter, now, date: DATE };
      const actual = await db.queryRow(sql`
        SELECT summary.*, ${hasMatchingTeeTime(sql`course.id`, criteria)} AS has_match,
          ${selectNextTeeTimes(sql`course.id`, criteria, 2)} AS next
        FROM courses course,
          LATERAL ${selectTeeTimeSummary(sql`course.id`, sql`course.has_feed`, criteria)} summary`);
      expect(actual).toEqual({
        hasMatch: slotCount > 0,
        slotCount,
        lowestPriceCents: prices.length > 0 ? Math.min(...prices) : null,
        currency: slotCount > 0 ? currency : null,
        next: slotCount > 0 ? { ...header, slotCount, slots: matches.slice(0, 2) } : null,
      });
    }),
    { seed: arbitraries.SEED, numRuns: 200 },
  );
});
