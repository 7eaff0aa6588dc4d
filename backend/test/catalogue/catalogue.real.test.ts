import { join } from 'node:path';
import { getCatalogueDirectory, getSampleWorldTemplate } from '@marram/dev/database/templates';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { importCatalogue } from '../../src/catalogue';
import { startTestServer } from '../support/testServer';
import { countChanges } from './support';

const REBUILD_TIMEOUT_MS = 240_000;

const catalogueDirectory = getCatalogueDirectory();
const server =
  catalogueDirectory &&
  (await startTestServer({ templateName: await getSampleWorldTemplate(catalogueDirectory) }));

/** The real courses of `holeCounts` holes, every one of which meets `holeCondition`. */
function listCompleteCourses(holeCounts: number[], holeCondition) {
  return server.db.queryRows(sql`
    SELECT name FROM courses
    WHERE source_codes && '{opengolfapi,osm}' AND holes = ANY (${holeCounts})
      AND holes = (SELECT count(*) FROM holes WHERE course_id = courses.id AND ${holeCondition})`);
}

function listCourses(clubPattern: string, regionOrCountry: string) {
  return server.db.queryRows(sql`
    SELECT club_id, courses.id, courses.name, holes, first_nine_id FROM courses JOIN clubs ON clubs.id = club_id
    WHERE clubs.name ~ ${clubPattern} AND ${regionOrCountry} IN (region_code, country) ORDER BY courses.name`);
}

describe.skipIf(!server)('the real catalogue', () => {
  test('has at least 25,000 clubs', async () => {
    expect(await server.db.execute(sql`SELECT FROM clubs`)).toBeGreaterThanOrEqual(25_000);
  });

  test('has at least 8,300 cards with every par and stroke index', async () => {
    const courses = await listCompleteCourses([9, 18], sql`(par, stroke_index) IS NOT NULL`);
    expect(courses.length).toBeGreaterThanOrEqual(8300);
  });

  test('has at least 200 courses with all 18 hole lines', async () => {
    expect((await listCompleteCourses([18], sql`line IS NOT NULL`)).length).toBeGreaterThanOrEqual(
      200,
    );
  });

  test('links at least 255 ranking entries', async () => {
    expect(
      await server.db.execute(sql`SELECT FROM ranking_entries WHERE course_id IS NOT NULL`),
    ).toBeGreaterThanOrEqual(255);
  });

  test.each([
    ['Bethpage', 'NY', ['Black', 'Blue', 'Green', 'Red', 'Yellow']],
    ['Pinehurst Resort', 'NC', Array.from({ length: 10 }, (_, index) => `No. ${index + 1}`)],
    ['^St Andrews Links', 'GB', ['Old Course', 'New Course', 'Jubilee Course']],
    ['Winged Foot', 'NY', ['East', 'West']],
    ['Bandon Dunes', 'OR', ['Bandon Dunes', 'Bandon Trails', 'Pacific Dunes']],
  ])('%s is one club with its courses', async (clubPattern, region, expectedNames) => {
    const courses = await listCourses(clubPattern, region);
    expect(new Set(courses.map(({ clubId }) => clubId)).size).toBe(1);
    expect(courses.map(({ name }) => name)).toEqual(expect.arrayContaining(expectedNames));
  });

  test('Shadow Creek appears once', async () => {
    expect(await listCourses('Shadow Creek', 'NV')).toHaveLength(1);
  });

  test("each of Bethpage's five courses has its own hole lines", async () => {
    const ids = (await listCourses('Bethpage', 'NY')).map(({ id }) => id);
    const lineCount = await server.db.execute(
      sql`SELECT DISTINCT line FROM holes WHERE course_id = ANY (${ids}) AND line IS NOT NULL`,
    );
    expect(lineCount).toBe(90);
  });

  test("Interlocken's three nines make 27 holes", async () => {
    const courses = await listCourses('Interlocken', 'CO');
    expect(courses.filter(({ firstNineId }) => !firstNineId).map(({ holes }) => holes)).toEqual([
      9, 9, 9,
    ]);
  });

  test('importing a file again changes nothing', { timeout: REBUILD_TIMEOUT_MS }, async () => {
    expect(
      countChanges(await importCatalogue(server.db, [join(catalogueDirectory, 'scorecards')])),
    ).toBe(0);
  });
});
