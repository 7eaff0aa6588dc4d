import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getCatalogueDirectory } from '@marram/dev/database/templates';
import { parse } from 'csv-parse/sync';
import sql from 'sql-template-tag';
import { expect, test } from './support/fixtures';
import { addTeesWithLengths, getHole } from './support/scorecards';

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
