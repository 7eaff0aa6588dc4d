import { insertClub, insertCourse, insertRow, insertUser } from '@marram/dev/database/rowFactories';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import {
  createOsmHoles,
  createOsmPoint,
  createPosition,
  createScorecard,
  formatGeoJson,
  formatOpenGolfApi,
  formatRankingCsv,
  formatScorecardCsv,
  GEONAMES_FILES,
  OTHER_PARS,
} from './sourceFiles';
import { countChanges, createCatalogue } from './support';

const HERON_CREEK = 'Heron Creek Golf Club';
const ALL_FILES = {
  ...GEONAMES_FILES,
  'us.ndjson': formatOpenGolfApi([
    { name: `Black At ${HERON_CREEK}`, ...createScorecard({ missingHoles: [3] }) },
    { name: `Red At ${HERON_CREEK}` },
  ]),
  'clubs.geojson': formatGeoJson([
    createOsmPoint({ name: 'Heron Creek Black' }),
    createOsmPoint({ name: 'Plover Links' }),
  ]),
  'holes.geojson': formatGeoJson(createOsmHoles({ 'golf:course:name': 'Black' })),
  'cards.csv': formatScorecardCsv([{ course: 'Red', pars: OTHER_PARS }]),
  'top.csv': formatRankingCsv(['Heron Creek (Black)', 'Plover Links', 'Curlew Point']),
};

function createRelease(month: number, properties = {}) {
  const row = {
    name: HERON_CREEK,
    ...createScorecard(),
    updated_at: `2026-0${month}-01`,
    ...properties,
  };
  return { 'us.ndjson': formatOpenGolfApi([row]) };
}

async function importNewCatalogue(files) {
  const catalogue = await createCatalogue();
  await catalogue.importFiles(files);
  return catalogue;
}

/** The catalogue without its ids. */
function listContent({ db }) {
  return db.queryRows(sql`
    SELECT to_jsonb(clubs) - 'id' AS club, to_jsonb(courses) - 'id' - 'club_id' AS course,
      (SELECT jsonb_agg((par, stroke_index, line) ORDER BY number) FROM holes WHERE course_id = courses.id) AS holes,
      (SELECT count(*) FROM tee_sets WHERE course_id = courses.id) AS tee_set_count,
      (SELECT min(rank) FROM ranking_entries WHERE course_id = courses.id) AS rank
    FROM clubs LEFT JOIN courses ON club_id = clubs.id ORDER BY courses.name`);
}

test('importing the same files again changes nothing', async () => {
  const catalogue = await importNewCatalogue(ALL_FILES);
  expect(countChanges(await catalogue.importFiles(ALL_FILES))).toBe(0);
});

test('files imported one at a time in reverse order give the same catalogue', async () => {
  const catalogue = await createCatalogue();
  for (const [name, content] of Object.entries(ALL_FILES).reverse())
    await catalogue.importFiles({ [name]: content });
  expect(await listContent(catalogue)).toEqual(
    await listContent(await importNewCatalogue(ALL_FILES)),
  );
});

test('a club that a newer release renames and moves keeps its ids', async () => {
  const catalogue = await importNewCatalogue(createRelease(1));
  const [{ id, clubId }] = await catalogue.listCourses();
  await catalogue.importFiles(createRelease(2, { name: 'Egret Golf Club', northKm: 40 }));
  expect(await catalogue.listCourses()).toMatchObject([{ id, clubId, name: 'Egret Golf Club' }]);
});

test('a corrected ranking replaces its list', async () => {
  const catalogue = await importNewCatalogue(ALL_FILES);
  await catalogue.importFiles({
    'top.csv': formatRankingCsv(['Plover Links', 'Heron Creek (Black)']),
  });
  expect(await catalogue.listRankedCourseNames()).toEqual(['Plover Links', 'Black']);
});

