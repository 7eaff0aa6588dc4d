import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import {
  createPosition,
  formatOpenGolfApi,
  formatRankingCsv,
  formatScorecardCsv,
  GEONAMES_FILES,
} from './sourceFiles';
import { createCatalogue } from './support';

async function importHeronCreek() {
  const catalogue = await createCatalogue();
  await catalogue.importFiles({
    ...GEONAMES_FILES,
    'cards.csv': formatScorecardCsv([{}]),
    'us.ndjson': formatOpenGolfApi([{ name: 'Par 3 At Heron Creek Golf Club', northKm: 1 }]),
    'top.csv': formatRankingCsv(['Heron Creek', 'Curlew Point']),
  });
  return catalogue;
}

test("renaming a club renames only the course that repeats the club's name", async () => {
  const { db, listCourses } = await importHeronCreek();
  await db.execute(sql`UPDATE clubs SET name = 'Egret Links'`);
  expect(await listCourses()).toMatchObject([{ name: 'Egret Links' }, { name: 'Par 3' }]);
});

test('moving a club moves its courses by the same offset', async () => {
  const { db, listCourses } = await importHeronCreek();
  await db.execute(sql`UPDATE clubs SET lat = ${createPosition(300).lat}`);
  expect(await listCourses()).toMatchObject(
    [300, 301].map((km) => ({ lat: expect.closeTo(createPosition(km).lat, 5) })),
  );
});

test('moving a club gives it the town, region and time zone of its new position', async () => {
  const { db, listClubs } = await importHeronCreek();
  await db.execute(sql`UPDATE clubs SET lat = ${createPosition(300).lat}`);
  expect(await listClubs()).toMatchObject([
    { town: 'Birchby', region: 'Nebraska', regionCode: 'NE', timeZone: 'America/Denver' },
  ]);
});

test('a town that the moving UPDATE sets is kept', async () => {
  const { db, listClubs } = await importHeronCreek();
  await db.execute(sql`UPDATE clubs SET lat = ${createPosition(300).lat}, town = 'Upper Birchby'`);
  expect(await listClubs()).toMatchObject([{ town: 'Upper Birchby', regionCode: 'NE' }]);
});

test('one UPDATE swaps two ranks', async () => {
  const { db, listRankedCourseNames } = await importHeronCreek();
  await db.execute(sql`UPDATE ranking_entries SET rank = 3 - rank`);
  expect(await listRankedCourseNames()).toEqual([null, 'Heron Creek Golf Club']);
});

test('constraints refuse impossible values', async () => {
  const { db } = await importHeronCreek();
  for (const statement of [
    sql`UPDATE tee_sets SET slope = 500`,
    sql`UPDATE ranking_entries SET rank = 101 WHERE rank = 1`,
    sql`UPDATE holes SET par = 9`,
    sql`UPDATE holes SET line = '[[0, 0], [0, 91]]'`,
    sql`UPDATE holes SET line = '[1, 2]'`,
    sql`UPDATE clubs SET lat = 91`,
    sql`UPDATE clubs SET website = 'javascript:alert(1)'`,
    sql`UPDATE clubs SET facilities = '{sauna}'`,
    sql`UPDATE courses SET first_nine_id = id, second_nine_id = id`,
  ]) {
    await expect(db.execute(statement), statement.text).rejects.toThrow(
      'violates check constraint',
    );
  }
});
