import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getScorecard } from '@marram/backend/services/scorecards';
import { buildSelectedLayout, listNines } from '@marram/core';
import { getCatalogueDirectory } from '@marram/dev/database/templates';
import { parse } from 'csv-parse/sync';
import sql from 'sql-template-tag';
import { arrangeCard } from '../mobile/features/scorecard/table/cardColumns';
import { createHoleRows, createStrokesRow } from '../mobile/features/scorecard/table/cardRows';
import { expect, test } from './support/fixtures';
import { addTeesWithLengths, getHole } from './support/scorecards';

const QUERY_CONCURRENCY = 4;

test.skip(!getCatalogueDirectory(), 'CATALOGUE_DIR is not set');
test.use({ catalogue: 'real' });

/** The rows of the source file for `clubName`, as one list of holes per course, gender and tee. */
function readPrintedTees(clubName) {
  const path = join(getCatalogueDirectory(), 'scorecards/broomfield-colorado.csv');
  const rows = parse(readFileSync(path), { columns: true }).filter((row) =>
    row.club.includes(clubName),
  );
  const getKey = ({ course, gender, tee }) => [course, gender, tee].join();
  return [...new Set(rows.map(getKey))]
    .sort()
    .map((key) => rows.filter((row) => getKey(row) === key));
}

function listSelections(scorecard) {
  const nineIds = listNines(scorecard).map(({ course }) => course.id);
  const secondIds = nineIds.includes(scorecard.course.id) ? [null, ...nineIds] : [null];
  return secondIds.map((secondCourseId) => ({ courseId: scorecard.course.id, secondCourseId }));
}

function hasOnlyWholeFigures({ holes }) {
  const { blocks } = arrangeCard([...createHoleRows(holes, 'm'), createStrokesRow(holes, 23)], 1);
  return blocks
    .flatMap((block) => [...block.holes, block.total])
    .every(({ cells }) => cells.every(({ value }) => value === null || Number.isInteger(value)));
}

for (const [clubName, teeCount] of [
  ['Broadlands', 9],
  ['Omni Interlocken', 21],
]) {
  test(`the cards of ${clubName} match their source cell for cell`, async ({
    page,
    signIn,
    stack,
  }) => {
    const printedTees = readPrintedTees(clubName);
    expect(printedTees).toHaveLength(teeCount);
    const { id } = await stack.db.queryRow(sql`
      SELECT courses.id FROM courses JOIN clubs ON clubs.id = club_id
      WHERE clubs.name LIKE ${`%${clubName}%`} AND courses.id IN (SELECT course_id FROM tee_sets)`);
    await signIn(page);
    await page.goto(`/course/${id}`);
    const chooseOption = (group, name) =>
      page
        .getByRole('radiogroup', { name: group })
        .getByRole('radio', { name, exact: true })
        .check();

    for (const holes of printedTees) {
      const [{ course, gender, tee, rating, slope }] = holes;
      if (holes.length === 9) await chooseOption('First nine', course);
      await chooseOption('Figures for', gender === 'men' ? 'Men' : 'Women');
      await chooseOption('Tees', tee);

      await expect(page.getByText(`${Number(rating).toFixed(1)} / ${slope}`)).toBeVisible();
      expect(await getHole(page, '\\d+').allInnerTexts()).toEqual(
        holes.map((row) => [row.hole, row.length, row.par, row.stroke_index].join('\n')),
      );
      const totalLength = holes.reduce((sum, row) => sum + Number(row.length), 0);
      await expect(page.getByRole('group', { name: /^Total,/ })).toContainText(String(totalLength));
    }
  });
}

test('every imported card is laid out with whole figures', async ({ stack, createUser }) => {
  const user = await createUser();
  const remainingCourses = await stack.db.queryRows(sql`SELECT DISTINCT course_id FROM holes`);
  expect(remainingCourses.length).toBeGreaterThan(5000);

  const faultySelections = [];
  async function checkRemainingCards() {
    while (remainingCourses.length > 0) {
      const scorecard = await getScorecard(stack.db, remainingCourses.pop().courseId, user.id);
      for (const selection of listSelections(scorecard)) {
        const layout = buildSelectedLayout(scorecard, selection);
        if (![layout, ...layout.tees].every(hasOnlyWholeFigures)) faultySelections.push(selection);
      }
    }
  }
  await Promise.all(Array.from({ length: QUERY_CONCURRENCY }, checkRemainingCards));
  expect(faultySelections).toEqual([]);
});

test('a golfer adds tees to Pebble Beach', async ({ page, signIn, stack }) => {
  const { id } = await stack.db.queryRow(sql`
    SELECT id FROM courses WHERE name LIKE 'Pebble Beach%'
      AND id IN (SELECT course_id FROM holes WHERE line IS NOT NULL)`);
  await signIn(page);
  await page.goto(`/course/${id}`);
  await expect(getHole(page, 7)).toHaveAccessibleName(
    /^Hole 7, par 3, \d+ yards measured from the map/,
  );

  await addTeesWithLengths(page, Array(18).fill(300));
  await expect(getHole(page, 7)).toHaveAccessibleName(/^Hole 7, par 3, 300 yards, stroke index/);
});
