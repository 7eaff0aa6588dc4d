import { connectDatabase } from '@marram/backend/db/database';
import { getScorecard } from '@marram/backend/services/scorecards';
import { buildSelectedLayout, listNines } from '@marram/core';
import sql from 'sql-template-tag';
import { expect, onTestFinished, test } from 'vitest';
import { arrangeCard } from '../../mobile/features/scorecard/table/cardColumns';
import { createHoleRows, createStrokesRow } from '../../mobile/features/scorecard/table/cardRows';
import { createTemporaryDatabase } from '../database/localDatabase';
import { getCatalogueDirectory, getSampleWorldTemplate } from '../database/templates';

const TIMEOUT_MS = 240_000;

const catalogueDirectory = getCatalogueDirectory();
const templateName = catalogueDirectory && (await getSampleWorldTemplate(catalogueDirectory));

/** The course alone, and for a nine each 18 that starts with it. */
function listSelections(scorecard) {
  const nineIds = listNines(scorecard).map(({ course }) => course.id);
  const secondIds = nineIds.includes(scorecard.course.id) ? [null, ...nineIds] : [null];
  return secondIds.map((secondCourseId) => ({ courseId: scorecard.course.id, secondCourseId }));
}

function hasOnlyIntegerCells({ holes }) {
  const { blocks } = arrangeCard([...createHoleRows(holes, 'm'), createStrokesRow(holes, 23)], 1);
  return blocks
    .flatMap((block) => [...block.holes, block.total])
    .every(({ cells }) => cells.every(({ value }) => value === null || Number.isInteger(value)));
}

test.skipIf(!templateName)(
  'every imported card is laid out with integer cells',
  { timeout: TIMEOUT_MS },
  async () => {
    const database = await createTemporaryDatabase(templateName);
    const db = await connectDatabase(database.url);
    onTestFinished(() => db.close().then(() => database.drop()));
    const courses = await db.queryRows(sql`SELECT DISTINCT course_id FROM holes`);

    const faultySelections = [];
    for (const { courseId } of courses) {
      const scorecard = await getScorecard(db, courseId, crypto.randomUUID());
      for (const selection of listSelections(scorecard)) {
        const layout = buildSelectedLayout(scorecard, selection);
        if (![layout, ...layout.tees].every(hasOnlyIntegerCells)) faultySelections.push(selection);
      }
    }
    expect(courses.length).toBeGreaterThan(5000);
    expect(faultySelections).toEqual([]);
  },
);