describe("an editor's change in SQL", () => {
  test('survives a newer release, which still updates the other columns', async () => {
    const catalogue = await importNewCatalogue(createRelease(1, { phone: '620-555-0142' }));
    await catalogue.db.execute(
      sql`UPDATE clubs SET name = 'The Heronry', lat = 39.5, phone = NULL`,
    );
    await catalogue.importFiles(
      createRelease(2, { northKm: 1, phone: '620-555-0199', type: 'Private' }),
    );
    expect(await catalogue.listClubs()).toMatchObject([
      { name: 'The Heronry', lat: 39.5, phone: null, accessType: 'private' },
    ]);
    expect(await catalogue.listCourses()).toMatchObject([{ name: 'The Heronry', lat: 39.5 }]);
  });

  test('to a hole survives a new card', async () => {
    const catalogue = await importNewCatalogue(createRelease(1));
    await catalogue.db.execute(sql`UPDATE holes SET par = 6 WHERE number = 2`);
    await catalogue.importFiles(createRelease(2, createScorecard({ pars: OTHER_PARS })));
    const holes = await catalogue.db.queryRows(sql`SELECT par FROM holes ORDER BY number`);
    expect(holes.map(({ par }) => par)).toEqual(OTHER_PARS.with(1, 6));
  });

  test('that deletes a club is not undone', async () => {
    const catalogue = await importNewCatalogue(ALL_FILES);
    await catalogue.db.execute(sql`DELETE FROM clubs WHERE name = ${HERON_CREEK}`);
    await catalogue.importFiles(ALL_FILES);
    await catalogue.importFiles(ALL_FILES);
    expect(await catalogue.listClubs()).toMatchObject([{ name: 'Plover Links' }]);
  });

  test('that moves a course to another club is not undone', async () => {
    const catalogue = await importNewCatalogue(ALL_FILES);
    const [heronCreek, plover] = await catalogue.listClubs();
    await catalogue.db.execute(sql`UPDATE courses SET club_id = ${heronCreek.id}`);
    await catalogue.db.execute(sql`DELETE FROM clubs WHERE id = ${plover.id}`);
    const content = await listContent(catalogue);
    await catalogue.importFiles(ALL_FILES);
    await catalogue.importFiles(ALL_FILES);
    expect(await listContent(catalogue)).toEqual(content);
  });

  test('that links a ranking entry outranks a later match of that course', async () => {
    const catalogue = await importNewCatalogue(ALL_FILES);
    await catalogue.db.execute(sql`
      UPDATE ranking_entries SET course_id = (SELECT id FROM courses WHERE name = 'Red') WHERE rank = 3`);
    await catalogue.importFiles({
      'top.csv': formatRankingCsv(['Heron Creek (Red)', 'Plover Links', 'Curlew Point']),
    });
    expect(await catalogue.listRankedCourseNames()).toEqual([null, 'Plover Links', 'Red']);
  });

  test('that renames a club lets a scorecard use the new name', async () => {
    const catalogue = await importNewCatalogue(createRelease(1));
    await catalogue.db.execute(sql`UPDATE clubs SET name = 'Egret Links'`);
    const files = { 'cards.csv': formatScorecardCsv([{ club: 'Egret Links' }]) };
    await catalogue.importFiles(files);
    await catalogue.importFiles(files);
    expect(await listContent(catalogue)).toMatchObject([
      { club: { name: 'Egret Links' }, teeSetCount: 1 },
    ]);
  });
});

describe('a club inserted in SQL', () => {
  async function insertHeronCreek({ db }) {
    const club = await insertClub(db, {
      name: 'Heron Creek',
      accessType: 'public',
      ...createPosition(1),
    });
    await insertCourse(db, club);
    return club;
  }

  test('has its gaps filled by a matching row, and credits its source', async () => {
    const catalogue = await createCatalogue();
    const { id } = await insertHeronCreek(catalogue);
    await catalogue.importFiles(createRelease(1, { type: 'Private', architect: 'A. Heron' }));
    expect(await catalogue.listClubs()).toMatchObject([
      {
        id,
        name: 'Heron Creek',
        accessType: 'public',
        architect: 'A. Heron',
        sourceCodes: ['opengolfapi'],
      },
    ]);
  });

  test('can be ranked', async () => {
    const catalogue = await createCatalogue();
    await insertHeronCreek(catalogue);
    await catalogue.importFiles({ ...GEONAMES_FILES, 'top.csv': formatRankingCsv([HERON_CREEK]) });
    expect(await catalogue.listRankedCourseNames()).toEqual(['Heron Creek']);
  });
});

describe('two clubs that a newer release shows to be one', () => {
  const createTwoRows = (secondName, month) => ({
    'us.ndjson': formatOpenGolfApi([
      { name: HERON_CREEK },
      { name: secondName, updated_at: `2026-0${month}-01` },
    ]),
  });

  async function mergeAfterReviews(reviewedIndexes: number[]) {
    const catalogue = await importNewCatalogue(createTwoRows('Plover Golf Club', 1));
    const before = await catalogue.listCourses();
    const user = await insertUser(catalogue.db);
    for (const { id, clubId } of reviewedIndexes.map((index) => before[index])) {
      await insertRow(catalogue.db, 'reviews', {
        userId: user.id,
        clubId,
        courseId: id,
        stars: 4,
        text: 'Firm greens and a fair test.',
      });
    }
    await catalogue.importFiles(createTwoRows(HERON_CREEK, 2));
    return { before, after: await catalogue.listCourses(), clubs: await catalogue.listClubs() };
  }

  test('merge into the one that has a review', async () => {
    const { before, after, clubs } = await mergeAfterReviews([1]);
    expect({ after, clubs }).toMatchObject({
      after: [{ id: before[1].id }],
      clubs: [{ id: before[1].clubId }],
    });
  });

  test('both stay if both have reviews', async () => {
    const { before, after } = await mergeAfterReviews([0, 1]);
    expect(after.map(({ id }) => id).sort()).toEqual(before.map(({ id }) => id).sort());
  });
});
