import { insertClub, insertCourse, insertRow } from '@marram/dev/database/rowFactories';
import { beforeEach, describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import {
  fetchAllClubs,
  insertClubCourse,
  insertRankingList,
  insertReview,
  insertTeeSet,
  insertTeeTimes,
  NOW,
  TODAY,
} from './fixtures';

const server = await startTestServer();
const { db } = server;
const { api } = await server.createUser();
server.setTime(NOW);

beforeEach(() =>
  db.pool.query('DELETE FROM reviews; DELETE FROM ranking_lists; DELETE FROM clubs'),
);

async function fetchCourseNames(query) {
  const clubs = await fetchAllClubs(api, query);
  return clubs.flatMap((club) => club.courses.map((course) => course.name));
}

async function fetchFirstCourse(query) {
  return (await api.get('/clubs', query)).body.clubs[0].courses[0];
}

describe('areas', () => {
  test('a box across the antimeridian finds courses on both sides', async () => {
    await insertClubCourse(db, { name: 'Fiji', lat: -18, lng: 178 });
    await insertClubCourse(db, { name: 'Samoa', lat: -14, lng: -172 });
    await insertClubCourse(db, { name: 'Zambia', lat: -15, lng: 28 });
    expect(await fetchCourseNames({ bbox: '170,-25,-165,-10' })).toEqual(['Fiji', 'Samoa']);
  });

  test('a box 500 degrees wide covers every longitude', async () => {
    await insertClubCourse(db, { name: 'Fiji', lat: -18, lng: 178 });
    await insertClubCourse(db, { name: 'Zambia', lat: -15, lng: 28 });
    expect(await fetchCourseNames({ bbox: '-250,-100,250,100' })).toEqual(['Fiji', 'Zambia']);
  });

  test('the nearest course in Scotland is by great-circle distance, not by degrees', async () => {
    await insertClubCourse(db, { name: 'North 22 km', lat: 56.54, lng: -2.8 });
    await insertClubCourse(db, { name: 'West 18 km', lat: 56.34, lng: -3.1 });
    expect(await fetchCourseNames({ near: '56.34,-2.8' })).toEqual(['West 18 km', 'North 22 km']);
  });
});

describe('filters', () => {
  test('course-level filters must hold for the same course', async () => {
    const { club } = await insertClubCourse(db, {}, { holes: 18, par: 72 });
    await insertCourse(db, club, { name: 'Short', holes: 9, par: 27 });
    expect(await fetchCourseNames({ holes: 18, kind: 'par_3' })).toEqual([]);
  });

  test('an 18 made of two nines does not count toward 27 holes', async () => {
    const club = await insertClub(db);
    const first = await insertCourse(db, club, { name: 'Red', holes: 9 });
    const second = await insertCourse(db, club, { name: 'Blue', holes: 9 });
    await insertCourse(db, club, { firstNineId: first.id, secondNineId: second.id });
    expect(await fetchCourseNames({ holes: 27 })).toEqual([]);
  });

  test('a published length counts as a tee when no tee has lengths', async () => {
    await insertClubCourse(db, { name: 'Published' }, { lengthYards: 6100 });
    const query = { minLengthYards: 5800, maxLengthYards: 6400 };
    expect(await fetchCourseNames(query)).toEqual(['Published']);
  });

  test("a golfer's private tee set does not affect other golfers' results", async () => {
    const owner = await server.createUser();
    await insertTeeSet(db, await insertClubCourse(db), { ownerId: owner.id });
    expect(await fetchCourseNames({ minLengthYards: 1000 })).toEqual([]);
  });

  test('empty lists and false switches filter nothing', async () => {
    await insertClubCourse(db, { name: 'Sparse' }, { holes: null });
    const query = { access: '', holes: '', minRating: 0, ranked: false, hasTeeTimes: false };
    expect(await fetchCourseNames(query)).toEqual(['Sparse']);
  });
});

describe('rows', () => {
  test("a course without reviews shows its club's rating", async () => {
    const { clubId } = await insertClubCourse(db);
    await insertReview(db, { clubId, stars: 4 });
    expect((await fetchFirstCourse()).rating).toEqual({ average: 4, count: 1 });
  });

  describe('of a course on two lists', () => {
    let worldList;
    beforeEach(async () => {
      const { id: courseId } = await insertClubCourse(db);
      worldList = await insertRankingList(db, 'World');
      const publicList = await insertRankingList(db, 'Public');
      await insertRow(db, 'ranking_entries', { courseId, listId: worldList.id, rank: 60 });
      await insertRow(db, 'ranking_entries', { courseId, listId: publicList.id, rank: 14 });
    });

    test('show its best rank', async () => {
      expect((await fetchFirstCourse()).rank).toMatchObject({ listName: 'Public', rank: 14 });
    });

    test('show its rank on the filtered list', async () => {
      const { rank } = await fetchFirstCourse({ listId: worldList.id });
      expect(rank).toMatchObject({ listName: 'World', rank: 60 });
    });
  });

  test('a row shows the next three tee times that fit the party', async () => {
    const openSpotsByTime = {
      '11:00': 4,
      '13:00': 2,
      '13:10': 3,
      '13:20': 4,
      '13:30': 4,
      '13:40': 4,
    };
    const slots = Object.entries(openSpotsByTime).map(([time, openSpots]) => ({
      time,
      openSpots,
      priceCents: 6800,
    }));
    await insertTeeTimes(db, await insertClubCourse(db), { slots });
    const { teeTimes } = await fetchFirstCourse({ date: TODAY, players: 3 });
    expect(teeTimes.slots.map((slot) => slot.time)).toEqual(['13:10', '13:20', '13:30']);
  });

  test('courseId selects one of two courses at the same point', async () => {
    const { club } = await insertClubCourse(db);
    const course = await insertCourse(db, club, { name: 'South' });
    expect(await fetchCourseNames({ courseId: course.id })).toEqual(['South']);
  });
});

describe('paging', () => {
  test('a club added before the cursor does not repeat a row', async () => {
    for (const name of ['Birch', 'Cedar']) await insertClubCourse(db, { name });
    const { next } = (await api.get('/clubs', { limit: 1 })).body;
    await insertClubCourse(db, { name: 'Alder' });
    expect((await fetchFirstCourse({ cursor: next })).name).toBe('Cedar');
  });

  test('a full last page has no cursor', async () => {
    await insertClubCourse(db);
    expect((await api.get('/clubs', { limit: 1 })).body.next).toBeNull();
  });

  test('a cursor of another sort is refused', async () => {
    for (const name of ['Birch', 'Cedar']) await insertClubCourse(db, { name });
    const { next } = (await api.get('/clubs', { limit: 1 })).body;
    expect((await api.get('/clubs', { sort: 'rating', cursor: next })).status).toBe(400);
  });
});

test.each([
  ['/clubs', { bbox: 'NaN,0,1,1' }],
  ['/clubs', { bbox: '0,10,1,5' }],
  ['/clubs', { near: '91,0' }],
  ['/clubs', { sort: 'distance' }],
  ['/clubs', { limit: 101 }],
  ['/clubs', { cursor: 'not-a-cursor' }],
  ['/clubs/pins', { access: 'municipal' }],
  ['/clubs/pins', { holes: 12 }],
  ['/clubs/pins', { minRating: 6 }],
  ['/clubs/pins', { ranked: 'maybe' }],
  ['/clubs/pins', { radiusKm: 40 }],
  ['/clubs/pins', { listId: 7 }],
  ['/clubs/counts', { maxLengthYards: 5000, minLengthYards: 6000 }],
  ['/clubs/counts', { maxSlope: 110, minSlope: 120 }],
  ['/clubs/counts', { maxPriceCents: 1e12 }],
  ['/clubs/counts', { date: '2027-02-30' }],
  ['/clubs/counts', { includeUnknown: 'saved' }],
  ['/clubs/counts', { radiusOptionsKm: 10 }],
])('%s with %o gets a 400 that names the parameter', async (path, query) => {
  const { status, body } = await api.get(path, query);
  expect(status).toBe(400);
  expect(body.error.message).toMatch(new RegExp(`^${Object.keys(query)[0]}\\b`));
});
