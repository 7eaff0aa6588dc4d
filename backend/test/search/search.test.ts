import { insertClub, insertCourse, insertRow, insertRows } from '@marram/dev/database/rowFactories';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { db } = server;
const { api } = await server.createUser();

async function createCourse(clubName, clubColumns = {}, courseName = clubName) {
  const club = await insertClub(db, { name: clubName, ...clubColumns });
  return insertCourse(db, club, { name: courseName });
}

async function rankCourse(course) {
  const list = await insertRow(db, 'ranking_lists', {
    name: course.id,
    publisher: 'Test',
    year: 2026,
  });
  await insertRow(db, 'ranking_entries', { listId: list.id, rank: 40, courseId: course.id });
}

async function searchCourses(q, near?) {
  return (await api.get('/search', { q, near })).body.courses;
}

async function searchPlaces(q, near?) {
  return (await api.get('/search', { q, near })).body.places;
}

await createCourse(
  'Whimbrel Dunes Golf Links',
  { town: 'Larkhaven', region: 'Oregon', regionCode: 'OR' },
  'Black',
);
await createCourse('Drover’s Heath Country Club');
await createCourse('St. Bride Golf & Fish Club');
await createCourse('Golfclub Föhrenhöhe', { country: 'DE' });
await createCourse('Sørbø Golfklubb');
await createCourse('雲雀ヶ丘カントリー倶楽部');
await createCourse('Queensbarrow');
await createCourse('Howling Straits');
await insertRows(
  db,
  'places',
  [
    { id: '1', name: 'Portmere', regionCode: 'OR', population: 600_000, lat: 45, lng: -122 },
    { id: '2', name: 'Portmere', regionCode: 'ME', population: 60_000, lat: 43, lng: -70 },
    { id: '6', name: 'Portmere Park', regionCode: 'CA', population: 2000, lat: 34, lng: -118 },
    { id: '3', name: 'Portmere', regionCode: 'TX', population: 900, lat: 28, lng: -97 },
    {
      id: '4',
      name: 'Lakeburg',
      alternateNames: ['Seeburg'],
      population: 90_000,
      lat: 48,
      lng: 11,
    },
    { id: '5', name: 'Larkhaven', postcode: '97411', lat: 43, lng: -124 },
  ].map((place) => ({
    country: 'US',
    regionCode: null,
    postcode: null,
    population: 0,
    alternateNames: [],
    ...place,
  })),
);

describe('matching', () => {
  test.each([
    ['a prefix', 'whi', 'Whimbrel'],
    ['words in any order', 'black dunes WHIMBREL', 'Whimbrel'],
    ['a missing letter', 'whimbrl dunes', 'Whimbrel'],
    ['swapped letters', 'whimrbel', 'Whimbrel'],
    ['a homophone', 'howling straights', 'Howling'],
    ['a typo before an unfinished word', 'wimbrel du', 'Whimbrel'],
    ['a missing space', 'whimbreldunes', 'Whimbrel'],
    ['an extra space', 'queens barrow', 'Queensbarrow'],
    ['a town', 'whimbrel larkhaven', 'Whimbrel'],
    ['the first letter of a town', 'whimbrel dunes la', 'Whimbrel'],
    ['a state code', 'whimbrel, OR', 'Whimbrel'],
    ['a country name', 'fohrenhohe germany', 'Föhrenhöhe'],
    ['a missing apostrophe', 'drovers heath', 'Drover'],
    ['a straight apostrophe', "drover's", 'Drover'],
    ['CC', 'drovers heath cc', 'Drover'],
    ['a generic word that the name lacks', 'queensbarrow golf cou', 'Queensbarrow'],
    ['Saint for St', 'saint bride golf and fish', 'Bride'],
    ['letters without a decomposition', 'sorbo', 'Sørbø'],
    ['a decomposed accent', 'Fo\u0308hren', 'Föhrenhöhe'],
    ['part of a Japanese name', '雀ヶ丘', '雲雀'],
  ])('accepts %s', async (_kind, query, expectedName) => {
    expect((await searchCourses(query))[0]?.clubName).toContain(expectedName);
  });

  test.each(['', '  ', '!&|', 'zzyzzx'])('"%s" matches nothing', async (q) => {
    expect((await api.get('/search', { q })).body).toEqual({ courses: [], places: [] });
  });

  test('no text is read as query syntax', async () => {
    const characters = fc.constantFrom(...`'"\\&|!():*<->@#%_ aßŉ1’＇＼＊丘😀\t`);
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: characters }), async (q) => {
        expect((await api.get('/search', { q })).status).toBe(200);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test.each(['a', 'ж', 'ﷺ', 'ﬃ'])('a query of 120 times "%s" is answered', async (character) => {
    expect((await api.get('/search', { q: character.repeat(120) })).status).toBe(200);
  });
});

describe('ranking among 300 namesakes', async () => {
  await db.execute(sql`
    WITH club AS (
      INSERT INTO clubs (name, lat, lng, time_zone)
      SELECT 'Teasel Hills', 10, index / 10.0, 'UTC' FROM generate_series(1, 300) AS index
      RETURNING id, name, lat, lng
    )
    INSERT INTO courses (club_id, name, lat, lng) SELECT * FROM club`);
  const nearbyCourse = await createCourse('Teasel Hills', { lat: 56, lng: -3 });
  const rankedCourse = await createCourse('Teasel Hills', { lat: -30, lng: 150 });
  await rankCourse(rankedCourse);

  test('a ranked course comes first', async () => {
    expect((await searchCourses('teasel'))[0].id).toBe(rankedCourse.id);
  });

  test('a nearby course comes before a distant ranked one', async () => {
    const courses = await searchCourses('teasel', '56.05,-3');
    expect(courses.slice(0, 2).map((course) => course.id)).toEqual([
      nearbyCourse.id,
      rankedCourse.id,
    ]);
  });
});

describe('places', () => {
  test('exact names come first, larger towns before their namesakes', async () => {
    expect((await searchPlaces('portmere')).map((place) => place.regionCode)).toEqual([
      'OR',
      'ME',
      'TX',
      'CA',
    ]);
  });

  test('a nearby town comes before a somewhat larger namesake', async () => {
    expect((await searchPlaces('portmere', '43.1,-70'))[0].regionCode).toBe('ME');
  });

  test('the town of the best course comes before a slightly larger namesake', async () => {
    const town = { name: 'Kilbarrow', country: 'GB', lng: -3 };
    await insertRow(db, 'places', { ...town, id: 'larger', lat: 51, population: 21_000 });
    await insertRow(db, 'places', { ...town, id: 'golfing', lat: 56, population: 17_000 });
    await createCourse('Kilbarrow Links', { lat: 56.01, lng: -3 });
    expect((await searchPlaces('kilbarrow'))[0].id).toBe('golfing');
  });

  test('a state code selects among namesakes', async () => {
    expect(await searchPlaces('portmere tx')).toMatchObject([{ regionCode: 'TX' }]);
  });

  test.each([
    ['a postcode', '97411', 'Larkhaven'],
    ['an alternate name', 'seeburg', 'Lakeburg'],
    ['a misspelling', 'portmeer', 'Portmere'],
  ])('%s finds its place', async (_kind, query, expectedName) => {
    expect((await searchPlaces(query))[0]?.name).toBe(expectedName);
  });

  test('only=places leaves out the courses', async () => {
    expect((await api.get('/search', { q: 'whimbrel', only: 'places' })).body.courses).toEqual([]);
  });
});

describe('after an editor renames a club with SQL', async () => {
  const course = await createCourse('Pewter Brook');
  await db.execute(sql`UPDATE clubs SET name = 'Gannet Cliffs' WHERE id = ${course.clubId}`);

  test.each(['gannet cliffs', 'ganet clifs'])('"%s" finds it', async (query) => {
    expect(await searchCourses(query)).toMatchObject([{ id: course.id }]);
  });

  test('its old name does not', async () => {
    expect(await searchCourses('pewter brook')).toEqual([]);
  });
});
